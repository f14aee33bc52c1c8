import { getImageMetaData, Image } from 'react-native-compressor';
import { createNativePhotoCompressor } from '../../src/platform/photo-compressor/native-photo-compressor';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  getImageMetaData: jest.fn(),
}));

interface Source {
  width: number;
  height: number;
  sizeBytes?: number;
  /** At quality 1. The output's size is proportional to the quality. */
  bytesPerPixel: number;
}

/**
 * Imitates the library: it scales to the limit, even up, may return a smaller source as it is, and
 * copies the source's dimensions into the output's EXIF.
 */
async function compressSource({ width, height, sizeBytes = Infinity, bytesPerPixel }: Source) {
  const files = new Map([['source', { ImageWidth: width, ImageHeight: height, size: sizeBytes }]]);
  const attempts: [longEdgePx: number, quality: number][] = [];
  (getImageMetaData as jest.Mock).mockImplementation(async (uri) => ({
    ...files.get('source'),
    size: files.get(uri)!.size,
  }));
  (Image.compress as jest.Mock).mockImplementation(async (sourceUri, options) => {
    expect([sourceUri, options.compressionMethod]).toEqual(['source', 'manual']);
    attempts.push([options.maxWidth, options.quality]);
    const scale = width > height ? options.maxWidth / width : options.maxHeight / height;
    const [ImageWidth, ImageHeight] = [Math.round(width * scale), Math.round(height * scale)];
    const size = ImageWidth * ImageHeight * bytesPerPixel * options.quality;
    const uri = `output-${attempts.length}`;
    files.set(uri, { ImageWidth, ImageHeight, size });
    return size > sizeBytes ? sourceUri : uri;
  });
  const uri = await createNativePhotoCompressor().compressPhoto({ uri: 'source', width, height });
  return { attempts, file: files.get(uri)! };
}

test('encodes an ordinary photo once, at 1280 px', async () => {
  const { attempts, file } = await compressSource({
    width: 3024,
    height: 4032,
    bytesPerPixel: 0.3,
  });
  expect(attempts).toEqual([[1280, 0.8]]);
  expect(file).toMatchObject({ ImageWidth: 960, ImageHeight: 1280 });
});

test('lowers the quality, then the size, until a detailed photo fits in 500,000 bytes', async () => {
  const { attempts, file } = await compressSource({
    width: 4032,
    height: 3024,
    bytesPerPixel: 1.5,
  });
  expect(attempts.map(String)).toEqual(['1280,0.8', '1280,0.6', '1280,0.4', '960,0.4']);
  expect(file.size).toBeLessThanOrEqual(500_000);
});

test('does not enlarge a small photo', async () => {
  const { file } = await compressSource({ width: 800, height: 600, bytesPerPixel: 0.3 });
  expect(file).toMatchObject({ ImageWidth: 800, ImageHeight: 600 });
});

test('does not accept a source that the library returns unscaled', async () => {
  const source = { width: 4032, height: 3024, sizeBytes: 200_000, bytesPerPixel: 0.3 };
  expect((await compressSource(source)).file.ImageWidth).toBe(1280);
});

test('rejects when no encoding fits', async () => {
  await expect(compressSource({ width: 4032, height: 3024, bytesPerPixel: 50 })).rejects.toThrow(
    'No encoding of the 4032×3024 photo fits in 500000 bytes.',
  );
});
