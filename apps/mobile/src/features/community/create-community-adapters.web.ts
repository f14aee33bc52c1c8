import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createCamera } from '../../platform/camera/camera';
import { createCanvasPhotoCompressor } from '../../platform/photo-compressor/canvas-photo-compressor';
import { createIndexedDbPhotoFiles } from '../../platform/photo-files/indexed-db-photo-files';
import { createBrowserShareSheet } from '../../platform/share/browser-share-sheet';
import { createIndexedDbAtomicStorage } from '../../platform/storage/indexed-db-atomic-storage';
import type { CommunityAdapters } from './community-adapters';

export function createCommunityAdapters(): CommunityAdapters {
  return {
    // A browser has no keychain. Only the same-origin policy protects the token.
    secureStorage: AsyncStorage,
    atomicStorage: createIndexedDbAtomicStorage(),
    createUuid: randomUUID,
    camera: createCamera(),
    photoCompressor: createCanvasPhotoCompressor(),
    photoFiles: createIndexedDbPhotoFiles(),
    shareSheet: createBrowserShareSheet(),
    appleSignIn: null,
    ads: null,
    push: null,
  };
}
