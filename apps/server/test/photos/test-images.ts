import { createHash } from 'node:crypto';
import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

/** Seeded noise, which JPEG compresses worst. */
export function createNoiseImage(width: number, height: number) {
  const pixels = createHash('shake128', { outputLength: width * height * 3 }).digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function createPhotoBase64(image = createImage().jpeg()) {
  return (await image.toBuffer()).toString('base64');
}
