import { CATEGORIES } from '../generated/vocabulary';
import { getMonthStart } from './calendar';
import { formatCalendarDate, getYearOption, parseCalendarDate } from './dates';
import type { Category, City, Collection } from './entities';

interface CategorizedItem {
  id: string;
  category: Category;
}

export type Trip = Collection & { destination: City; startDate: string };

export function isTripWithDestination(collection: Collection): collection is Trip {
  return (
    collection.type === 'trip' && collection.destination !== null && collection.startDate !== null
  );
}

/** A trip without an end date lasts one day. */
export function isTripBetween(
  { startDate, endDate }: Trip,
  firstDate: string,
  lastDate: string,
): boolean {
  return startDate <= lastDate && (endDate ?? startDate) >= firstDate;
}

/** Each item once, however many of the outfits contain it. */
export function listDistinctItems<Item extends CategorizedItem>(
  outfits: { items: Item[] }[],
): Item[] {
  return [
    ...new Map(outfits.flatMap((outfit) => outfit.items).map((item) => [item.id, item])).values(),
  ];
}

/** Omits empty categories. */
export function groupByCategory<Item extends CategorizedItem>(
  items: Item[],
): { category: Category; items: Item[] }[] {
  return CATEGORIES.map((category) => ({
    category,
    items: items.filter((item) => item.category === category),
  })).filter((group) => group.items.length > 0);
}

export function countPackedItems({ packedItemIds }: Collection, items: CategorizedItem[]): number {
  return items.filter((item) => packedItemIds.includes(item.id)).length;
}

/** Counts each top with each bottom, and each dress, once per pair of shoes. */
export function countCombinations(items: CategorizedItem[]): number {
  const countItems = (category: Category): number =>
    items.filter((item) => item.category === category).length;
  return (
    (countItems('top') * countItems('bottom') + countItems('dress')) *
    Math.max(1, countItems('shoes'))
  );
}

/** Formats `12–19 Mar` or `28 Mar – 2 Apr`, with the year when a date is not in the year of `today`. */
export function formatDateRange(
  { startDate, endDate }: Pick<Collection, 'startDate' | 'endDate'>,
  today: string,
  languageTag: string,
): string | null {
  function formatDate(date: string): string {
    return formatCalendarDate(
      date,
      { day: 'numeric', month: 'short', ...getYearOption(date, today) },
      languageTag,
    );
  }

  if (!startDate) return endDate && `Until ${formatDate(endDate)}`;
  if (!endDate) return `From ${formatDate(startDate)}`;
  if (startDate === endDate) return formatDate(startDate);
  if (getMonthStart(startDate) !== getMonthStart(endDate))
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  // The day is the first number in both `19 Mar 2028` and `Mar 19, 2028`.
  const firstDay = parseCalendarDate(startDate).getDate();
  return formatDate(endDate).replace(/\d+/, (lastDay) => `${firstDay}–${lastDay}`);
}

/** Keeps the order in which the outfits were added, and omits deleted ones. */
export function listMemberOutfits<Outfit extends { id: string }>(
  { outfitIds }: Collection,
  outfits: Outfit[],
): Outfit[] {
  return outfitIds.flatMap((outfitId) => outfits.find(({ id }) => id === outfitId) ?? []);
}
