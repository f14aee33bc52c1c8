import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createAdMobProvider } from '../../platform/ads/admob-provider';
import { createAppleSignIn } from '../../platform/apple-sign-in/apple-sign-in';
import { createCamera } from '../../platform/camera/camera';
import { createNativePhotoCompressor } from '../../platform/photo-compressor/native-photo-compressor';
import { createDocumentPhotoFiles } from '../../platform/photo-files/document-photo-files';
import { createPushChannel } from '../../platform/push/push-channel';
import { createSecureStorage } from '../../platform/secure-storage/secure-storage';
import { createShareSheet } from '../../platform/share/share-sheet';
import { createSingleInstanceStorage } from '../../platform/storage/atomic-storage';
import type { CommunityAdapters } from './community-adapters';

export function createCommunityAdapters(): CommunityAdapters {
  const bannerUnitId = Platform.select({
    ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
    android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
  });
  return {
    secureStorage: createSecureStorage(),
    atomicStorage: createSingleInstanceStorage(AsyncStorage),
    createUuid: randomUUID,
    camera: createCamera(),
    photoCompressor: createNativePhotoCompressor(),
    photoFiles: createDocumentPhotoFiles(),
    shareSheet: createShareSheet(),
    appleSignIn: Platform.OS === 'ios' ? createAppleSignIn() : null,
    ads: bannerUnitId ? createAdMobProvider(bannerUnitId) : null,
    push: createPushChannel(),
  };
}
