import { createPhotoCompressor, type PhotoCompressor } from './photo-compressor';

/** Returns data URLs. Drawing applies the EXIF orientation and drops all metadata. */
export function createCanvasPhotoCompressor(): PhotoCompressor {
  return createPhotoCompressor(async (source, { longEdgePx, quality }) => {
    const image = new Image();
    image.src = source.uri;
    await image.decode();

    const scale = longEdgePx / Math.max(image.naturalWidth, image.naturalHeight);
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.naturalWidth * scale));
    canvas.height = Math.max(1, Math.round(image.naturalHeight * scale));
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser provides no 2D canvas context.');
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);

    const uri = canvas.toDataURL('image/jpeg', quality);
    return { uri, longEdgePx, sizeBytes: atob(uri.slice(uri.indexOf(',') + 1)).length };
  });
}
