import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  NEUTRAL_SHADING,
} from '../../src/imaging/model-preview/figures.js';
import { BUFFER_WIDTH, SUPERSAMPLING, type SampleBuffers } from './rasterize.js';

/** Per-pixel maps at the frame's size. */
export interface FigureMaps {
  /** Two channels: shading and coverage. */
  shading: Uint8ClampedArray;
  parts: Uint8Array;
}

const OCCLUSION_RADIUS = 30 * SUPERSAMPLING;
const OCCLUSION_SAMPLE_COUNT = 96;
const OCCLUSION_STRENGTH = 0.34;
/** Depth differences in decimeters; smaller ones are the surface's own curvature. */
const OCCLUDER_DEPTH = { min: 0.18, max: 0.6 };
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A disc of buffer offsets, moved upwards because the light comes from above. */
const OCCLUSION_OFFSETS = Array.from({ length: OCCLUSION_SAMPLE_COUNT }, (_, index) => {
  const radius = OCCLUSION_RADIUS * Math.sqrt(index / OCCLUSION_SAMPLE_COUNT);
  const rowOffset = Math.round(radius * Math.sin(index * GOLDEN_ANGLE) - OCCLUSION_RADIUS / 3);
  return rowOffset * BUFFER_WIDTH + Math.round(radius * Math.cos(index * GOLDEN_ANGLE));
});

/** Screen-space ambient occlusion, from 0 to 1. */
function computeOcclusion(depth: Float32Array, index: number): number {
  let sum = 0;
  for (const offset of OCCLUSION_OFFSETS) {
    const excess = depth[index + offset] - depth[index] - OCCLUDER_DEPTH.min;
    sum += Math.min(1, Math.max(0, excess / (OCCLUDER_DEPTH.max - OCCLUDER_DEPTH.min)));
  }
  return sum / OCCLUSION_SAMPLE_COUNT;
}

function listCoveredSamples(buffers: SampleBuffers, x: number, y: number): number[] {
  const indices: number[] = [];
  for (let row = y * SUPERSAMPLING; row < (y + 1) * SUPERSAMPLING; row++) {
    for (let column = x * SUPERSAMPLING; column < (x + 1) * SUPERSAMPLING; column++) {
      const index = row * BUFFER_WIDTH + column;
      if (buffers.parts[index] !== 0) indices.push(index);
    }
  }
  return indices;
}

export function resolveFigureMaps(buffers: SampleBuffers): FigureMaps {
  const shading = new Uint8ClampedArray(FRAME_WIDTH * FRAME_HEIGHT * 2);
  const parts = new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT);
  for (let pixel = 0; pixel < parts.length; pixel++) {
    const samples = listCoveredSamples(
      buffers,
      pixel % FRAME_WIDTH,
      Math.floor(pixel / FRAME_WIDTH),
    );
    if (samples.length === 0) continue;
    const lightSum = samples.reduce((sum, index) => {
      const occlusion = computeOcclusion(buffers.depth, index);
      return sum + buffers.light[index] * (1 - OCCLUSION_STRENGTH * occlusion);
    }, 0);
    shading[pixel * 2] = (NEUTRAL_SHADING * lightSum) / samples.length;
    shading[pixel * 2 + 1] = (255 * samples.length) / SUPERSAMPLING ** 2;
    parts[pixel] = buffers.parts[samples[Math.floor(samples.length / 2)]];
  }
  return { shading, parts };
}
