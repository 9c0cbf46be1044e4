import type { ColorName } from '../../wardrobe/vocabulary.js';
import type { Garment } from '../garment.js';
import { listPairs } from '../math.js';

const NEUTRAL_COLORS: readonly ColorName[] = [
  'black',
  'grey',
  'white',
  'cream',
  'beige',
  'brown',
  'navy',
  'olive',
];

/** Analogous and complementary pairs that are commonly worn together. */
const HARMONIOUS_PAIRS: readonly (readonly ColorName[])[] = [
  ['blue', 'yellow'],
  ['blue', 'orange'],
  ['blue', 'pink'],
  ['blue', 'burgundy'],
  ['burgundy', 'pink'],
  ['green', 'pink'],
  ['purple', 'pink'],
];

export type ColorScheme = 'neutral' | 'singleAccent' | 'harmoniousPair' | 'clash';

const SCHEME_SCORES: Record<ColorScheme, number> = {
  neutral: 0.8,
  singleAccent: 1,
  harmoniousPair: 0.6,
  clash: -1,
};
const EXTRA_PATTERN_PENALTY = 1;
const UNIFORM_COLOR_PENALTY = 0.4;
const DOUBLE_DENIM_PENALTY = 0.6;

function isDenim(garment: Garment): boolean {
  return garment.type === 'jeans' || garment.text.includes('denim');
}

/** Blue denim counts as a neutral. */
export function isAccent(garment: Garment): boolean {
  if (garment.color === null || NEUTRAL_COLORS.includes(garment.color)) return false;
  return !(garment.color === 'blue' && isDenim(garment));
}

export function listColors(garments: readonly Garment[]): ColorName[] {
  return [...new Set(garments.flatMap(({ color }) => color ?? []))];
}

export function getColorScheme(garments: readonly Garment[]): ColorScheme {
  const accents = listColors(garments.filter(isAccent));
  if (accents.length === 0) return 'neutral';
  if (accents.length === 1) return 'singleAccent';
  const isHarmonious = HARMONIOUS_PAIRS.some((pair) =>
    accents.every((color) => pair.includes(color)),
  );
  return isHarmonious ? 'harmoniousPair' : 'clash';
}

/** A top and a bottom of one color look like a uniform, unless both are black. */
function isUniformPair([first, second]: [Garment, Garment]): boolean {
  const slots = [first.slot, second.slot];
  const isSameColor = first.color !== null && first.color === second.color;
  return (
    isSameColor && first.color !== 'black' && slots.includes('top') && slots.includes('bottom')
  );
}

export function scoreColorHarmony(garments: readonly Garment[]): number {
  const patternCount = garments.filter(({ isPatterned }) => isPatterned).length;
  return (
    SCHEME_SCORES[getColorScheme(garments)] -
    EXTRA_PATTERN_PENALTY * Math.max(0, patternCount - 1) -
    (listPairs(garments).some(isUniformPair) ? UNIFORM_COLOR_PENALTY : 0) -
    (garments.filter(isDenim).length > 1 ? DOUBLE_DENIM_PENALTY : 0)
  );
}
