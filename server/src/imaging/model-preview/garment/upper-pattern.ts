import {
  computeMean,
  findBest,
  listRange,
  sampleProfile,
  type Point,
  type Profile,
} from '../geometry.js';
import {
  computeLength,
  createPatch,
  getLastPoint,
  smoothCurve,
  traceRows,
  type Patch,
} from '../patch.js';
import { findHemCorner, traceHem } from './hem.js';
import { traceShoulderLines, type ShoulderLine } from './shoulder-line.js';
import type { HalfSilhouette } from './silhouette.js';
import { findSleeve } from './sleeve.js';
import {
  findHemRow,
  findNotch,
  findTaper,
  measureCoreEdge,
  measureOverallHalfWidth,
  traceSideSeam,
  type Notch,
} from './torso-outline.js';

/** A region of a garment's photo. */
export interface PatternPiece {
  half: HalfSilhouette;
  patch: Patch;
}

/** The pieces of a top, a dress or a coat; each list holds the left and the right one. */
export interface UpperPattern {
  torsos: PatternPiece[];
  /** Empty for a sleeveless garment. */
  sleeves: PatternPiece[];
  chestHalfWidth: number;
  /** From the neck to the hem. */
  length: number;
  /** Where the neck opening ends, as a fraction of the shoulder line. */
  neckWidth: number;
  collarHeight: number;
}

/** What the garment's category and type say about its shape. */
export interface UpperHints {
  sleeves: 'long' | 'short' | 'none' | 'unknown';
  isDress: boolean;
}

/** The torso's share of the overall width when the sleeves lie against it without a gap. */
const TORSO_SHARE = 0.74;
const SHORT_SLEEVE_TORSO_SHARE = 0.85;
/** A fraction of the garment's length. */
const SHORT_SLEEVE_END = 0.3;
/** Length over width; a squarer top without a notch has sleeves that lie against it. */
const MIN_SLEEVELESS_ASPECT = 1.2;
/** Relative to the chest's half width. */
const ARMHOLE_DEPTH = 0.85;
/** The smaller of the two halves' measurements is reliable above this ratio to the larger. */
const MIN_NOTCH_AGREEMENT = 0.8;
const MIN_SLEEVE_AGREEMENT = 0.7;
const SEAM_SMOOTHING_RADIUS = 7;

/** Gives both halves the wider of their notches when the other is missing or much narrower. */
function pairNotches(notches: (Notch | null)[]): Notch[] | null {
  const found = notches.filter((notch) => notch !== null);
  if (found.length === 0) return null;
  const widest = findBest(found, ({ halfWidth }) => halfWidth);
  return notches.map((notch) =>
    notch && notch.halfWidth >= MIN_NOTCH_AGREEMENT * widest.halfWidth ? notch : widest,
  );
}

/** Infers the sleeves of a garment whose outline does not show them. */
function inferNotch(halves: HalfSilhouette[], hemRow: number, hints: UpperHints): Notch | null {
  const overallHalfWidth = measureOverallHalfWidth(halves, hemRow);
  const isSlender = hints.isDress || hemRow / (2 * overallHalfWidth) >= MIN_SLEEVELESS_ASPECT;
  if (hints.sleeves === 'unknown' && isSlender) return null;
  if (hints.sleeves !== 'short')
    return { row: hemRow, halfWidth: Math.round(TORSO_SHARE * overallHalfWidth) };
  const row = Math.round(SHORT_SLEEVE_END * hemRow);
  const halfWidth = Math.round(
    SHORT_SLEEVE_TORSO_SHARE * computeMean(halves.map(({ outerEdge }) => outerEdge[row])),
  );
  return { row, halfWidth };
}

/** Returns a notch for each half, or null for a sleeveless garment. */
function locateNotches(
  halves: HalfSilhouette[],
  hemRow: number,
  hints: UpperHints,
): Notch[] | null {
  if (hints.sleeves === 'none') return null;
  const notches = pairNotches(halves.map((half) => findNotch(half, hemRow, hints.isDress)));
  if (notches !== null) return notches;
  const tapers = halves.map((half) => findTaper(half, hemRow));
  if (hints.sleeves !== 'long' && !tapers.includes(null)) return pairNotches(tapers);
  return pairNotches(halves.map(() => inferNotch(halves, hemRow, hints)));
}

function createTorso(
  half: HalfSilhouette,
  line: ShoulderLine,
  sideSeam: Profile,
  hemRow: number,
): PatternPiece {
  const shoulder = getLastPoint(line.curve);
  const corner = findHemCorner(sideSeam, shoulder.y, hemRow);
  const edge = sideSeam.map((x, row) =>
    row < shoulder.y + shoulder.x * ARMHOLE_DEPTH ? Math.max(x, shoulder.x) : x,
  );
  const outer = smoothCurve(traceRows(edge, shoulder.y, corner.y), SEAM_SMOOTHING_RADIUS);
  const inner = [line.curve[0], { x: 0, y: hemRow }];
  const ends = { top: line.curve, bottom: traceHem(half, hemRow, corner) };
  return { half, patch: createPatch(inner, outer, ends) };
}

function assemblePattern(
  halves: HalfSilhouette[],
  outline: { shoulders: Point[]; sideSeams: Profile[]; hemRow: number },
  sleeves: PatternPiece[],
): UpperPattern {
  const { shoulders, sideSeams, hemRow } = outline;
  const lines = traceShoulderLines(halves, shoulders, sleeves.length > 0);
  return {
    torsos: halves.map((half, index) => createTorso(half, lines[index], sideSeams[index], hemRow)),
    sleeves,
    chestHalfWidth: computeMean(shoulders.map(({ x }) => x)),
    length: hemRow - lines[0].curve[0].y,
    neckWidth: computeMean(lines.map(({ neckWidth }) => neckWidth)),
    collarHeight: Math.max(...lines.map(({ collarHeight }) => collarHeight)),
  };
}

function createSleevelessPattern(halves: HalfSilhouette[], hemRow: number): UpperPattern {
  const sideSeams = halves.map(measureCoreEdge);
  const shoulders = halves.map((half, index) => {
    const topRow = Math.min(...half.topEdge.slice(0.15 * Math.max(...half.outerEdge)));
    const isBelowArmhole = (row: number): boolean =>
      row - topRow >= Math.max(0.18 * hemRow, 1.15 * half.outerEdge[row]);
    const armpitRow = listRange(topRow, hemRow).find(isBelowArmhole) ?? hemRow;
    const x = Math.max(...half.outerEdge.slice(0, armpitRow), sideSeams[index][armpitRow] ?? 0);
    return { x: x - 1, y: topRow + 0.25 * x };
  });
  return assemblePattern(halves, { shoulders, sideSeams, hemRow }, []);
}

/** A sleeve that is folded away or lost in the cutout is replaced by the other one. */
function pairSleeves(candidates: (PatternPiece | null)[]): PatternPiece[] {
  const found = candidates.filter((sleeve) => sleeve !== null);
  if (found.length === 0) return [];
  const measure = ({ patch }: PatternPiece): number => computeLength(patch.outer);
  const longest = findBest(found, measure);
  return candidates.map((sleeve) =>
    sleeve && measure(sleeve) >= MIN_SLEEVE_AGREEMENT * measure(longest) ? sleeve : longest,
  );
}

export function createUpperPattern(halves: HalfSilhouette[], hints: UpperHints): UpperPattern {
  const hemRow = findHemRow(halves);
  const notches = locateNotches(halves, hemRow, hints);
  if (notches === null) return createSleevelessPattern(halves, hemRow);

  const sideSeams = halves.map((half, index) => traceSideSeam(half, notches[index]));
  const shoulders = halves.map((half, index) => {
    const columns = listRange(0.7 * notches[index].halfWidth, notches[index].halfWidth);
    const startRow = sampleProfile(half.topEdge, columns[0]);
    const x =
      columns.findLast(
        (column) => half.topEdge[column] <= startRow + 1.2 * (column - columns[0]) + 2,
      ) ?? columns[0];
    return { x, y: sampleProfile(half.topEdge, x) };
  });
  const candidates = halves.map((half, index) => {
    const { row, halfWidth } = notches[index];
    const shoulder = shoulders[index];
    const armpit = { x: halfWidth, y: Math.min(row, shoulder.y + ARMHOLE_DEPTH * halfWidth) };
    const patch = findSleeve(half, sideSeams[index], { shoulder, armpit });
    return patch && { half, patch };
  });
  const sleeves = pairSleeves(candidates);
  if (sleeves.length === 0) return createSleevelessPattern(halves, hemRow);
  const pattern = assemblePattern(halves, { shoulders, sideSeams, hemRow }, sleeves);
  return { ...pattern, chestHalfWidth: computeMean(notches.map(({ halfWidth }) => halfWidth)) };
}

/** Returns the length of the longer sleeve, or 0 for a sleeveless garment. */
export function measureSleeveLength({ sleeves }: UpperPattern): number {
  return Math.max(0, ...sleeves.map(({ patch }) => computeLength(patch.outer)));
}
