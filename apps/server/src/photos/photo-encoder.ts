import { ApiError } from '@traffic/core/api/errors';
import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_SIZE_BYTES } from '@traffic/core/api/reports';
import sharp from 'sharp';

const MAX_PIXEL_COUNT = MAX_PHOTO_EDGE_PX ** 2;
const JPEG_QUALITIES = [80, 60, 40, 20];
/** JPEG, PNG and WebP in hexadecimal. Keeps uploads away from sharp's other decoders, such as SVG. */
const FILE_SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

interface EncodedPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
}

function refuseUndecodable(error: Error): never {
  if (error.message.includes('exceeds pixel limit')) {
    throw new ApiError('photo_too_large', `The photo has more than ${MAX_PIXEL_COUNT} pixels`);
  }
  throw new ApiError('invalid_photo', `The photo cannot be decoded: ${error.message}`);
}

/** Validates an upload and re-encodes it upright, without metadata such as its GPS position. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (upload.length > MAX_PHOTO_SIZE_BYTES) {
    const message = `The photo has ${upload.length} bytes; the limit is ${MAX_PHOTO_SIZE_BYTES}`;
    throw new ApiError('photo_too_large', message);
  }
  if (!FILE_SIGNATURE_PATTERN.test(upload.toString('hex', 0, 12))) {
    throw new ApiError('invalid_photo', 'The photo is not a JPEG, PNG or WebP file');
  }
  const image = sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT })
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of JPEG_QUALITIES) {
    const { data, info } = await image
      // Optimized Huffman tables would double the time that the report waits, for 8% fewer bytes.
      .jpeg({ quality, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true })
      .catch(refuseUndecodable);
    if (data.length <= MAX_PHOTO_SIZE_BYTES) {
      return { jpeg: data, width: info.width, height: info.height };
    }
  }
  throw new ApiError(
    'photo_too_large',
    `The photo exceeds ${MAX_PHOTO_SIZE_BYTES} bytes as a JPEG`,
  );
}
