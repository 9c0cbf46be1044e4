import { decode, toRGBA8 } from 'upng-js';

const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const MAX_TRANSPARENT_ALPHA = 127;
// A screenshot's rounded corners do not make it a cutout.
const MIN_TRANSPARENT_FRACTION = 0.02;

/** Reads the pixels, because many PNG files have an alpha channel that is fully opaque. */
export function hasTransparency(pngBase64: string): boolean {
  const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
  const [frame] = toRGBA8(decode(bytes.buffer));
  const alphas = new Uint8Array(frame).filter((_, index) => index % CHANNEL_COUNT === ALPHA_OFFSET);
  const transparentCount = alphas.filter((alpha) => alpha <= MAX_TRANSPARENT_ALPHA).length;
  return transparentCount / alphas.length >= MIN_TRANSPARENT_FRACTION;
}
