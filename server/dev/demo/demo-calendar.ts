import { buildMutation, deriveRowId, type SeedMutation } from '../seed-mutations.js';
import { DEMO_GARMENTS } from './demo-garments.js';
import { DEMO_OUTFITS, type DemoOutfit, type DemoOutfitKey } from './demo-outfits.js';
import { addDays, formatCalendarDate } from './relative-dates.js';

export const HISTORY_DAY_COUNT = 91;
/** Every fifth day of the history has no record. */
const UNRECORDED_DAY_INTERVAL = 5;
/** Approximate daytime highs in Amsterdam, January first. */
const MONTHLY_TEMPERATURES_C = [6, 7, 10, 14, 18, 20, 23, 22, 19, 15, 10, 7];
const TEMPERATURE_TOLERANCE_C = 4;
const WEEKEND_DAYS = [0, 6];

/** Tomorrow stays free, for trying out planning. Days 5 to 8 are the trip. */
const PLANNED_DAYS: [dayOffset: number, outfitKey: DemoOutfitKey][] = [
  [0, 'mondayOffice'],
  [2, 'winterOffice'],
  [3, 'bookshop'],
  [5, 'cityBreak'],
  [6, 'galleryOpening'],
  [12, 'operaNight'],
];

function isWearable(outfit: DemoOutfit, day: Date, daysAgo: number): boolean {
  const temperatureC = MONTHLY_TEMPERATURES_C[day.getMonth()];
  const [minC, maxC] = outfit.temperatureRangeC;
  const excludedOccasions = WEEKEND_DAYS.includes(day.getDay())
    ? ['work']
    : ['formal', 'party', 'sport'];
  return (
    temperatureC >= minC - TEMPERATURE_TOLERANCE_C &&
    temperatureC <= maxC + TEMPERATURE_TOLERANCE_C &&
    !excludedOccasions.includes(outfit.occasion) &&
    outfit.pieces.every(([key]) => DEMO_GARMENTS[key].purchasedDaysAgo >= daysAgo)
  );
}

function buildPlanMutation(day: Date, outfitKey: DemoOutfitKey): SeedMutation {
  return buildMutation('planEntry.assign', formatCalendarDate(day), {
    outfitId: deriveRowId(outfitKey),
  });
}

function buildHistoryMutations(now: Date, outfitKeys: DemoOutfitKey[]): SeedMutation[] {
  const mutations: SeedMutation[] = [];
  // Ordered from least to most recently worn, so that the outfits rotate.
  let rotation = outfitKeys;
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo--) {
    const day = addDays(now, -daysAgo);
    const outfitKey = rotation.find((key) => isWearable(DEMO_OUTFITS[key], day, daysAgo));
    if (!outfitKey || daysAgo % UNRECORDED_DAY_INTERVAL === 0) continue;
    rotation = [...rotation.filter((key) => key !== outfitKey), outfitKey];
    mutations.push(
      buildPlanMutation(day, outfitKey),
      buildMutation('wearDay.mark', formatCalendarDate(day), {
        outfitId: deriveRowId(outfitKey),
        itemIds: DEMO_OUTFITS[outfitKey].pieces.map(([key]) => deriveRowId(key)),
      }),
    );
  }
  return mutations;
}

export function buildCalendarMutations(
  now: Date,
  seededOutfitKeys: DemoOutfitKey[],
): SeedMutation[] {
  const planMutations = PLANNED_DAYS.filter(([, key]) => seededOutfitKeys.includes(key)).map(
    ([dayOffset, key]) => buildPlanMutation(addDays(now, dayOffset), key),
  );
  return [...buildHistoryMutations(now, seededOutfitKeys), ...planMutations];
}
