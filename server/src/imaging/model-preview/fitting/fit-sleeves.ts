import { clamp } from '../../planes/plane.js';
import type { UpperPattern } from '../garment/upper-pattern.js';
import { computeProgress, listRange, SIDES, type Point } from '../geometry.js';
import {
  createArc,
  createPatch,
  getLastPoint,
  resampleByLength,
  smoothCurve,
  type Patch,
} from '../patch.js';
import { drapeInnerEdge, drapeOuterEdge, measureFlatWidth } from './drape.js';
import { SHOULDER_EASE_SHARE, type DressForm, type Panel } from './panel.js';

export interface SleeveOptions {
  shoulder: Point;
  armpit: Point;
  cuffRow: number;
}

/** The sleeve starts this many pixels inside the torso, so that no gap opens at the seam. */
const SEAM_OVERLAP = 3;
/** Columns per row by which a roomy sleeve may overlap the torso further below the armpit. */
const MAX_OVERLAP_SLOPE = 1 / 3;
/** Pixels that a wide cut may add to each side of the arm, reached this many rows below the shoulder. */
const EXTRA_EASE = { max: 9, rowCount: 120 };
/** The arm slants outwards, so a cuff at a right angle to it is this much lower on the inside. */
const CUFF_SLANT = { upperArm: 16, forearm: 8 };
const MIN_UNDERARM_LENGTH = 4;
const CUFF_SAG = 4;
const SMOOTHING_RADIUS = 2;

/** Returns the outline of the shoulder from `shoulder` outwards, lifted off the body. */
function traceShoulderCap({ mannequin, ease }: DressForm, shoulder: Point): Point[] {
  const { shoulderRows, landmarks } = mannequin;
  const lift = SHOULDER_EASE_SHARE * ease;
  return listRange(shoulder.x + 1, shoulderRows.length)
    .filter((x) => shoulderRows[x] < landmarks.shoulder)
    .map((x) => {
      const angle = Math.atan((shoulderRows[x + 1] - shoulderRows[x - 1]) / 2);
      return { x: x + lift * Math.sin(angle), y: shoulderRows[x] - lift * Math.cos(angle) };
    });
}

/** Returns by row the pixels between the arm and a sleeve that is cut like the flat one. */
function createEase(
  form: DressForm,
  pattern: UpperPattern,
  options: SleeveOptions,
): (row: number) => number {
  const { arm, landmarks } = form.mannequin;
  const scale = options.armpit.x / pattern.chestHalfWidth;
  return (row) => {
    const cutWidth =
      scale *
      measureFlatWidth(pattern.sleeves, computeProgress(landmarks.shoulder, options.cuffRow, row));
    const slack = (cutWidth - arm.outer[row] + arm.inner[row]) / 2 - form.ease;
    const freedom = computeProgress(
      landmarks.shoulder,
      landmarks.shoulder + EXTRA_EASE.rowCount,
      row,
    );
    return SHOULDER_EASE_SHARE * form.ease + freedom * clamp(slack, 0, EXTRA_EASE.max);
  };
}

function createTarget(
  form: DressForm,
  options: SleeveOptions,
  getEase: (row: number) => number,
): Patch {
  const { arm, landmarks } = form.mannequin;
  const { shoulder, armpit, cuffRow } = options;
  const slant = cuffRow < landmarks.elbow ? CUFF_SLANT.upperArm : CUFF_SLANT.forearm;
  const innerCuffRow = Math.max(armpit.y + MIN_UNDERARM_LENGTH, cuffRow + slant);
  const outerEdge = drapeOuterEdge(arm.outer, landmarks.shoulder, cuffRow);
  const innerEdge = drapeInnerEdge(arm.inner, armpit.y, innerCuffRow);

  const outerPoints = [
    { x: shoulder.x - SEAM_OVERLAP, y: shoulder.y },
    ...traceShoulderCap(form, shoulder),
    ...listRange(landmarks.shoulder, cuffRow).map((y) => ({ x: outerEdge[y] + getEase(y), y })),
  ];
  const innerPoints = listRange(armpit.y, innerCuffRow).map((y) => {
    const minX = armpit.x - SEAM_OVERLAP - MAX_OVERLAP_SLOPE * (y - armpit.y);
    return { x: y === armpit.y ? minX : Math.max(minX, innerEdge[y] - getEase(y)), y };
  });
  const [inner, outer] = [innerPoints, outerPoints].map((points) =>
    smoothCurve(resampleByLength(points), SMOOTHING_RADIUS),
  );
  return createPatch(inner, outer, {
    bottom: createArc(getLastPoint(inner), getLastPoint(outer), CUFF_SAG),
  });
}

export function fitSleeves(
  form: DressForm,
  pattern: UpperPattern,
  options: SleeveOptions,
): Panel[] {
  if (pattern.sleeves.length === 0) return [];
  const target = createTarget(form, options, createEase(form, pattern, options));
  return pattern.sleeves.map((source, index) => ({
    source,
    side: SIDES[index],
    target,
    tubeStartRow: options.armpit.y,
    getSolidity: () => 1,
  }));
}
