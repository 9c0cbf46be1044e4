import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { ModelFigure } from '../../wardrobe/vocabulary.js';
import { openPixels } from '../photo.js';
import {
  BODY_PART,
  FRAME_CENTER_X,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  landmarksSchema,
  MANNEQUIN_DIRECTORY,
  NEUTRAL_SHADING,
  type Landmarks,
} from './figures.js';
import { listRange, smoothProfile, type Profile } from './geometry.js';

/** By row: the distances of a body part's edges from the figure's axis, or 0 where it is absent. */
export interface PartEdges {
  inner: Profile;
  outer: Profile;
}

export interface Mannequin {
  landmarks: Landmarks;
  /** Per-pixel maps at the frame's size. */
  shading: Uint8Array;
  coverage: Uint8Array;
  parts: Uint8Array;
  /** The shading that remains visible through fabric. */
  softShading: Uint8Array;
  /** Head, torso, legs and feet. */
  trunk: PartEdges;
  arm: PartEdges;
  /** By distance from the axis: the first row of the body below the head. */
  shoulderRows: Profile;
}

/** Continues the body's shading beyond its outline, where loose fabric hangs. */
const OUTLINE_SHADING = 0.85 * NEUTRAL_SHADING;
const SOFT_SHADING_SIGMA = 7;
const EDGE_SMOOTHING_RADIUS = 3;

export function isArmPart(part: number): boolean {
  return part === BODY_PART.arm || part === BODY_PART.hand;
}

function readAsset(fileName: string): Promise<Buffer> {
  return readFile(new URL(fileName, MANNEQUIN_DIRECTORY));
}

function readChannel(image: Buffer, channel: 0 | 'alpha'): Promise<Buffer> {
  return sharp(image).extractChannel(channel).raw().toBuffer();
}

function measureEdges(parts: Uint8Array, isIncluded: (part: number) => boolean): PartEdges {
  const rows = listRange(0, FRAME_HEIGHT).map((row) =>
    parts.subarray(row * FRAME_WIDTH + FRAME_CENTER_X, (row + 1) * FRAME_WIDTH),
  );
  const inner = rows.map((row) => Math.max(0, row.findIndex(isIncluded)));
  const outer = rows.map((row) => row.findLastIndex(isIncluded) + 1);
  return {
    inner: smoothProfile(inner, EDGE_SMOOTHING_RADIUS),
    outer: smoothProfile(outer, EDGE_SMOOTHING_RADIUS),
  };
}

function measureShoulderRows(parts: Uint8Array, landmarks: Landmarks): Profile {
  const rows = listRange(landmarks.neck, landmarks.wrist);
  const firstRows = listRange(FRAME_CENTER_X, FRAME_WIDTH).map(
    (x) => rows.find((row) => parts[row * FRAME_WIDTH + x] !== 0) ?? landmarks.wrist,
  );
  return smoothProfile(firstRows, EDGE_SMOOTHING_RADIUS);
}

function softenShading(shading: Uint8Array, coverage: Uint8Array): Promise<Buffer> {
  const filled = shading.map((value, index) => (coverage[index] > 0 ? value : OUTLINE_SHADING));
  return openPixels(filled, { width: FRAME_WIDTH, height: FRAME_HEIGHT }, 1)
    .blur(SOFT_SHADING_SIGMA)
    .extractChannel(0)
    .raw()
    .toBuffer();
}

async function readMannequin(figure: ModelFigure): Promise<Mannequin> {
  const shadingImage = await readAsset(`${figure}.shading.png`);
  const shading = await readChannel(shadingImage, 0);
  const coverage = await readChannel(shadingImage, 'alpha');
  const parts = await readChannel(await readAsset(`${figure}.parts.png`), 0);
  const landmarksJson = await readAsset(`${figure}.landmarks.json`);
  const landmarks = landmarksSchema.parse(JSON.parse(landmarksJson.toString()));
  return {
    landmarks,
    shading,
    coverage,
    parts,
    softShading: await softenShading(shading, coverage),
    trunk: measureEdges(parts, (part) => part !== 0 && !isArmPart(part)),
    arm: measureEdges(parts, isArmPart),
    shoulderRows: measureShoulderRows(parts, landmarks),
  };
}

const mannequinCache = new Map<ModelFigure, Mannequin>();

/** The assets never change, so each figure is read once per process. */
export async function loadMannequin(figure: ModelFigure): Promise<Mannequin> {
  const mannequin = mannequinCache.get(figure) ?? (await readMannequin(figure));
  mannequinCache.set(figure, mannequin);
  return mannequin;
}
