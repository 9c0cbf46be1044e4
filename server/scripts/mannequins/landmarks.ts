import {
  BODY_PART,
  FRAME_CENTER_X,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  type Landmarks,
} from '../../src/imaging/model-preview/figures.js';
import { getJointPosition, type BodyMesh } from './body-mesh.js';
import type { Projection } from './rasterize.js';

const ROWS = Array.from({ length: FRAME_HEIGHT }, (_, row) => row);

/** Distances as fractions of the rows from the shoulder joint to the hip joint. */
const NECK_ABOVE_SHOULDER = 0.185;
const ARMPIT_BELOW_SHOULDER = 0.2;
const WAIST_BELOW_SHOULDER = 0.64;
const CROTCH_BELOW_HIP = 0.2;

export function findLandmarks(mesh: BodyMesh, project: Projection, parts: Uint8Array): Landmarks {
  const getJointRow = (bone: string): number =>
    Math.round(project(getJointPosition(mesh, bone))[1]);
  const headRows = ROWS.filter(
    (row) => parts[row * FRAME_WIDTH + FRAME_CENTER_X] === BODY_PART.head,
  );
  const shoulder = getJointRow('upperarm01.L');
  const hip = getJointRow('upperleg01.L');
  const torsoLength = hip - shoulder;
  return {
    crown: Math.min(...headRows),
    chin: Math.max(...headRows),
    neck: Math.round(shoulder - NECK_ABOVE_SHOULDER * torsoLength),
    shoulder,
    armpit: Math.round(shoulder + ARMPIT_BELOW_SHOULDER * torsoLength),
    waist: Math.round(shoulder + WAIST_BELOW_SHOULDER * torsoLength),
    hip,
    crotch: Math.round(hip + CROTCH_BELOW_HIP * torsoLength),
    elbow: getJointRow('lowerarm01.L'),
    wrist: getJointRow('wrist.L'),
    knee: getJointRow('lowerleg01.L'),
    ankle: getJointRow('foot.L'),
    sole: Math.floor(parts.lastIndexOf(BODY_PART.foot) / FRAME_WIDTH),
  };
}
