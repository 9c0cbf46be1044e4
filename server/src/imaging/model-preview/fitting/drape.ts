import {
  computeMean,
  computeUpperHull,
  mix,
  smoothProfile,
  type Point,
  type Profile,
} from '../geometry.js';
import { createCurve, measurePatchWidth, type Curve, type Patch } from '../patch.js';
import type { DressForm } from './panel.js';

/** How far fabric bridges the body's hollows, from 0 (skintight) to 1 (straight across). */
const STIFFNESS = 0.5;
/** Worn, a flare falls into folds, so it is narrower than when it lies flat. */
const FLARE_EXPONENT = 0.6;
/** A straight cut is slightly narrower than the chest once it hangs. */
const CUT_SCALE = 0.94;
const MAX_FLARE_OVER_HIP = 1.5;

/** Returns `edge` from `firstRow` to `lastRow` as fabric covers it, indexed from `firstRow`. */
export function bridgeHollows(edge: Profile, firstRow: number, lastRow: number): Profile {
  const rows = edge.slice(Math.round(firstRow), Math.round(lastRow) + 1);
  const hull = computeUpperHull(rows);
  return smoothProfile(
    rows.map((value, index) => mix(value, hull[index], STIFFNESS)),
    8,
  );
}

export interface DrapeOptions {
  /** The left and the right half of the flat garment. */
  sources: Patch[];
  /** The flat half width that corresponds to the figure's half width at `firstRow`. */
  referenceWidth: number;
  /** The `along` parameter of `sources` at `firstRow`. */
  firstAlong: number;
  firstRow: number;
  lastRow: number;
}

/** Returns the side seam of a torso or skirt, indexed from `firstRow`: the body or the cut, whichever is wider. */
export function drapeSideSeam(form: DressForm, options: DrapeOptions): Profile {
  const { sources, referenceWidth, firstAlong, firstRow, lastRow } = options;
  const { trunk, landmarks } = form.mannequin;
  const body = bridgeHollows(form.halfWidths, firstRow, lastRow);
  const maxHalfWidth = MAX_FLARE_OVER_HIP * trunk.outer[landmarks.crotch];
  let hangingHalfWidth = 0;
  const seam = body.map((bodyHalfWidth, index) => {
    const along = mix(firstAlong, 1, index / Math.max(1, body.length - 1));
    const flatWidth = computeMean(sources.map((source) => measurePatchWidth(source, along)));
    const flare = flatWidth / referenceWidth;
    const cutHalfWidth = CUT_SCALE * body[0] * Math.min(flare, flare ** FLARE_EXPONENT);
    // Below the hip, fabric falls almost straight instead of following the legs inwards.
    hangingHalfWidth = Math.max(
      bodyHalfWidth,
      firstRow + index > landmarks.hip ? hangingHalfWidth - 0.05 : 0,
    );
    return Math.max(hangingHalfWidth, Math.min(cutHalfWidth, maxHalfWidth)) + form.ease;
  });
  return smoothProfile(seam, 10);
}

/** Returns a hem from the axis to `corner` that curves around the body, `sag` rows lower in front. */
export function createHem(corner: Point, sag: number, innerX = 0): Curve {
  return createCurve((parameter) => ({
    x: mix(innerX, corner.x, parameter),
    y: corner.y + sag * (1 - parameter ** 2),
  }));
}
