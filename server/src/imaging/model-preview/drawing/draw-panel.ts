import { clamp, interpolate } from '../../planes/plane.js';
import { FRAME_CENTER_X, FRAME_WIDTH } from '../figures.js';
import type { Panel } from '../fitting/panel.js';
import type { Texture } from '../garment/texture.js';
import { listRange } from '../geometry.js';
import { computeLength, measurePatchWidth, sampleCurve, samplePatch } from '../patch.js';
import { blendPixel, expandBounds, includeBounds, type Layer } from './layer.js';
import { sampleTexture } from './sample-texture.js';

interface Vertex {
  x: number;
  y: number;
  textureX: number;
  textureY: number;
  light: number;
  solidity: number;
  /** Pixels to the nearest free edge, across and along the panel; they give the antialiasing. */
  sideDistance: number;
  endDistance: number;
}

const COLUMN_COUNT = 16;
const ROW_HEIGHT = 11;
/** Sine of the angle by which fabric turns away from the viewer at the body's outline. */
const WRAP = 0.8;
const EDGE_SOFTNESS = 1.3;
/** Rows over which the shading changes from half a tube to a whole one. */
const TUBE_TRANSITION = 60;

/** Fabric wraps around the body, so its outer part is foreshortened and a print keeps its shape. */
function unwrap(across: number): number {
  return Math.asin(WRAP * across) / Math.asin(WRAP);
}

/** Light on a vertical cylinder lit from the left; `position` runs from -1 (left) to 1 (right). */
function computeCylinderLight(position: number): number {
  return 1.05 - 0.26 * Math.abs(position) ** 3 - 0.05 * position;
}

function createVertex(panel: Panel, across: number, along: number, length: number): Vertex {
  const { source, target, side } = panel;
  const { x, y } = samplePatch(target, across, along);
  const texturePoint = source.half.toTexturePoint(samplePatch(source.patch, unwrap(across), along));
  const tubeWeight = clamp((y - panel.tubeStartRow) / TUBE_TRANSITION, 0, 1);
  const width = measurePatchWidth(target, along);
  const innerX = sampleCurve(target.inner, along).x;
  // An inner edge on the axis continues in the other half, so it is not a free edge.
  const innerDistance = across * width + Math.max(0, EDGE_SOFTNESS - innerX);
  return {
    x: FRAME_CENTER_X + side * x,
    y,
    textureX: texturePoint.x,
    textureY: texturePoint.y,
    light: interpolate(
      computeCylinderLight(side * across),
      computeCylinderLight(side * (2 * across - 1)),
      tubeWeight,
    ),
    solidity: panel.getSolidity(unwrap(across), along),
    sideDistance: Math.min(innerDistance, (1 - across) * width),
    endDistance: Math.min(along, 1 - along) * length,
  };
}

/** Reused for every pixel. */
const color = new Float32Array(4);

function drawTriangle(layer: Layer, texture: Texture, a: Vertex, b: Vertex, c: Vertex): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (area === 0) return;
  const bounds = expandBounds(
    {
      left: Math.min(a.x, b.x, c.x),
      top: Math.min(a.y, b.y, c.y),
      right: Math.max(a.x, b.x, c.x),
      bottom: Math.max(a.y, b.y, c.y),
    },
    0,
  );
  includeBounds(layer, bounds);
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let x = bounds.left; x < bounds.right; x++) {
      const offsetX = x + 0.5 - a.x;
      const offsetY = y + 0.5 - a.y;
      const weightB = (offsetX * (c.y - a.y) - (c.x - a.x) * offsetY) / area;
      const weightC = ((b.x - a.x) * offsetY - offsetX * (b.y - a.y)) / area;
      const weightA = 1 - weightB - weightC;
      if (Math.min(weightA, weightB, weightC) < -1e-9) continue;
      const textureX = weightA * a.textureX + weightB * b.textureX + weightC * c.textureX;
      const textureY = weightA * a.textureY + weightB * b.textureY + weightC * c.textureY;
      const light = weightA * a.light + weightB * b.light + weightC * c.light;
      const solidity = weightA * a.solidity + weightB * b.solidity + weightC * c.solidity;
      const edgeDistance = Math.min(
        weightA * a.sideDistance + weightB * b.sideDistance + weightC * c.sideDistance,
        weightA * a.endDistance + weightB * b.endDistance + weightC * c.endDistance,
      );
      sampleTexture(texture, textureX, textureY, color);
      for (let channel = 0; channel < 3; channel++) color[channel] *= light;
      const alpha =
        (solidity > 0.5 ? 1 : color[3] / 255) * Math.min(1, edgeDistance / EDGE_SOFTNESS);
      blendPixel(layer, y * FRAME_WIDTH + x, color, 0, alpha);
    }
  }
}

/** Draws the panel as a mesh of textured triangles. */
export function drawPanel(layer: Layer, texture: Texture, panel: Panel): void {
  const length = Math.max(computeLength(panel.target.inner), computeLength(panel.target.outer));
  const rowCount = Math.max(2, Math.ceil(length / ROW_HEIGHT));
  const grid = listRange(0, rowCount + 1).map((row) =>
    listRange(0, COLUMN_COUNT + 1).map((column) =>
      createVertex(panel, column / COLUMN_COUNT, row / rowCount, length),
    ),
  );
  for (let row = 0; row < rowCount; row++) {
    const [upper, lower] = [grid[row], grid[row + 1]];
    for (let column = 0; column < COLUMN_COUNT; column++) {
      drawTriangle(layer, texture, upper[column], upper[column + 1], lower[column + 1]);
      drawTriangle(layer, texture, upper[column], lower[column + 1], lower[column]);
    }
  }
}
