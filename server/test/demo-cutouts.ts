import { DEMO_GARMENTS, type DemoGarmentKey } from '../dev/demo/demo-garments.js';
import { createGarmentSvg, renderGarmentSvg } from '../dev/demo/render-garment.js';
import type { PreviewPiece } from '../src/imaging/model-preview/render-model-preview.js';

/** Returns a demo garment as a piece of a model preview, drawn at `size` pixels. */
export async function createDemoPiece(key: DemoGarmentKey, size = 400): Promise<PreviewPiece> {
  const { category, garmentType } = DEMO_GARMENTS[key];
  return { category, garmentType, cutout: await renderGarmentSvg(createGarmentSvg(key, size)) };
}
