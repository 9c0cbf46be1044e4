import { isTransparentThumbnail } from './thumbnailFormat';

// The first 24 bytes of files that sharp encoded.
it.each([
  ['a PNG', true, '89504e470d0a1a0a0000000d494844520000000800000008'],
  ['a WebP with alpha', true, '524946464800000057454250565038580a00000010000000'],
  ['an opaque WebP', false, '52494646240000005745425056503820180000003001009d'],
  ['a JPEG', false, 'ffd8ffdb00430006040506050406060506070706080a100a'],
])('for %s returns %s', (_title, expected, headerHex) => {
  expect(isTransparentThumbnail(Buffer.from(headerHex, 'hex'))).toBe(expected);
});
