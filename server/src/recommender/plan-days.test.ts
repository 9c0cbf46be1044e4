import { describe, expect, it } from 'vitest';
import {
  createDays,
  createRecommenderDependencies,
  createWardrobe,
} from '../../test/closet-items.js';
import { planDays, type DayProposal, type PlanRequest } from './plan-days.js';
import type { Wardrobe } from './types.js';

function getProposals(wardrobe: Wardrobe, request: Partial<PlanRequest>): DayProposal[] {
  return planDays(
    wardrobe,
    {
      goal: 'week',
      days: createDays([22]),
      plannedOutfits: [],
      packedItemIds: [],
      temperatureUnit: 'C',
      ...request,
    },
    createRecommenderDependencies(),
  );
}

describe('planDays', () => {
  const wardrobe = createWardrobe(['tShirt', 'polo', 'jeans', 'sneakers']);

  it("uses each day's own temperature", () => {
    const closet = createWardrobe(['tShirt', 'sweater', 'jeans', 'shorts', 'sneakers', 'coat']);
    const proposals = getProposals(closet, { days: createDays([30, 3]) });
    expect(proposals.map(({ options }) => options[0].itemIds)).toEqual([
      ['tShirt', 'shorts', 'sneakers'],
      ['sweater', 'jeans', 'coat', 'sneakers'],
    ]);
  });

  it.each(['2027-05-09', '2027-05-11'])('excludes the top that is planned for %s', (date) => {
    const [{ options }] = getProposals(wardrobe, {
      plannedOutfits: [{ date, itemIds: ['tShirt'] }],
    });
    expect(options.map(({ itemIds }) => itemIds[0])).toEqual(['polo']);
  });

  it('leaves a day without options when the only top is in use on the previous day', () => {
    const closet = createWardrobe(['tShirt', 'jeans', 'sneakers']);
    const proposals = getProposals(closet, { days: createDays([22, 22, 22]) });
    expect(proposals.map(({ options }) => options.length)).toEqual([1, 0, 1]);
  });

  it('offers alternatives for a day', () => {
    expect(getProposals(wardrobe, {})[0].options).toHaveLength(2);
  });

  it.each(['tShirt', 'polo'])('prefers the packed %s on a trip', (packedId) => {
    const [{ options }] = getProposals(wardrobe, { goal: 'trip', packedItemIds: [packedId] });
    expect(options[0].itemIds).toContain(packedId);
  });
});
