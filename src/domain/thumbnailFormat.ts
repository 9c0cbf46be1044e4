const PNG_SIGNATURE = { offset: 1, text: 'PNG' };
const EXTENDED_WEBP_SIGNATURE = { offset: 8, text: 'WEBPVP8X' };
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

function hasSignature(bytes: Uint8Array, { offset, text }: typeof PNG_SIGNATURE): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

/** The phone writes a PNG only for a transparent image. The server writes a WebP, whose header tells. */
export function isTransparentThumbnail(bytes: Uint8Array): boolean {
  if (hasSignature(bytes, PNG_SIGNATURE)) return true;
  return (
    hasSignature(bytes, EXTENDED_WEBP_SIGNATURE) &&
    (bytes[WEBP_FLAGS_OFFSET] & WEBP_ALPHA_FLAG) !== 0
  );
}
