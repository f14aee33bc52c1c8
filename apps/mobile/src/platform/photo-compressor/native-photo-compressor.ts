import { getImageMetaData, Image } from 'react-native-compressor';
import { createPhotoCompressor, type PhotoCompressor } from './photo-compressor';

export function createNativePhotoCompressor(): PhotoCompressor {
  return createPhotoCompressor(async (sourceUri, { longEdgePx, quality }) => {
    const uri = await Image.compress(sourceUri, {
      compressionMethod: 'manual',
      maxWidth: longEdgePx,
      maxHeight: longEdgePx,
      quality,
      output: 'jpg',
    });
    // Android returns the unscaled source when that file is the smaller one, so measure the result.
    const { ImageWidth, ImageHeight, size } = await getImageMetaData(uri);
    return { uri, longEdgePx: Math.max(ImageWidth, ImageHeight), sizeBytes: size };
  });
}
