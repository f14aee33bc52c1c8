import type { AdProvider } from '../../platform/ads/ad-provider';
import type { AppleSignIn } from '../../platform/apple-sign-in/apple-sign-in';
import type { Camera } from '../../platform/camera/camera';
import type { PhotoCompressor } from '../../platform/photo-compressor/photo-compressor';
import type { PhotoFiles } from '../../platform/photo-files/photo-files';
import type { PushChannel } from '../../platform/push/push-channel';
import type { ShareSheet } from '../../platform/share/share-sheet';
import type { AtomicStorage } from '../../platform/storage/atomic-storage';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';

export interface CommunityAdapters {
  /** Holds the token and nothing else. */
  secureStorage: KeyValueStorage;
  /** Holds the offline queue. */
  atomicStorage: AtomicStorage;
  createUuid: () => string;
  camera: Camera;
  photoCompressor: PhotoCompressor;
  photoFiles: PhotoFiles;
  shareSheet: ShareSheet;
  /** Null except on iOS. */
  appleSignIn: AppleSignIn | null;
  /** Null in the browser, and in a build with no ad unit. */
  ads: AdProvider | null;
  /** Null in the browser. */
  push: PushChannel | null;
}
