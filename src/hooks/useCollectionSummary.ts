import { useServices } from '../contexts/ServicesContext';
import type { OutfitView } from '../db/outfitRepository';
import { countPackedItems, formatDateRange, listDistinctItems } from '../domain/collections';
import type { Collection } from '../domain/entities';
import { formatCount } from '../domain/text';
import { useToday } from './useToday';

/** Formats `12–19 Mar · 7 outfits · 9 of 14 packed` or `12 outfits from 15 items`. */
export function useCollectionSummary(collection: Collection, outfits: OutfitView[]): string {
  const { languageTag } = useServices().locale;
  const dateRange = formatDateRange(collection, useToday(), languageTag);
  const items = listDistinctItems(outfits);
  const outfitCount = outfits.length > 0 ? formatCount(outfits.length, 'outfit') : 'No outfits yet';
  const hasItems = items.length > 0;

  return [
    dateRange,
    collection.type === 'capsule' && hasItems
      ? `${outfitCount} from ${formatCount(items.length, 'item')}`
      : outfitCount,
    collection.type === 'trip' &&
      hasItems &&
      `${countPackedItems(collection, items)} of ${items.length} packed`,
  ]
    .filter(Boolean)
    .join(' · ');
}
