import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createCamera } from '../../src/platform/camera/camera';
import { createDocumentPhotoFiles } from '../../src/platform/photo-files/document-photo-files';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: async () => ({ status: 'denied' }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));

test('a saved photo outlives the cache directory and the process', async () => {
  const temporaryFile = new File(Paths.cache, 'compressed.jpg');
  await temporaryFile.write('photo');
  expect(await createDocumentPhotoFiles().listIds()).toEqual([]);
  await createDocumentPhotoFiles().save('write-1', temporaryFile.uri);
  temporaryFile.delete();

  const photoFiles = createDocumentPhotoFiles();
  expect(await photoFiles.listIds()).toEqual(['write-1']);
  expect(await photoFiles.readBase64('write-1')).toBe(btoa('photo'));
  await photoFiles.remove('write-1');
  await photoFiles.remove('write-1');
  expect(await photoFiles.readBase64('write-1')).toBeNull();
});

test('a denied camera is known at once on iOS, and on Android only after a request', async () => {
  const camera = createCamera();
  expect(await camera.isPermissionDenied()).toBe(Platform.OS === 'ios');
  expect(await camera.takePhoto()).toBeNull();
  expect(await camera.isPermissionDenied()).toBe(true);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
