export const INK = '#1e1e1e';
export const YELLOW = '#f4c753';

const PLEAT_COUNT = 5;
const PLEAT_ANGLE = 10.5;
const HOOK = 'M0,-112 V-140 C0,-172 62,-178 62,-232 A62,62 0 0 0 -62,-232';

/** A pleated skirt on a hanger hook, centered on the origin and about 620 units tall. */
function drawMark(color: string): string {
  const pleats = Array.from({ length: PLEAT_COUNT }, (_, index) => {
    const angle = (index - (PLEAT_COUNT - 1) / 2) * PLEAT_ANGLE;
    return `<path d="M-11,258 H11 L44,632 L-42,600Z" transform="translate(0 -328) rotate(${angle})"/>`;
  });
  return `<g stroke="${color}" stroke-linejoin="round" stroke-linecap="round">
    <path d="${HOOK} M-104,-112 H104" fill="none" stroke-width="34"/>
    <g fill="${color}" stroke-width="10">${pleats.join('')}</g></g>`;
}

interface MarkOptions {
  size: number;
  color: string;
  scale: number;
  backgroundColor?: string;
}

export function createMarkSvg({
  size,
  color,
  scale,
  backgroundColor = 'none',
}: MarkOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${backgroundColor}"/>
    <g transform="scale(${scale})">${drawMark(color)}</g></svg>`;
}
