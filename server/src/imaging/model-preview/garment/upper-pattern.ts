import { computeMean, findBest, type Point, type Profile } from '../geometry.js';
import { computeLength, createPatch, getLastPoint, smoothCurve, traceRows } from '../patch.js';
import { findHemCorner, traceHem } from './hem.js';
import { findNotches, traceSideSeam, type Notch, type UpperHints } from './notch.js';
import { traceShoulderLines, type ShoulderLine } from './shoulder-line.js';
import type { HalfSilhouette, PatternPiece } from './silhouette.js';
import { findSleeve } from './sleeve.js';
import { findHemRow, findOpenShoulder, findShoulder, measureCoreEdge } from './torso-outline.js';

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

/** The landmarks of one half. */
interface HalfOutline {
  half: HalfSilhouette;
  shoulder: Point;
  armpit: Point;
  sideSeam: Profile;
  /** The fraction of the torso's width that is used below the armpit. */
  usableWidth: number;
}

/** Relative to the chest's half width. */
const ARMHOLE_DEPTH = 0.85;
/** Beside a long sleeve, the cutout often keeps a sliver of the floor along the side seam. */
const USABLE_WIDTH_BESIDE_SLEEVE = 0.92;
/** The shorter sleeve is reliable above this ratio to the longer. */
const MIN_SLEEVE_AGREEMENT = 0.7;
const SEAM_SMOOTHING_RADIUS = 7;

function createTorso(outline: HalfOutline, line: ShoulderLine, hemRow: number): PatternPiece {
  const { half, armpit, sideSeam, usableWidth } = outline;
  const shoulder = getLastPoint(line.curve);
  const edge = sideSeam.map((x, row) =>
    row < armpit.y ? Math.max(x, shoulder.x) : usableWidth * x,
  );
  const corner = findHemCorner(edge, shoulder.y, hemRow);
  const outer = smoothCurve(traceRows(edge, shoulder.y, corner.y), SEAM_SMOOTHING_RADIUS);
  const inner = [line.curve[0], { x: 0, y: hemRow }];
  const ends = { top: line.curve, bottom: traceHem(half, hemRow, corner) };
  return { half, patch: createPatch(inner, outer, ends) };
}

function assemblePattern(
  outlines: HalfOutline[],
  sleeves: PatternPiece[],
  hemRow: number,
): UpperPattern {
  const lines = traceShoulderLines(outlines, sleeves.length > 0);
  return {
    torsos: outlines.map((outline, index) => createTorso(outline, lines[index], hemRow)),
    sleeves,
    chestHalfWidth: computeMean(outlines.map(({ armpit }) => armpit.x)),
    length: hemRow - lines[0].curve[0].y,
    neckWidth: computeMean(lines.map(({ neckWidth }) => neckWidth)),
    collarHeight: Math.max(...lines.map(({ collarHeight }) => collarHeight)),
  };
}

function outlineSleevelessHalf(half: HalfSilhouette, hemRow: number): HalfOutline {
  const shoulder = findOpenShoulder(half, hemRow);
  const armpit = { x: shoulder.x, y: shoulder.y + ARMHOLE_DEPTH * shoulder.x };
  return { half, shoulder, armpit, sideSeam: measureCoreEdge(half), usableWidth: 1 };
}

function outlineSleevedHalf(half: HalfSilhouette, notch: Notch): HalfOutline {
  const shoulder = findShoulder(half, notch.halfWidth);
  const armpitRow = shoulder.y + ARMHOLE_DEPTH * notch.halfWidth;
  return {
    half,
    shoulder,
    armpit: { x: notch.halfWidth, y: Math.min(notch.row, armpitRow) },
    sideSeam: traceSideSeam(half, notch),
    usableWidth: notch.row > armpitRow + notch.halfWidth / 4 ? USABLE_WIDTH_BESIDE_SLEEVE : 1,
  };
}

/** A sleeve that is folded away or lost in the cutout is replaced by the other one. */
function findSleeves(outlines: HalfOutline[]): PatternPiece[] {
  const candidates = outlines.map(({ half, sideSeam, ...armhole }) =>
    findSleeve(half, sideSeam, armhole),
  );
  const found = candidates.filter((sleeve) => sleeve !== null);
  if (found.length === 0) return [];
  const measureLength = ({ patch }: PatternPiece): number => computeLength(patch.outer);
  const longest = findBest(found, measureLength);
  const minLength = MIN_SLEEVE_AGREEMENT * measureLength(longest);
  return candidates.map((sleeve) =>
    sleeve && measureLength(sleeve) >= minLength ? sleeve : longest,
  );
}

export function createUpperPattern(halves: HalfSilhouette[], hints: UpperHints): UpperPattern {
  const hemRow = findHemRow(halves);
  const notches = findNotches(halves, hemRow, hints) ?? [];
  const outlines = notches.map((notch, index) => outlineSleevedHalf(halves[index], notch));
  const sleeves = findSleeves(outlines);
  if (sleeves.length > 0) return assemblePattern(outlines, sleeves, hemRow);
  return assemblePattern(
    halves.map((half) => outlineSleevelessHalf(half, hemRow)),
    [],
    hemRow,
  );
}

/** Returns the length of the longer sleeve, or 0 for a sleeveless garment. */
export function measureSleeveLength({ sleeves }: UpperPattern): number {
  return Math.max(0, ...sleeves.map(({ patch }) => computeLength(patch.outer)));
}
