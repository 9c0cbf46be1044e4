import { measureSleeveLength, type UpperPattern } from '../garment/upper-pattern.js';
import {
  clamp,
  computeMean,
  interpolateStops,
  listRange,
  mix,
  sampleProfile,
  SIDES,
  type Point,
} from '../geometry.js';
import {
  createArc,
  createPatch,
  getLastPoint,
  measurePatchWidth,
  resampleByLength,
  smoothCurve,
  type Patch,
} from '../patch.js';
import { bridgeHollows } from './drape.js';
import type { DressForm, Panel } from './panel.js';

export interface SleeveOptions {
  shoulder: Point;
  armpit: Point;
  /** The garment's type has sleeves to the wrist. */
  isLong: boolean;
}

/** Sleeve length over chest width; a shorter sleeve is short whatever the garment's type says. */
const MIN_LONG_SLEEVE_RATIO = 0.5;
/** The sleeve starts this many pixels inside the torso, so that no gap opens at the seam. */
const SEAM_OVERLAP = 3;
/** Length over chest width of a flat top. */
const TYPICAL_ASPECT = 1.4;
const MAX_HANGER_NARROWING = 1.3;
const MAX_EXTRA_EASE = 9;
const CUFF_SAG = 4;

function findCuffRow(form: DressForm, pattern: UpperPattern, isLong: boolean): number {
  const { armpit, elbow, wrist } = form.mannequin.landmarks;
  const length = measureSleeveLength(pattern);
  // A garment on a hanger looks narrow, so its length is a second measure of its size.
  const chestWidth = 2 * pattern.chestHalfWidth;
  const ratio =
    length / clamp(pattern.length / TYPICAL_ASPECT, chestWidth, MAX_HANGER_NARROWING * chestWidth);
  const wristRow = wrist + form.ease / 2;
  if (isLong && ratio >= MIN_LONG_SLEEVE_RATIO) return wristRow;
  return interpolateStops(
    [
      [0.15, armpit - 25],
      [0.4, mix(armpit, elbow, 0.35)],
      [0.75, elbow],
      [0.95, wristRow],
    ],
    ratio,
  );
}

/** Returns the outline of the shoulder from `shoulder` outwards, `lift` pixels off the body. */
function traceShoulderCap(form: DressForm, shoulder: Point, lift: number): Point[] {
  const { shoulderRows, landmarks } = form.mannequin;
  const columns = listRange(shoulder.x + 1, shoulderRows.length);
  return columns
    .filter((x) => shoulderRows[x] < landmarks.shoulder)
    .map((x) => {
      const angle = Math.atan((shoulderRows[x + 2] - shoulderRows[x - 2]) / 4);
      return { x: x + lift * Math.sin(angle), y: shoulderRows[x] - lift * Math.cos(angle) };
    });
}

function createTarget(
  form: DressForm,
  options: SleeveOptions,
  cuffRow: number,
  getCutWidth: (along: number) => number,
): Patch {
  const { arm, landmarks } = form.mannequin;
  const { shoulder, armpit } = options;
  const getEase = (row: number): number => {
    const armWidth = sampleProfile(arm.outer, row) - sampleProfile(arm.inner, row);
    const progress = clamp((row - landmarks.shoulder) / (cuffRow - landmarks.shoulder), 0, 1);
    const slack = (getCutWidth(progress) - armWidth) / 2 - form.ease;
    const reach = clamp((row - landmarks.shoulder) / 120, 0, 1);
    return 0.7 * form.ease + reach * clamp(slack, 0, MAX_EXTRA_EASE);
  };
  const outerEdge = bridgeHollows(arm.outer, landmarks.shoulder, cuffRow).map((x, index) => {
    const y = landmarks.shoulder + index;
    return { x: x + getEase(y), y };
  });
  // The arm slants outwards, so a cuff at a right angle to it is lower on the inside.
  const innerCuffRow = Math.max(armpit.y + 4, cuffRow + (cuffRow < landmarks.elbow ? 16 : 8));
  const negatedInner = arm.inner.map((x) => -x);
  const innerEdge = bridgeHollows(negatedInner, armpit.y + 1, innerCuffRow).map((x, index) => {
    const y = armpit.y + 1 + index;
    return { x: Math.max(-x - getEase(y), armpit.x - SEAM_OVERLAP - index / 8), y };
  });
  const moveInwards = ({ x, y }: Point): Point => ({ x: x - SEAM_OVERLAP, y: y - 0.5 });
  const cap = traceShoulderCap(form, shoulder, 0.7 * form.ease);
  const outer = smoothCurve(resampleByLength([moveInwards(shoulder), ...cap, ...outerEdge]), 2);
  const inner = smoothCurve(resampleByLength([moveInwards(armpit), ...innerEdge]), 2);
  const bottom = createArc(getLastPoint(inner), getLastPoint(outer), CUFF_SAG);
  return createPatch(inner, outer, { bottom });
}

export function fitSleeves(
  form: DressForm,
  pattern: UpperPattern,
  options: SleeveOptions,
): Panel[] {
  if (pattern.sleeves.length === 0) return [];
  const cuffRow = findCuffRow(form, pattern, options.isLong);
  const scale = options.armpit.x / pattern.chestHalfWidth;
  const getCutWidth = (along: number): number =>
    scale * computeMean(pattern.sleeves.map(({ patch }) => measurePatchWidth(patch, along)));
  const target = createTarget(form, options, cuffRow, getCutWidth);
  return pattern.sleeves.map((source, index) => ({
    source,
    side: SIDES[index],
    target,
    tubeStartRow: options.armpit.y - 20,
    getSolidity: () => 1,
  }));
}
