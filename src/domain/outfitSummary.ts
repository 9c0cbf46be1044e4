import { OCCASION_LABELS } from '../data/wardrobeLabels';
import type { Outfit } from './entities';
import { formatTemperatureRange, type TemperatureUnit } from './temperature';

/** Formats `Work · 10–18°C`. */
export function formatOutfitContext(
  { occasion, tempMinC, tempMaxC }: Pick<Outfit, 'occasion' | 'tempMinC' | 'tempMaxC'>,
  unit: TemperatureUnit,
): string {
  const range = formatTemperatureRange(tempMinC, tempMaxC, unit);
  return range ? `${OCCASION_LABELS[occasion]} · ${range}` : OCCASION_LABELS[occasion];
}

export function formatMissingPieces(missingPieceCount: number): string {
  return missingPieceCount === 1 ? 'Missing piece' : `${missingPieceCount} missing pieces`;
}
