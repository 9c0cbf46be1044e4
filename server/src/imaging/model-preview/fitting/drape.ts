import { interpolate } from '../../planes/plane.js';
import type { Landmarks } from '../figures.js';
import type { PatternPiece } from '../garment/silhouette.js';
import {
  computeMean,
  computeUpperHull,
  listRange,
  smoothProfile,
  type Point,
  type Profile,
} from '../geometry.js';
import { createCurve, measurePatchWidth, type Curve } from '../patch.js';
import type { DressForm } from './panel.js';

/** How far fabric bridges the body's hollows, from 0 (skintight) to 1 (straight across). */
const STIFFNESS = 0.5;
const SMOOTHING_RADIUS = 9;
/** Worn, a flare falls into folds, so it is narrower than when it lies flat. */
const FLARE_EXPONENT = 0.6;
/** A straight cut is slightly narrower than the chest once it hangs. */
const CUT_SCALE = 0.94;
const MAX_FLARE_OVER_HIP = 1.5;
/** Columns per row by which fabric below the hip may follow the legs inwards. */
const MAX_HANGING_TAPER = 0.05;
/** A fraction of the way from the waist to the hip. */
const WAISTBAND_POSITION = 0.2;

export function getWaistbandRow({ waist, hip }: Landmarks): number {
  return Math.round(interpolate(waist, hip, WAISTBAND_POSITION));
}

export function measureFlatWidth(pieces: PatternPiece[], along: number): number {
  return computeMean(pieces.map(({ patch }) => measurePatchWidth(patch, along)));
}

/** Returns `edge` as fabric covers it from `firstRow` to `lastRow`; other rows are unchanged. */
export function drapeOuterEdge(edge: Profile, firstRow: number, lastRow: number): Profile {
  const rows = edge.slice(firstRow, lastRow + 2);
  const hull = computeUpperHull(rows);
  const draped = rows.map((value, index) => interpolate(value, hull[index], STIFFNESS));
  return edge.toSpliced(firstRow, rows.length, ...smoothProfile(draped, SMOOTHING_RADIUS));
}

/** The same for the edge of a limb that faces the figure's axis. */
export function drapeInnerEdge(edge: Profile, firstRow: number, lastRow: number): Profile {
  const negate = (profile: Profile): Profile => profile.map((value) => -value);
  return negate(drapeOuterEdge(negate(edge), firstRow, lastRow));
}

export interface DrapeOptions {
  /** The left and the right half of the flat garment. */
  pieces: PatternPiece[];
  /** The flat half width that corresponds to the figure's half width at `firstRow`. */
  referenceWidth: number;
  /** The `along` parameter of `pieces` at `firstRow`. */
  firstAlong: number;
  firstRow: number;
  lastRow: number;
}

/** Returns by row the side seam of a torso or skirt: the body or the cut, whichever is wider. */
export function drapeSideSeam(form: DressForm, options: DrapeOptions): Profile {
  const { pieces, referenceWidth, firstAlong, firstRow, lastRow } = options;
  const { trunk, landmarks } = form.mannequin;
  const body = drapeOuterEdge(form.halfWidths, firstRow, lastRow);
  const maxHalfWidth = MAX_FLARE_OVER_HIP * trunk.outer[landmarks.crotch];
  let hangingHalfWidth = 0;
  const seam = listRange(firstRow, Math.floor(lastRow) + 2).map((row) => {
    const progress = Math.min(1, (row - firstRow) / (lastRow - firstRow));
    const flare = measureFlatWidth(pieces, interpolate(firstAlong, 1, progress)) / referenceWidth;
    const cutHalfWidth = CUT_SCALE * body[firstRow] * Math.min(flare, flare ** FLARE_EXPONENT);
    hangingHalfWidth = Math.max(
      body[row],
      row > landmarks.hip ? hangingHalfWidth - MAX_HANGING_TAPER : 0,
    );
    return Math.max(hangingHalfWidth, Math.min(cutHalfWidth, maxHalfWidth)) + form.ease;
  });
  return body.toSpliced(firstRow, seam.length, ...smoothProfile(seam, SMOOTHING_RADIUS));
}

/** Returns a hem from `innerX` to `corner` that curves around the body, `sag` rows lower in front. */
export function createHem(corner: Point, sag: number, innerX = 0): Curve {
  return createCurve((parameter) => ({
    x: interpolate(innerX, corner.x, parameter),
    y: corner.y + sag * (1 - parameter ** 2),
  }));
}
