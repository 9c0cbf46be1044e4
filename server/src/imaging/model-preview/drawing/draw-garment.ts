import { clamp } from '../../planes/plane.js';
import { NEUTRAL_SHADING } from '../figures.js';
import type { FittedGarment, Panel } from '../fitting/panel.js';
import type { Texture } from '../garment/texture.js';
import { isArmPart, type Mannequin } from '../mannequin.js';
import { getLastPoint } from '../patch.js';
import { drawPanel } from './draw-panel.js';
import {
  createLayer,
  drawLayer,
  forEachPixel,
  lightPixel,
  maskLayer,
  type Layer,
} from './layer.js';
import { cutNeckOpening } from './neck-opening.js';
import { drawLayerWithShadow } from './shadow.js';
import { trimInnerEdge } from './trim-inner-edge.js';

const BODY_SHADING_STRENGTH = 0.75;
/** The mean of the body's shading, so that the garment keeps its overall color. */
const MEAN_SHADING = 0.92 * NEUTRAL_SHADING;
const CONTACT_FADE_ROWS = 80;

function drawPanels(texture: Texture, panels: Panel[]): Layer {
  const layer = createLayer();
  for (const panel of panels) drawPanel(layer, texture, trimInnerEdge(texture, panel));
  return layer;
}

function applyBodyShading(layer: Layer, mannequin: Mannequin, lastContactRow: number): void {
  forEachPixel(layer.bounds, (index, _, y) => {
    if (layer.rgba[index * 4 + 3] === 0) return;
    const contact = clamp((lastContactRow - y) / CONTACT_FADE_ROWS + 0.5, 0, 1);
    const relativeShading = mannequin.softShading[index] / MEAN_SHADING - 1;
    lightPixel(layer, index, 1 + BODY_SHADING_STRENGTH * contact * relativeShading);
  });
}

/** The arms hang in front of the hips, so a wide garment passes behind their bare part. */
function maskArms(layer: Layer, mannequin: Mannequin, sleeves: Panel[]): void {
  const { parts, coverage, landmarks } = mannequin;
  const cuffRows = sleeves.map(({ target }) => Math.floor(getLastPoint(target.inner).y));
  const top = Math.max(layer.bounds.top, landmarks.armpit, ...cuffRows);
  maskLayer(layer, { ...layer.bounds, top }, (index) =>
    isArmPart(parts[index]) ? 1 - coverage[index] / 255 : 1,
  );
}

export function drawGarment(
  figure: Layer,
  mannequin: Mannequin,
  texture: Texture,
  garment: FittedGarment,
): void {
  const body = drawPanels(texture, garment.bodyPanels);
  if (garment.neckline) cutNeckOpening(body, mannequin, garment.neckline);
  maskArms(body, mannequin, garment.sleevePanels);
  applyBodyShading(body, mannequin, garment.lastContactRow);
  const sleeves = drawPanels(texture, garment.sleevePanels);
  applyBodyShading(sleeves, mannequin, garment.lastContactRow);
  drawLayer(body, sleeves);
  drawLayerWithShadow(figure, body);
}
