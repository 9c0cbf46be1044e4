// The dataset has no bags or other objects. Shapes cut from its fabrics teach the classifier to
// answer "unknown" for a box with a handle, where it would otherwise answer "skirt".
import sharp from 'sharp';
import { readMask, type Mask, type Size } from '../../src/imaging/photo.js';
import { interpolate } from '../../src/imaging/planes/plane.js';
import type { Random } from './random.js';

export function drawBagMask({ width, height }: Size, random: Random): Promise<Mask> {
  const choose = (min: number, max: number): number => interpolate(min, max, random());
  const bottom = choose(14, 28);
  const top = bottom * choose(0.7, 1.2);
  const depth = choose(20, 42);
  const handle = top * choose(0.3, 0.9);
  const rise = choose(12, 50);
  const svg = `<svg width="${width}" height="${height}" viewBox="-50 -45 100 100">
    <rect x="-500" y="-500" width="1000" height="1000"/>
    <g stroke="white" stroke-linejoin="round" transform="rotate(${choose(-8, 8)})">
      <path d="M${-top},0H${top}L${bottom},${depth}H${-bottom}Z" fill="white" stroke-width="${choose(1, 14)}"/>
      <path d="M${-handle},0C${-handle},${-rise} ${handle},${-rise} ${handle},0" fill="none" stroke-width="${choose(1.5, 4)}"/>
    </g></svg>`;
  return readMask(sharp(Buffer.from(svg)).extractChannel(0));
}
