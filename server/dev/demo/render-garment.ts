import sharp from 'sharp';
import type { DemoGarmentKey } from './demo-garments.js';
import { createSvgDocument } from './drawings/document.js';
import { GARMENT_DRAWINGS } from './garment-drawings.js';

const DEFAULT_RENDER_SIZE = 1000;

export function createGarmentSvg(key: DemoGarmentKey, size = DEFAULT_RENDER_SIZE): string {
  return createSvgDocument(GARMENT_DRAWINGS[key], size);
}

/** Renders a transparent PNG, trimmed to the garment. */
export function renderGarmentSvg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).trim({ background: '#00000000', threshold: 1 }).png().toBuffer();
}
