import { openPixels, type Mask, type Photo, type Size } from './photo.js';

export interface RenderOptions {
  mask: Mask;
}

export interface RenderedPhoto extends Size {
  bytes: Buffer;
  contentType: 'image/png' | 'image/jpeg';
}

/** Returns a PNG with 8-bit alpha, trimmed to the mask. */
export async function renderPhoto(photo: Photo, { mask }: RenderOptions): Promise<RenderedPhoto> {
  const { width, height } = photo;
  const rgba = await openPixels(photo.rgb, photo, 3)
    .joinChannel(Buffer.from(mask.alpha), { raw: { width, height, channels: 1 } })
    .raw()
    .toBuffer();
  const { data, info } = await openPixels(rgba, photo, 4)
    .trim({ background: { r: 0, g: 0, b: 0, alpha: 0 } })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, contentType: 'image/png', width: info.width, height: info.height };
}
