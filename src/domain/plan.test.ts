import { buildEntitlement, buildSubscription } from '../../test/factories';
import { computePlan } from './plan';

const NOW = new Date(2027, 0, 10, 12);
const NO_USAGE = { itemCount: 0, outfitCount: 0, unsentJobCount: 0 };

describe('computePlan', () => {
  it('counts the remaining items and outfits of the free plan', () => {
    const plan = computePlan(
      buildEntitlement(),
      { ...NO_USAGE, itemCount: 49, outfitCount: 12 },
      NOW,
    );
    expect(plan).toMatchObject({ remainingItemCount: 1, remainingOutfitCount: 0 });
  });

  it('gives the free plan no AI jobs', () => {
    expect(computePlan(buildEntitlement(), NO_USAGE, NOW).remainingJobCount).toBe(0);
  });

  it('sets no item limit for a subscriber', () => {
    const plan = computePlan(buildSubscription(), { ...NO_USAGE, itemCount: 5000 }, NOW);
    expect(plan).toMatchObject({ itemLimit: null, remainingItemCount: Infinity });
  });

  it('subtracts unsent jobs from the quota', () => {
    const plan = computePlan(
      buildSubscription({ usedJobCount: 90 }),
      { ...NO_USAGE, unsentJobCount: 4 },
      NOW,
    );
    expect(plan.remainingJobCount).toBe(6);
  });

  it('resets the quota offline when a new month starts', () => {
    const entitlement = buildSubscription({ usedJobCount: 100, usageMonth: '2026-12' });
    expect(computePlan(entitlement, NO_USAGE, NOW).remainingJobCount).toBe(100);
  });

  it.each([
    ['2027-01-09T00:00:00.000Z', true],
    ['2027-01-01T00:00:00.000Z', false],
  ])(
    'with expiresAt %s and no newer entitlement, sets isSubscriber to %s',
    (expiresAt, expected) => {
      expect(computePlan(buildSubscription({ expiresAt }), NO_USAGE, NOW).isSubscriber).toBe(
        expected,
      );
    },
  );
});
