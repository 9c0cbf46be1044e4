import type { PatternPiece, UpperPattern } from '../garment/upper-pattern.js';
import {
  clamp,
  computeMean,
  interpolateStops,
  mix,
  sampleProfile,
  type Point,
  type Stops,
} from '../geometry.js';
import {
  createCurve,
  createPatch,
  getLastPoint,
  samplePatch,
  type Curve,
  type Patch,
} from '../patch.js';
import { createHem, drapeSideSeam } from './drape.js';
import { fitSleeves } from './fit-sleeves.js';
import { getHemSolidity, type DressForm, type FittedGarment, type Panel } from './panel.js';

const MAX_COLLAR_HEIGHT = 62;
/** The collar starts this many pixels below the shoulder line, so that no gap opens between them. */
const COLLAR_OVERLAP = 3;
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
    y: sampleProfile(shoulderRows, parameter * shoulderX) - 0.8 * form.ease,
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
  const sources = pattern.torsos.map(({ patch }) => patch);
  const flatSag = computeMean(sources.map(({ bottom }) => bottom[0].y - getLastPoint(bottom).y));
  const sag = clamp(8 + (100 * flatSag) / pattern.length, 8, 22);
  const cornerRow = hemRow - sag;
  const seam = drapeSideSeam(form, {
    sources,
    referenceWidth: pattern.chestHalfWidth,
    firstAlong: (armpitRow - shoulder.y) / (cornerRow - shoulder.y),
    firstRow: armpitRow,
    lastRow: cornerRow,
  });
  const outer = createCurve((along) => {
    const y = mix(shoulder.y, cornerRow, along);
    const armholeX = interpolateStops(
      [
        [shoulder.y, shoulder.x],
        [armpitRow, seam[0]],
      ],
      y,
    );
    return { x: y < armpitRow ? armholeX : sampleProfile(seam, y - armpitRow), y };
  });
  const inner = createCurve((along) => {
    const y = mix(top[0].y, hemRow, along);
    return { x: isOpen ? interpolateStops(OPEN_FRONT_STOPS, y - top[0].y) : 0, y };
  });
  const bottom = createHem(getLastPoint(outer), sag, getLastPoint(inner).x);
  const target = createPatch(inner, outer, { top, bottom });
  return { target, armpit: { x: seam[0], y: armpitRow } };
}

/** Returns the band from `height` rows above `edge` to `overlap` rows below it. */
function createBand(edge: Curve, height: number, overlap: number): Patch {
  const top = edge.map(({ x, y }) => ({ x, y: y - height }));
  const bottom = edge.map(({ x, y }) => ({ x, y: y + overlap }));
  return createPatch([top[0], bottom[0]], [getLastPoint(top), getLastPoint(bottom)], {
    top,
    bottom,
  });
}

function fitCollar(torso: Panel, flatHeight: number, height: number): Panel {
  const { half, patch } = torso.source;
  const flatOverlap = (COLLAR_OVERLAP * flatHeight) / height;
  const source: PatternPiece = { half, patch: createBand(patch.top, flatHeight, flatOverlap) };
  const target = createBand(torso.target.top, height, COLLAR_OVERLAP);
  return { ...torso, source, target, getSolidity: () => 0 };
}

export interface UpperOptions {
  hemRow: number;
  /** The front is unfastened and shows the layer below. */
  isOpen: boolean;
  /** The garment's type has sleeves to the wrist. */
  hasLongSleeves: boolean;
}

export function fitUpperGarment(
  form: DressForm,
  pattern: UpperPattern,
  options: UpperOptions,
): FittedGarment {
  const { landmarks } = form.mannequin;
  const { hemRow, isOpen } = options;
  const { target, armpit } = createTorsoTarget(form, pattern, hemRow, isOpen);
  const length = hemRow - landmarks.neck;

  const hasSleeves = pattern.sleeves.length > 0;
  const armholeEnd = (armpit.y + 25 - landmarks.neck) / length;
  const getSolidity = (across: number, along: number): number => {
    if (isOpen && along > 0.05 && hasSleeves) return getHemSolidity(along);
    const isOpening = along < armholeEnd && (!hasSleeves || across < pattern.neckWidth + 0.1);
    return isOpening ? 0 : getHemSolidity(along);
  };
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
    sleevePanels: fitSleeves(form, pattern, { shoulder, armpit, isLong: options.hasLongSleeves }),
    neckline: {
      halfWidth: samplePatch(target, pattern.neckWidth, 0).x,
      isOpen,
      topRow: target.top[0].y - collarHeight,
    },
    lastContactRow: landmarks.hip,
  };
}
