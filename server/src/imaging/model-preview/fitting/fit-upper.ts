import { clamp, interpolate } from '../../planes/plane.js';
import type { UpperPattern } from '../garment/upper-pattern.js';
import {
  computeMean,
  computeProgress,
  interpolateStops,
  sampleProfile,
  type Point,
  type Stops,
} from '../geometry.js';
import { createCurve, createPatch, getLastPoint, type Curve, type Patch } from '../patch.js';
import { createHem, drapeSideSeam } from './drape.js';
import { fitCollar } from './fit-collar.js';
import { fitSleeves } from './fit-sleeves.js';
import {
  getHemSolidity,
  SHOULDER_EASE_SHARE,
  type DressForm,
  type FittedGarment,
  type Panel,
} from './panel.js';

const MAX_COLLAR_HEIGHT = 62;
/** Rows below the neck in which the garment may be open. */
const OPEN_ROW_COUNT = { neck: 60, armhole: 155 };
/** A fraction of the shoulder line. */
const NECK_MARGIN = 0.1;
/** Pixels by which the hem is lower in front than at the sides; a shirttail adds to it. */
const HEM_SAG = { min: 8, max: 22, perFlatSag: 100 };
/** The shoulder seam's distance from the axis, relative to the chest's half width. */
const SHOULDER_OVER_CHEST = 1.08;

/** Half width of an open front by rows below the neck. The halves move apart with their fastenings. */
const OPEN_FRONT_STOPS: Stops = [
  [0, 0],
  [60, 22],
  [150, 33],
  [400, 44],
  [800, 60],
];

function traceShoulderLine(form: DressForm, shoulderX: number): Curve {
  const { shoulderRows } = form.mannequin;
  return createCurve((parameter) => ({
    x: parameter * shoulderX,
    y: sampleProfile(shoulderRows, parameter * shoulderX) - SHOULDER_EASE_SHARE * form.ease,
  }));
}

function createTorsoTarget(
  form: DressForm,
  pattern: UpperPattern,
  hemRow: number,
  isOpen: boolean,
): { target: Patch; armpit: Point } {
  const armpitRow = form.mannequin.landmarks.armpit;
  const chestHalfWidth = form.mannequin.trunk.outer[armpitRow] + form.ease / 2;
  const top = traceShoulderLine(form, SHOULDER_OVER_CHEST * chestHalfWidth);
  const shoulder = getLastPoint(top);
  const flatSag = computeMean(
    pattern.torsos.map(({ patch: { bottom } }) => bottom[0].y - getLastPoint(bottom).y),
  );
  const sag = clamp(
    HEM_SAG.min + (HEM_SAG.perFlatSag * flatSag) / pattern.length,
    HEM_SAG.min,
    HEM_SAG.max,
  );
  const cornerRow = hemRow - sag;
  const seam = drapeSideSeam(form, {
    pieces: pattern.torsos,
    referenceWidth: pattern.chestHalfWidth,
    firstAlong: (armpitRow - shoulder.y) / (cornerRow - shoulder.y),
    firstRow: armpitRow,
    lastRow: cornerRow,
  });
  const outer = createCurve((along) => {
    const y = interpolate(shoulder.y, cornerRow, along);
    const armholeX = interpolate(
      shoulder.x,
      seam[armpitRow],
      computeProgress(shoulder.y, armpitRow, y),
    );
    return { x: y < armpitRow ? armholeX : sampleProfile(seam, y), y };
  });
  const inner = createCurve((along) => {
    const y = interpolate(top[0].y, hemRow, along);
    return { x: isOpen ? interpolateStops(OPEN_FRONT_STOPS, y - top[0].y) : 0, y };
  });
  const bottom = createHem(getLastPoint(outer), sag, getLastPoint(inner).x);
  const target = createPatch(inner, outer, { top, bottom });
  return { target, armpit: { x: seam[armpitRow], y: armpitRow } };
}

/** The cutout's own outline shows at the neck, at sleeveless armholes and at the hem. */
function createSolidity(pattern: UpperPattern, length: number): Panel['getSolidity'] {
  const hasSleeves = pattern.sleeves.length > 0;
  const openRowCount = hasSleeves ? OPEN_ROW_COUNT.neck : OPEN_ROW_COUNT.armhole;
  const openWidth = hasSleeves ? pattern.neckWidth + NECK_MARGIN : Infinity;
  return (across, along) =>
    along * length < openRowCount && across < openWidth ? 0 : getHemSolidity(along);
}

export interface UpperOptions {
  hemRow: number;
  cuffRow: number;
  /** The front is unfastened and shows the layer below. */
  isOpen: boolean;
}

export function fitUpperGarment(
  form: DressForm,
  pattern: UpperPattern,
  options: UpperOptions,
): FittedGarment {
  const { landmarks } = form.mannequin;
  const { hemRow, cuffRow, isOpen } = options;
  const { target, armpit } = createTorsoTarget(form, pattern, hemRow, isOpen);
  const length = hemRow - landmarks.neck;

  const getSolidity = createSolidity(pattern, length);
  const torsos = pattern.torsos.map((source): Panel => ({
    source,
    side: source.half.side,
    target,
    tubeStartRow: Infinity,
    getSolidity,
  }));
  const flatCollarHeight = pattern.collarHeight + 1;
  const collarHeight = Math.min(MAX_COLLAR_HEIGHT, (flatCollarHeight * length) / pattern.length);
  const collars = torsos.map((torso) => fitCollar(torso, flatCollarHeight, collarHeight));
  const shoulder = getLastPoint(target.top);
  return {
    bodyPanels: [...collars, ...torsos],
    sleevePanels: fitSleeves(form, pattern, { shoulder, armpit, cuffRow }),
    neckline: {
      halfWidth: pattern.neckWidth * shoulder.x,
      isOpen,
      topRow: target.top[0].y - collarHeight,
    },
    lastContactRow: landmarks.hip,
  };
}
