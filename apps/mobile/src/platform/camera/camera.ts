import * as ImagePicker from 'expo-image-picker';

export interface CapturedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface Camera {
  /** Never shows a prompt. */
  isPermissionDenied: () => Promise<boolean>;
  /** Asks for the permission if needed. Resolves to null when the user denies it or cancels. */
  takePhoto: () => Promise<CapturedPhoto | null>;
}

/** In a browser, expo-image-picker opens a file input, which needs no permission. */
export function createCamera(): Camera {
  return {
    async isPermissionDenied() {
      const { status } = await ImagePicker.getCameraPermissionsAsync();
      return status === ImagePicker.PermissionStatus.DENIED;
    },
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return null;
      const { assets } = await ImagePicker.launchCameraAsync({
        mediaTypes: ['images'],
        cameraType: ImagePicker.CameraType.back,
      });
      return assets?.[0] ?? null;
    },
  };
}
