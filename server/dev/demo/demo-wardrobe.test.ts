import { describe, expect, it } from 'vitest';
import { planDays, type PlanRequest } from '../../src/recommender/plan-days.js';
import { suggestOutfits } from '../../src/recommender/suggest-outfits.js';
import type { Day } from '../../src/recommender/types.js';
import { OCCASIONS, type Occasion } from '../../src/wardrobe/vocabulary.js';
import { createDay, createDays, createRecommenderDependencies } from '../../test/closet-items.js';
import { DEMO_WARDROBE } from './demo-wardrobe.js';

function getOutfits(day: Day, previousOutfits: string[][] = []): string[][] {
  return suggestOutfits(
    DEMO_WARDROBE,
    { day, previousOutfits, seedItemIds: [], temperatureUnit: 'C' },
    createRecommenderDependencies(),
  ).map(({ itemIds }) => itemIds);
}

function listSuggestedIds(minC: number, maxC: number, occasions: readonly Occasion[]): string[] {
  const temperatures = Array.from({ length: maxC - minC + 1 }, (_, index) => minC + index);
  const days = occasions.flatMap((occasion) =>
    temperatures.map((temperatureC) => createDay(temperatureC, { occasion })),
  );
  return [...new Set(days.flatMap((day) => getOutfits(day).flat()))];
}

function getPlannedOutfits(goal: PlanRequest['goal'], temperatureC: number): string[][] {
  const days = createDays(Array<number>(7).fill(temperatureC));
  return planDays(
    DEMO_WARDROBE,
    { goal, days, plannedOutfits: [], packedItemIds: [], temperatureUnit: 'C' },
    createRecommenderDependencies(),
  ).map(({ options }) => options[0].itemIds);
}

describe('suggestions from the demo closet', () => {
  it('includes no coat above 22 °C', () => {
    expect(listSuggestedIds(23, 35, OCCASIONS).join()).not.toMatch(/Coat|puffer/);
  });

  it('includes no shorts or sandals below 10 °C', () => {
    expect(listSuggestedIds(-10, 9, OCCASIONS).join()).not.toMatch(/Shorts|sandals/);
  });

  it('includes no sportswear for a formal occasion', () => {
    expect(listSuggestedIds(-10, 35, ['formal']).join()).not.toMatch(/running|leggings|hoodie/);
  });

  it.each(OCCASIONS)('includes a winter coat at -10 °C for the occasion %s', (occasion) => {
    for (const itemIds of getOutfits(createDay(-10, { occasion }))) {
      expect(itemIds.join()).toMatch(/camelCoat|puffer/);
    }
  });

  it('uses at least four different tops or dresses in five outfits', () => {
    expect(new Set(getOutfits(createDay(18)).map(([topId]) => topId)).size).toBeGreaterThan(3);
  });

  it('returns five new outfits when the request is repeated', () => {
    const firstOutfits = getOutfits(createDay(18));
    const allOutfits = [...firstOutfits, ...getOutfits(createDay(18), firstOutfits)];
    expect(new Set(allOutfits.map(String)).size).toBe(10);
  });
});

describe('plans from the demo closet', () => {
  it('proposes seven different outfits for a week', () => {
    expect(new Set(getPlannedOutfits('week', 15).map(String)).size).toBe(7);
  });

  it.each([2, 15, 28])(
    'packs at least 30 percent fewer items at %i °C than seven successive suggestions use',
    (temperatureC) => {
      const successiveOutfits: string[][] = [];
      for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
        successiveOutfits.unshift(getOutfits(createDay(temperatureC), successiveOutfits)[0]);
      }
      const packedCount = new Set(getPlannedOutfits('trip', temperatureC).flat()).size;
      expect(packedCount).toBeLessThanOrEqual(0.7 * new Set(successiveOutfits.flat()).size);
    },
  );
});
