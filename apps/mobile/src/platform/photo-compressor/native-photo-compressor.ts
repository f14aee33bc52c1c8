import { getImageMetaData, Image } from 'react-native-compressor';
import { createPhotoCompressor, type PhotoCompressor } from './photo-compressor';

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export function createNativePhotoCompressor(): PhotoCompressor {
  return createPhotoCompressor(async (source, { longEdgePx, quality }) => {
    const uri = await Image.compress(source.uri, {
      compressionMethod: 'manual',
      maxWidth: longEdgePx,
      maxHeight: longEdgePx,
      quality,
      output: 'jpg',
    });
    // Android returns the unscaled source when that file is the smaller one. The dimensions in the
    // metadata cannot reveal this, because they come from EXIF tags that are copied from the source.
    const isUnscaled = getFileName(uri) === getFileName(source.uri);
    return {
      uri,
      longEdgePx: isUnscaled ? Math.max(source.width, source.height) : longEdgePx,
      sizeBytes: (await getImageMetaData(uri)).size,
    };
  });
}
