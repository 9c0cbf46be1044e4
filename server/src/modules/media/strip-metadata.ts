// sharp removes metadata only by encoding the image again, which loses quality and takes longer
// than the rest of an upload. These functions copy the compressed data and omit everything else.
// Their input must be an image that sharp has already decoded.

const JPEG_MARKER = {
  prefix: 0xff,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
};
// Of the application segments and comments, only these affect the colors.
const JPEG_COLOR_SEGMENT_SIGNATURE = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;
const JPEG_SEGMENT_HEADER_LENGTH = 4;
const JPEG_SIGNATURE_LENGTH = 12;

const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHUNK_OVERHEAD = 12;
const PNG_IMAGE_CHUNK_TYPE = /^(IHDR|PLTE|tRNS|IDAT|IEND|iCCP|sRGB|gAMA|cHRM)$/;

/** Within scan data, 0xFF is followed only by a stuffed zero or a restart marker. */
function findScanEnd(jpeg: Buffer, start: number): number {
  let index = jpeg.indexOf(JPEG_MARKER.prefix, start);
  while (index !== -1) {
    const marker = jpeg[index + 1];
    const isRestart = marker >= JPEG_MARKER.firstRestart && marker <= JPEG_MARKER.lastRestart;
    if (marker !== 0 && !isRestart) return index;
    index = jpeg.indexOf(JPEG_MARKER.prefix, index + 2);
  }
  return jpeg.length;
}

function isJpegImageSegment(segment: Buffer): boolean {
  const signature = segment
    .subarray(JPEG_SEGMENT_HEADER_LENGTH)
    .toString('latin1', 0, JPEG_SIGNATURE_LENGTH);
  return segment[1] < JPEG_MARKER.firstApplication || JPEG_COLOR_SEGMENT_SIGNATURE.test(signature);
}

/** Also drops what follows the image, where cameras append further images with their own EXIF. */
export function stripJpegMetadata(jpeg: Buffer): Buffer {
  const segments: Buffer[] = [Buffer.from([JPEG_MARKER.prefix, JPEG_MARKER.startOfImage])];
  let start = 2;
  while (start + JPEG_SEGMENT_HEADER_LENGTH <= jpeg.length) {
    const marker = jpeg[start + 1];
    if (marker === JPEG_MARKER.endOfImage) break;
    if (marker === JPEG_MARKER.prefix) {
      // A marker may be preceded by fill bytes.
      start += 1;
      continue;
    }
    const headerEnd = start + 2 + jpeg.readUInt16BE(start + 2);
    const end = marker === JPEG_MARKER.startOfScan ? findScanEnd(jpeg, headerEnd) : headerEnd;
    const segment = jpeg.subarray(start, end);
    if (isJpegImageSegment(segment)) segments.push(segment);
    start = end;
  }
  return Buffer.concat([...segments, Buffer.from([JPEG_MARKER.prefix, JPEG_MARKER.endOfImage])]);
}

export function stripPngMetadata(png: Buffer): Buffer {
  const chunks = [png.subarray(0, PNG_SIGNATURE_LENGTH)];
  let start = PNG_SIGNATURE_LENGTH;
  while (start + PNG_CHUNK_OVERHEAD <= png.length) {
    const end = start + PNG_CHUNK_OVERHEAD + png.readUInt32BE(start);
    const type = png.toString('latin1', start + 4, start + 8);
    if (PNG_IMAGE_CHUNK_TYPE.test(type)) chunks.push(png.subarray(start, end));
    if (type === 'IEND') break;
    start = end;
  }
  return Buffer.concat(chunks);
}
