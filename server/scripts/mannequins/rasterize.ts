import {
  FRAME_CENTER_X,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  SOLE_ROW,
} from '../../src/imaging/model-preview/figures.js';
import type { Surface } from './surface.js';
import { computeDotProduct, normalizeVector, type Vector } from './vector.js';

export const SUPERSAMPLING = 3;
export const BUFFER_WIDTH = FRAME_WIDTH * SUPERSAMPLING;
const BUFFER_HEIGHT = FRAME_HEIGHT * SUPERSAMPLING;

const CROWN_ROW = 84;
/** The camera looks slightly down, so that the insteps are visible. */
const CAMERA_PITCH = 0.1;

const KEY_LIGHT = normalizeVector([-0.45, 0.5, 0.75]);
const FILL_LIGHT = normalizeVector([0.8, 0.05, 0.5]);

/** Maps a mesh position to a frame column, a frame row and a depth that grows towards the viewer. */
export type Projection = (position: Vector) => Vector;

export interface SampleBuffers {
  depth: Float32Array;
  light: Float32Array;
  parts: Uint8Array;
}

/** Returns the orthographic projection in which `surfaces` fill the frame's height. */
export function createProjection(surfaces: Surface[]): Projection {
  const getHeight = ([, y, z]: Vector): number => y - CAMERA_PITCH * z;
  const heights = surfaces.flatMap(({ faces, vertices }) =>
    faces.map(([index]) => getHeight(vertices[index])),
  );
  const top = Math.max(...heights);
  const scale = (SOLE_ROW - CROWN_ROW) / (top - Math.min(...heights));
  return (position) => [
    FRAME_CENTER_X + position[0] * scale,
    CROWN_ROW + (top - getHeight(position)) * scale,
    position[2],
  ];
}

/** Matte studio light: ambient, a wrapped key light from the upper left and a weak fill. */
function computeLight(normal: Vector): number {
  const unitNormal = normalizeVector(normal);
  const key = ((computeDotProduct(unitNormal, KEY_LIGHT) + 1) / 2) ** 2;
  const fill = Math.max(0, computeDotProduct(unitNormal, FILL_LIGHT));
  return 0.46 + 0.6 * key + 0.1 * fill;
}

function drawTriangle(
  buffers: SampleBuffers,
  corners: Vector[],
  lights: number[],
  part: number,
): void {
  const [ax, bx, cx] = corners.map(([x]) => x * SUPERSAMPLING - 0.5);
  const [ay, by, cy] = corners.map(([, y]) => y * SUPERSAMPLING - 0.5);
  const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
  if (area === 0) return;
  for (let y = Math.ceil(Math.min(ay, by, cy)); y <= Math.max(ay, by, cy); y++) {
    for (let x = Math.ceil(Math.min(ax, bx, cx)); x <= Math.max(ax, bx, cx); x++) {
      const b = ((x - ax) * (cy - ay) - (cx - ax) * (y - ay)) / area;
      const c = ((bx - ax) * (y - ay) - (x - ax) * (by - ay)) / area;
      const a = 1 - b - c;
      const depth = a * corners[0][2] + b * corners[1][2] + c * corners[2][2];
      const index = y * BUFFER_WIDTH + x;
      if (Math.min(a, b, c) < 0 || depth <= buffers.depth[index]) continue;
      buffers.depth[index] = depth;
      buffers.light[index] = a * lights[0] + b * lights[1] + c * lights[2];
      buffers.parts[index] = part;
    }
  }
}

export function rasterizeSurfaces(surfaces: Surface[], project: Projection): SampleBuffers {
  const sampleCount = BUFFER_WIDTH * BUFFER_HEIGHT;
  const buffers = {
    depth: new Float32Array(sampleCount).fill(-Infinity),
    light: new Float32Array(sampleCount),
    parts: new Uint8Array(sampleCount),
  };
  for (const { vertices, normals, parts, faces } of surfaces) {
    for (const [a, b, c, d] of faces) {
      const part = Math.max(parts[a], parts[b], parts[c], parts[d]);
      for (const triangle of [
        [a, b, c],
        [a, c, d],
      ]) {
        const corners = triangle.map((index) => project(vertices[index]));
        const lights = triangle.map((index) => computeLight(normals[index]));
        drawTriangle(buffers, corners, lights, part);
      }
    }
  }
  return buffers;
}
