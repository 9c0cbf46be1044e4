import type { Panel } from '../fitting/panel.js';
import type { Texture } from '../garment/texture.js';
import { listRange, sampleProfile, smoothProfile } from '../geometry.js';
import { createCurve, createPatch, sampleCurve, samplePatch } from '../patch.js';
import { sampleTexture } from './sample-texture.js';

const ALONG_POSITIONS = listRange(0, 33).map((index) => index / 32);
/** Positions across the panel: the outer ones show its fabric, and the inner ones are tested. */
const FABRIC_POSITIONS = [0.7, 0.8, 0.9];
const TESTED_POSITIONS = [0.04, 0.12, 0.2, 0.28, 0.36, 0.44, 0.52, 0.6];
const MARGIN = 0.05;
/** A color is the fabric's when this many of the fabric's samples are within this RGB distance. */
const MATCH = { count: 4, distance: 42 };
const SMOOTHING_RADIUS = 2;

function sampleColor(
  texture: Texture,
  { source }: Panel,
  across: number,
  along: number,
): Float32Array {
  const { x, y } = source.half.toTexturePoint(samplePatch(source.patch, across, along));
  const color = new Float32Array(4);
  sampleTexture(texture, x, y, color);
  return color;
}

function isFabricColor([red, green, blue]: Float32Array, fabricColors: Float32Array[]): boolean {
  const matches = fabricColors.filter(
    (color) => Math.hypot(color[0] - red, color[1] - green, color[2] - blue) <= MATCH.distance,
  );
  return matches.length >= MATCH.count;
}

function filterWindows(
  values: number[],
  radius: number,
  reduce: (...window: number[]) => number,
): number[] {
  return values.map((_, index) =>
    reduce(...values.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}

/**
 * Moves the inner edge of a sleeve or a trouser leg past colors that its outer side does not have.
 * A cutout often keeps the floor beside that edge, and on the figure it would look like skin.
 */
export function trimInnerEdge(texture: Texture, panel: Panel): Panel {
  if (panel.tubeStartRow === Infinity) return panel;
  const fabricColors = ALONG_POSITIONS.flatMap((along) =>
    FABRIC_POSITIONS.map((across) => sampleColor(texture, panel, across, along)),
  );
  const insets = ALONG_POSITIONS.map((along) => {
    // Where the edge lies on the figure's axis, it continues in the other half.
    if (sampleCurve(panel.target.inner, along).x === 0) return 0;
    // Floor touches the edge, unlike a print, so the search stops at the first fabric.
    const index = TESTED_POSITIONS.findIndex((across) =>
      isFabricColor(sampleColor(texture, panel, across, along), fabricColors),
    );
    return index <= 0 ? 0 : TESTED_POSITIONS[index] + MARGIN;
  });
  // A strip of floor is long; a single differing row is a fold or a hem.
  const sustained = filterWindows(insets, 1, Math.min);
  const smoothInsets = smoothProfile(
    filterWindows(sustained, SMOOTHING_RADIUS + 1, Math.max),
    SMOOTHING_RADIUS,
  );
  const { half, patch } = panel.source;
  const inner = createCurve((along) =>
    samplePatch(patch, sampleProfile(smoothInsets, along * (insets.length - 1)), along),
  );
  return { ...panel, source: { half, patch: createPatch(inner, patch.outer) } };
}
