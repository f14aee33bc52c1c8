/** Neither platform's JPEG encoder takes a byte limit, so the photo is encoded until it fits. */
import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_SIZE_BYTES } from '@traffic/core/api/reports';
import type { CapturedPhoto } from '../camera/camera';

export interface PhotoCompressor {
  /** Resolves to the URI of a temporary JPEG within the server's limits. */
  compressPhoto: (photo: CapturedPhoto) => Promise<string>;
}

interface EncodingOptions {
  longEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

type EncodeJpeg = (
  source: CapturedPhoto,
  options: EncodingOptions,
) => Promise<{ uri: string; longEdgePx: number; sizeBytes: number }>;

const ENCODING_STEPS: EncodingOptions[] = [
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.8 },
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.6 },
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.4 },
  { longEdgePx: 960, quality: 0.4 },
  { longEdgePx: 640, quality: 0.4 },
];

export function createPhotoCompressor(encodeJpeg: EncodeJpeg): PhotoCompressor {
  return {
    async compressPhoto(photo) {
      const { width, height } = photo;
      for (const step of ENCODING_STEPS) {
        // An encoder scales to exactly `longEdgePx`, which would enlarge a small photo.
        const longEdgePx = Math.min(step.longEdgePx, Math.max(width, height) || Infinity);
        const result = await encodeJpeg(photo, { ...step, longEdgePx });
        if (result.sizeBytes <= MAX_PHOTO_SIZE_BYTES && result.longEdgePx <= MAX_PHOTO_EDGE_PX) {
          return result.uri;
        }
      }
      throw new Error(
        `No encoding of the ${width}×${height} photo fits in ${MAX_PHOTO_SIZE_BYTES} bytes.`,
      );
    },
  };
}
