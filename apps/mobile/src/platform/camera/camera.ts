import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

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
  // Android also reports an expired "Only this time" as denied, so only a request can tell.
  let isStatusReliable = Platform.OS !== 'android';
  return {
    async isPermissionDenied() {
      const { status } = await ImagePicker.getCameraPermissionsAsync();
      return isStatusReliable && status === ImagePicker.PermissionStatus.DENIED;
    },
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      isStatusReliable = true;
      if (!granted) return null;
      const { assets } = await ImagePicker.launchCameraAsync({
        mediaTypes: ['images'],
        cameraType: ImagePicker.CameraType.back,
      });
      return assets?.[0] ?? null;
    },
  };
}
