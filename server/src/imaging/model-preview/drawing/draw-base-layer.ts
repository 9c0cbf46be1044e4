// A skintight, neutral tank top and shorts.
import { clamp, interpolate } from '../../planes/plane.js';
import { FRAME_CENTER_X, FRAME_WIDTH } from '../figures.js';
import { isArmPart, type Mannequin } from '../mannequin.js';
import { createShadingTable } from './draw-body.js';
import { blendPixel, forEachPixel, includeBounds, type Layer } from './layer.js';

const COLOR = '#a9a59e';
const HEM_SAG = 8;
const SHORTS_INSEAM = 60;
/** Half widths are fractions of the chest's half width; depths are rows below the neck. */
const SCOOP = { halfWidth: 0.56, depth: 84 };
const STRAP_OUTER_EDGE = 0.84;

/** `getDistance` returns the pixels from a point to the garment's edge, negative outside it. */
function paintTrunk(
  figure: Layer,
  { landmarks, parts, shading, coverage }: Mannequin,
  getDistance: (offset: number, y: number) => number,
): void {
  const colors = createShadingTable(COLOR);
  const bounds = {
    left: FRAME_WIDTH / 4,
    top: landmarks.neck,
    right: (3 * FRAME_WIDTH) / 4,
    bottom: landmarks.knee,
  };
  includeBounds(figure, bounds);
  forEachPixel(bounds, (index, x, y) => {
    if (coverage[index] === 0 || (y > landmarks.armpit && isArmPart(parts[index]))) return;
    const alpha = clamp(getDistance(Math.abs(x + 0.5 - FRAME_CENTER_X), y), 0, 1);
    blendPixel(figure, index, colors, shading[index] * 3, (alpha * coverage[index]) / 255);
  });
}

function getWaistRow({ landmarks, trunk }: Mannequin, offset: number): number {
  const row = Math.round(interpolate(landmarks.waist, landmarks.hip, 0.35));
  return row + HEM_SAG * (1 - (offset / trunk.outer[row]) ** 2);
}

export function drawBaseTop(figure: Layer, mannequin: Mannequin): void {
  const { neck, armpit } = mannequin.landmarks;
  const chest = mannequin.trunk.outer[armpit];
  const [scoopWidth, armholeWidth] = [SCOOP.halfWidth * chest, (1 - STRAP_OUTER_EDGE) * chest];
  paintTrunk(figure, mannequin, (offset, y) => {
    const toScoop = (Math.hypot(offset / scoopWidth, (y - neck) / SCOOP.depth) - 1) * scoopWidth;
    const armholeEdge =
      STRAP_OUTER_EDGE * chest + armholeWidth * ((y - neck) / (armpit - neck)) ** 6;
    return Math.min(toScoop, armholeEdge - offset, getWaistRow(mannequin, offset) + 2 - y);
  });
}

export function drawBaseShorts(figure: Layer, mannequin: Mannequin): void {
  const hemRow = mannequin.landmarks.crotch + SHORTS_INSEAM;
  paintTrunk(figure, mannequin, (offset, y) =>
    Math.min(y - getWaistRow(mannequin, offset), hemRow - y),
  );
}
