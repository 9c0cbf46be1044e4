import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { VerifiedPurchase } from './store-gateway.js';
import {
  getAccessEnd,
  mergeSubscriptionState,
  type SubscriptionState,
} from './subscription-state.js';

const january: VerifiedPurchase = {
  store: 'apple',
  subscriptionId: '1',
  plan: 'monthly',
  periodStartedAt: new Date('2027-01-01'),
  expiresAt: new Date('2027-02-01'),
  reportedAt: new Date('2027-01-01'),
  accountId: null,
  replacedSubscriptionId: null,
  needsAcknowledgement: false,
};
const february: VerifiedPurchase = {
  ...january,
  periodStartedAt: new Date('2027-02-01'),
  expiresAt: new Date('2027-03-01'),
  reportedAt: new Date('2027-02-01'),
  gracePeriod: { endsAt: null },
};
const januaryRefund = { ...january, expiresAt: null, reportedAt: new Date('2027-02-10') };
const februaryRefund = { ...february, expiresAt: null, reportedAt: new Date('2027-02-11') };
const refundReversal = { ...february, reportedAt: new Date('2027-02-12') };
const failedRenewal = {
  ...february,
  reportedAt: new Date('2027-03-01'),
  gracePeriod: { endsAt: new Date('2027-03-17') },
};

function mergeAll(reports: VerifiedPurchase[]): SubscriptionState | undefined {
  return reports.reduce<SubscriptionState | undefined>(mergeSubscriptionState, undefined);
}

function getAccessEndAfter(...reports: VerifiedPurchase[]): Date | null | undefined {
  const state = mergeAll(reports);
  return state && getAccessEnd(state);
}

describe('mergeSubscriptionState', () => {
  it('extends access at a renewal', () => {
    expect(getAccessEndAfter(january, february)).toEqual(february.expiresAt);
  });

  it('ends access when the current period is refunded', () => {
    expect(getAccessEndAfter(february, februaryRefund)).toBeNull();
  });

  it('keeps access when an earlier period is refunded', () => {
    expect(getAccessEndAfter(february, januaryRefund)).toEqual(february.expiresAt);
  });

  it('restores access when a refund is reversed', () => {
    expect(getAccessEndAfter(februaryRefund, refundReversal)).toEqual(february.expiresAt);
  });

  it('extends access through a grace period', () => {
    expect(getAccessEndAfter(february, failedRenewal)).toEqual(new Date('2027-03-17'));
  });

  it('keeps the grace period when the app sends the transaction without renewal info', () => {
    const resent = { ...february, gracePeriod: undefined, reportedAt: new Date('2027-03-02') };

    expect(getAccessEndAfter(failedRenewal, resent)).toEqual(new Date('2027-03-17'));
  });

  it('returns the same state for any order and repetition of the reports', () => {
    const reports = [
      january,
      february,
      januaryRefund,
      februaryRefund,
      refundReversal,
      failedRenewal,
    ];
    const deliveries = fc.shuffledSubarray([...reports, ...reports], { minLength: 12 });

    fc.assert(
      fc.property(deliveries, (delivery) => {
        expect(mergeAll(delivery)).toEqual(mergeAll(reports));
      }),
      { seed: 1 },
    );
  });
});
