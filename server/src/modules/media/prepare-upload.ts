import sharp from 'sharp';
import { ApiError } from '../../http/api-error.js';
import type { Image } from '../../http/responses.js';
import { deriveImage, MAX_EDGE_BY_SIZE, resizeImage } from './image-sizes.js';
import { stripJpegMetadata, stripPngMetadata } from './strip-metadata.js';

const MAX_PIXEL_COUNT = 25_000_000;
const UPRIGHT_ORIENTATION = 1;

const FORMATS = [
  { name: 'jpeg', signature: Buffer.from('ffd8ff', 'hex'), stripMetadata: stripJpegMetadata },
  {
    name: 'png',
    signature: Buffer.from('89504e470d0a1a0a', 'hex'),
    stripMetadata: stripPngMetadata,
  },
] as const;

interface PreparedUpload {
  full: Image;
  thumbnail: Buffer;
}

function throwCorruptImage(cause: unknown): never {
  throw new ApiError('corrupt_image', 'file cannot be decoded', { cause });
}

/** Validates an upload, and returns it upright and without metadata, with its thumbnail. */
export async function prepareUpload(upload: Buffer): Promise<PreparedUpload> {
  // The content decides, not the file name, and no other decoder ever sees an upload.
  const format = FORMATS.find(({ signature }) =>
    upload.subarray(0, signature.length).equals(signature),
  );
  if (!format) throw new ApiError('unsupported_media_type', 'file must be a JPEG or a PNG');

  const {
    width,
    height,
    orientation = UPRIGHT_ORIENTATION,
  } = await sharp(upload, { limitInputPixels: false }).metadata().catch(throwCorruptImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `image (${width}x${height}) must have <= ${MAX_PIXEL_COUNT} pixels`,
    );
  }

  // Making the thumbnail decodes every pixel, and so proves that the file is intact.
  const thumbnail = await deriveImage(upload, 'thumbnail').catch(throwCorruptImage);
  const needsResampling =
    orientation !== UPRIGHT_ORIENTATION || Math.max(width, height) > MAX_EDGE_BY_SIZE.full;
  const bytes = needsResampling
    ? await resizeImage(upload, 'full').toFormat(format.name).toBuffer().catch(throwCorruptImage)
    : format.stripMetadata(upload);
  return { full: { bytes, contentType: `image/${format.name}` }, thumbnail };
}
