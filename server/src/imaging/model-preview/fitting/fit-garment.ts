import type { GarmentType } from '../../../wardrobe/vocabulary.js';
import { createSkirtPattern, createTrouserPattern, hasLegGap } from '../garment/lower-pattern.js';
import type { UpperHints } from '../garment/notch.js';
import {
  cropRows,
  SILHOUETTE_HEIGHT,
  type HalfSilhouette,
  type Silhouette,
} from '../garment/silhouette.js';
import { measureCoreEdge } from '../garment/torso-outline.js';
import { createUpperPattern } from '../garment/upper-pattern.js';
import { findWaistband } from '../garment/waistband.js';
import { findBest, listRange } from '../geometry.js';
import type { PieceKind } from '../piece.js';
import { isPlausibleFit, isPlausibleSilhouette } from './fit-check.js';
import { fitSkirt } from './fit-skirt.js';
import { fitTrousers } from './fit-trousers.js';
import { fitUpperGarment } from './fit-upper.js';
import {
  findBottomHemRow,
  findCoatHemRow,
  findCuffRow,
  findDressHemRow,
  findTopHemRow,
} from './garment-length.js';
import type { DressForm, FittedGarment } from './panel.js';

/** Length over hip width of a bottom without a gap between legs. */
const TOUCHING_LEGS_ASPECT = { min: 1.9, max: 3.4 };
const MIN_UNFOLDED_TROUSERS_ASPECT = 1.3;
/** Where a jumpsuit's waist can be, as fractions of its length. */
const JUMPSUIT_WAIST_RANGE = { min: 0.28, max: 0.45 };

const SLEEVES_BY_GARMENT_TYPE: Partial<Record<GarmentType, UpperHints['sleeves']>> = {
  tShirt: 'short',
  polo: 'short',
  longSleeve: 'long',
  sweater: 'long',
  hoodie: 'long',
  tankTop: 'none',
  vest: 'none',
};

function fitUpper(form: DressForm, halves: HalfSilhouette[], kind: PieceKind): FittedGarment {
  const [isDress, isOuterwear] = [kind.category === 'dress', kind.category === 'outerwear'];
  const sleeves =
    (kind.garmentType && SLEEVES_BY_GARMENT_TYPE[kind.garmentType]) ??
    (isOuterwear ? 'long' : 'unknown');
  const pattern = createUpperPattern(halves, { sleeves, isDress });
  const findHemRow = isDress ? findDressHemRow : isOuterwear ? findCoatHemRow : findTopHemRow;
  return fitUpperGarment(form, pattern, {
    hemRow: findHemRow(form.mannequin.landmarks, pattern),
    isOpen: isOuterwear && form.isChestCovered,
    cuffRow: findCuffRow(form.mannequin.landmarks, pattern, sleeves === 'long'),
  });
}

/** Returns null for trousers that are folded lengthwise or into a bundle. */
function fitBottom(
  form: DressForm,
  halves: HalfSilhouette[],
  { garmentType }: PieceKind,
): FittedGarment | null {
  const waistband = findWaistband(halves);
  const { aspect } = waistband;
  const { landmarks } = form.mannequin;
  const hasGap = hasLegGap(halves, waistband);
  const isSkirt =
    garmentType === null ? !hasGap && aspect < TOUCHING_LEGS_ASPECT.min : garmentType === 'skirt';
  if (isSkirt)
    return fitSkirt(
      form,
      createSkirtPattern(halves, waistband),
      findBottomHemRow(landmarks, aspect, 'skirt'),
    );

  const isFullLength = garmentType !== null && garmentType !== 'shorts';
  const isFolded =
    aspect > TOUCHING_LEGS_ASPECT.max || (isFullLength && aspect < MIN_UNFOLDED_TROUSERS_ASPECT);
  if (!hasGap && isFolded) return null;
  const hemRow = findBottomHemRow(landmarks, aspect, isFullLength ? 'trousers' : 'shortsOrUnknown');
  return fitTrousers(form, createTrouserPattern(halves, waistband), hemRow);
}

/** A jumpsuit is fitted as trousers and a top that meet at its narrowest row. */
function fitJumpsuit(form: DressForm, halves: HalfSilhouette[]): FittedGarment {
  const { min, max } = JUMPSUIT_WAIST_RANGE;
  const widths = measureCoreEdge(halves[0]);
  const waistRow = findBest(
    listRange(min * SILHOUETTE_HEIGHT, max * SILHOUETTE_HEIGHT),
    (row) => -widths[row],
  );
  const lowerHalves = halves.map((half) => cropRows(half, waistRow, SILHOUETTE_HEIGHT));
  const upperHalves = halves.map((half) => cropRows(half, 0, waistRow));
  const { landmarks } = form.mannequin;
  const waistband = findWaistband(lowerHalves);
  const legHemRow = findBottomHemRow(landmarks, waistband.aspect, 'shortsOrUnknown');
  const legs = fitTrousers(form, createTrouserPattern(lowerHalves, waistband), legHemRow);
  const pattern = createUpperPattern(upperHalves, { sleeves: 'unknown', isDress: true });
  const bodice = fitUpperGarment(form, pattern, {
    hemRow: (landmarks.waist + landmarks.hip) / 2,
    cuffRow: findCuffRow(landmarks, pattern, false),
    isOpen: false,
  });
  return { ...bodice, bodyPanels: [...legs.bodyPanels, ...bodice.bodyPanels] };
}

function fitByKind(
  form: DressForm,
  halves: HalfSilhouette[],
  kind: PieceKind,
): FittedGarment | null {
  if (kind.category === 'bottom') return fitBottom(form, halves, kind);
  return kind.garmentType === 'jumpsuit' ? fitJumpsuit(form, halves) : fitUpper(form, halves, kind);
}

/** Maps a top, bottom, dress or coat onto the figure; null when it would not look worn. */
export function fitGarment(
  form: DressForm,
  silhouette: Silhouette,
  kind: PieceKind,
): FittedGarment | null {
  if (!isPlausibleSilhouette(silhouette)) return null;
  const garment = fitByKind(form, silhouette.halves, kind);
  return garment && isPlausibleFit(garment) ? garment : null;
}
