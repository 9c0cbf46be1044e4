import type { Landmarks } from '../figures.js';
import type { LowerPattern, TrouserPattern } from '../garment/lower-pattern.js';
import type { PatternPiece } from '../garment/upper-pattern.js';
import {
  clamp,
  computeMean,
  interpolateStops,
  mix,
  sampleProfile,
  type Stops,
} from '../geometry.js';
import {
  createArc,
  createCurve,
  createPatch,
  getLastPoint,
  measurePatchWidth,
  sampleCurve,
  smoothCurve,
  type Curve,
  type Patch,
} from '../patch.js';
import { bridgeHollows, createHem, drapeSideSeam } from './drape.js';
import { getHemSolidity, type DressForm, type FittedGarment } from './panel.js';

const WAISTBAND_SAG = 9;
const SKIRT_HEM_SAG = 14;
const LEG_HEM_SAG = 6;
const MAX_LEG_EASE = 26;
/** A worn trouser leg is round, so it looks narrower beside the hip than a flat one. */
const LEG_NARROWING = 0.86;
const MIN_LEG_GAP = 3;
/** Limits the stretch below the crotch of very short shorts. */
const MAX_CROTCH_SHIFT = 0.08;
/** Length over hip width; shorter trousers are cropped whatever the garment's type says. */
const MIN_FULL_LENGTH_RATIO = 1.5;

function getWaistbandRow({ waist, hip }: Landmarks): number {
  return Math.round(mix(waist, hip, 0.2));
}

function measureLengthRatio({ pieces, waistband }: LowerPattern): number {
  const hemRow = Math.max(...pieces.map(({ patch }) => getLastPoint(patch.inner).y));
  return (hemRow - waistband.center.y) / (2 * waistband.hipHalfWidth);
}

/** Hem rows by the flat garment's length over its hip width. */
function listHemStops({ crotch, knee, ankle }: Landmarks, fullLengthRatio: number): Stops {
  return [
    [0.55, crotch + 40],
    [0.9, mix(crotch, knee, 0.5)],
    [1.25, knee],
    [fullLengthRatio, ankle + 10],
  ];
}

export function fitSkirt(form: DressForm, pattern: LowerPattern): FittedGarment {
  const { landmarks } = form.mannequin;
  const firstRow = getWaistbandRow(landmarks);
  const lastRow = interpolateStops(listHemStops(landmarks, 2.1), measureLengthRatio(pattern));
  const seam = drapeSideSeam(form, {
    sources: pattern.pieces.map(({ patch }) => patch),
    referenceWidth: computeMean(pattern.waistband.corners.map(({ x }) => x)),
    firstAlong: 0,
    firstRow,
    lastRow,
  });
  const outer = createCurve((along) => ({
    x: sampleProfile(seam, along * (seam.length - 1)),
    y: mix(firstRow, lastRow, along),
  }));
  const top = createHem(outer[0], WAISTBAND_SAG);
  const bottom = createHem(getLastPoint(outer), SKIRT_HEM_SAG);
  const target = createPatch([top[0], bottom[0]], outer, { top, bottom });
  return {
    bodyPanels: pattern.pieces.map((source) => ({
      source,
      side: source.half.side,
      target,
      tubeStartRow: Infinity,
      getSolidity: (_, along) => getHemSolidity(along),
    })),
    sleevePanels: [],
    neckline: null,
    lastContactRow: landmarks.hip,
  };
}

/** Changes the parameter of a flat leg so that its crotch is at `crotchAlong`, as on the figure. */
function alignCrotch(
  { half, patch }: PatternPiece,
  crotchRow: number,
  crotchAlong: number,
): PatternPiece {
  const flatCrotchAlong =
    (crotchRow - patch.inner[0].y) / (getLastPoint(patch.inner).y - patch.inner[0].y);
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
  const firstRow = getWaistbandRow(landmarks);
  const outerEdge = bridgeHollows(trunk.outer, firstRow, hemRow);
  const negatedInnerEdge = bridgeHollows(
    trunk.inner.map((x) => -x),
    landmarks.crotch - 20,
    hemRow,
  );
  const getEdges = (along: number): { inner: number; outer: number; y: number } => {
    const y = mix(firstRow, hemRow, along);
    const outer = sampleProfile(outerEdge, y - firstRow);
    const inner = -sampleProfile(negatedInnerEdge, y - landmarks.crotch + 20);
    const freedom = clamp((y - landmarks.hip) / (landmarks.knee - landmarks.hip), 0, 1);
    const slack = (getCutWidth(along) - (outer - inner)) / 2;
    const ease = form.ease + clamp(slack, 0, freedom * MAX_LEG_EASE);
    const minInner = Math.min(inner / 2, MIN_LEG_GAP) * clamp((y - landmarks.crotch) / 30, 0, 1);
    return { inner: Math.max(minInner, inner - ease), outer: outer + ease, y };
  };
  const traceEdge = (edge: 'inner' | 'outer'): Curve =>
    smoothCurve(
      createCurve((along) => ({ x: getEdges(along)[edge], y: getEdges(along).y })),
      1,
    );
  const [inner, outer] = [traceEdge('inner'), traceEdge('outer')];
  const bottom = createArc(getLastPoint(inner), getLastPoint(outer), LEG_HEM_SAG);
  return createPatch(inner, outer, { bottom });
}

export function fitTrousers(
  form: DressForm,
  pattern: TrouserPattern,
  isFullLength: boolean,
): FittedGarment {
  const { landmarks, trunk } = form.mannequin;
  const firstRow = getWaistbandRow(landmarks);
  const stops = listHemStops(landmarks, isFullLength ? MIN_FULL_LENGTH_RATIO : 1.85);
  const hemRow = interpolateStops(stops, measureLengthRatio(pattern));
  const crotchAlong = (landmarks.crotch - firstRow) / (hemRow - firstRow);
  const sources = pattern.pieces.map((piece) => alignCrotch(piece, pattern.crotchRow, crotchAlong));
  const measureFlatWidth = (along: number): number =>
    computeMean(sources.map(({ patch }) => measurePatchWidth(patch, along)));
  const scale = (LEG_NARROWING * trunk.outer[landmarks.crotch]) / measureFlatWidth(crotchAlong);
  const target = createLegTarget(form, hemRow, (along) => scale * measureFlatWidth(along));
  return {
    bodyPanels: sources.map((source) => ({
      source,
      side: source.half.side,
      target,
      tubeStartRow: landmarks.crotch - 30,
      getSolidity: () => 1,
    })),
    sleevePanels: [],
    neckline: null,
    lastContactRow: landmarks.knee,
  };
}
