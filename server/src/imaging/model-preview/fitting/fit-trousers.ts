import { clamp } from '../../planes/plane.js';
import type { TrouserPattern } from '../garment/lower-pattern.js';
import type { PatternPiece } from '../garment/silhouette.js';
import { computeProgress, interpolateStops, type Stops } from '../geometry.js';
import {
  createArc,
  createCurve,
  createPatch,
  getLastPoint,
  sampleCurve,
  smoothCurve,
  traceRows,
  type Curve,
  type Patch,
} from '../patch.js';
import { drapeInnerEdge, drapeOuterEdge, getWaistbandRow, measureFlatWidth } from './drape.js';
import type { DressForm, FittedGarment } from './panel.js';

const HEM_SAG = 6;
/** Pixels that a wide cut may add to each side of the leg from the knee down. */
const MAX_EXTRA_EASE = 26;
/** A worn trouser leg is round, so it looks narrower beside the hip than a flat one. */
const LEG_NARROWING = 0.86;
/** Half of the gap that keeps wide shorts from looking like a skirt. */
const MIN_LEG_GAP = 3;
/** Rows above and below the crotch over which the legs separate. */
const CROTCH_TRANSITION = 30;
/** Limits the stretch below the crotch of very short shorts. */
const MAX_CROTCH_SHIFT = 0.08;

/** Changes the parameter of a flat leg so that its crotch is at `crotchAlong`, as on the figure. */
function alignCrotch(
  { half, patch }: PatternPiece,
  crotchRow: number,
  crotchAlong: number,
): PatternPiece {
  const flatCrotchAlong = computeProgress(patch.inner[0].y, getLastPoint(patch.inner).y, crotchRow);
  const stops: Stops = [
    [0, 0],
    [crotchAlong, Math.min(flatCrotchAlong, crotchAlong + MAX_CROTCH_SHIFT)],
    [1, 1],
  ];
  const align = (curve: Curve): Curve =>
    createCurve((along) => sampleCurve(curve, interpolateStops(stops, along)));
  return { half, patch: createPatch(align(patch.inner), align(patch.outer)) };
}

function createLegTarget(
  form: DressForm,
  hemRow: number,
  getCutWidth: (along: number) => number,
): Patch {
  const { landmarks, trunk } = form.mannequin;
  const { hip, crotch, knee } = landmarks;
  const firstRow = getWaistbandRow(landmarks);
  const outerEdge = drapeOuterEdge(trunk.outer, firstRow, hemRow);
  const innerEdge = drapeInnerEdge(trunk.inner, crotch - CROTCH_TRANSITION, hemRow);
  const getEase = (row: number): number => {
    const slack =
      (getCutWidth(computeProgress(firstRow, hemRow, row)) - outerEdge[row] + innerEdge[row]) / 2;
    return form.ease + clamp(slack, 0, MAX_EXTRA_EASE * computeProgress(hip, knee, row));
  };
  const sideSeam = outerEdge.map((x, row) => x + getEase(row));
  const inseam = innerEdge.map((x, row) => {
    const separation = computeProgress(crotch, crotch + CROTCH_TRANSITION, row);
    return separation * Math.max(Math.min(x / 2, MIN_LEG_GAP), x - getEase(row));
  });
  const [inner, outer] = [inseam, sideSeam].map((seam) =>
    smoothCurve(traceRows(seam, firstRow, hemRow), 1),
  );
  return createPatch(inner, outer, {
    bottom: createArc(getLastPoint(inner), getLastPoint(outer), HEM_SAG),
  });
}

export function fitTrousers(
  form: DressForm,
  pattern: TrouserPattern,
  hemRow: number,
): FittedGarment {
  const { landmarks, trunk } = form.mannequin;
  const crotchAlong = computeProgress(getWaistbandRow(landmarks), hemRow, landmarks.crotch);
  const legs = pattern.pieces.map((piece) => alignCrotch(piece, pattern.crotchRow, crotchAlong));
  const scale =
    (LEG_NARROWING * trunk.outer[landmarks.crotch]) / measureFlatWidth(legs, crotchAlong);
  const target = createLegTarget(form, hemRow, (along) => scale * measureFlatWidth(legs, along));
  return {
    bodyPanels: legs.map((source) => ({
      source,
      side: source.half.side,
      target,
      tubeStartRow: landmarks.crotch - CROTCH_TRANSITION,
      getSolidity: () => 1,
    })),
    sleevePanels: [],
    neckline: null,
    lastContactRow: landmarks.knee,
  };
}
