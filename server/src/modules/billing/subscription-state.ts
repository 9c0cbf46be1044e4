import type { PaidPlan, VerifiedPurchase } from './store-gateway.js';

/** The newest report on a subscription's latest period, and the newest on its renewal. */
export interface SubscriptionState {
  plan: PaidPlan;
  periodStartedAt: Date;
  expiresAt: Date | null;
  reportedAt: Date;
  graceEndsAt: Date | null;
  graceReportedAt: Date | null;
}

/** Gives the same state for any order and any repetition of the same reports. */
export function mergeSubscriptionState(
  stored: SubscriptionState | undefined,
  purchase: VerifiedPurchase,
): SubscriptionState {
  const { plan, periodStartedAt, expiresAt, reportedAt } =
    !stored || supersedesPeriod(purchase, stored) ? purchase : stored;
  return { plan, periodStartedAt, expiresAt, reportedAt, ...mergeGracePeriod(stored, purchase) };
}

/** Returns the time at which access ends, or null when the subscription gives none. */
export function getAccessEnd({ expiresAt, graceEndsAt }: SubscriptionState): Date | null {
  if (!expiresAt) return null;
  return graceEndsAt && graceEndsAt > expiresAt ? graceEndsAt : expiresAt;
}

// The refund of an earlier period is a newer report, but must not end the current period.
function supersedesPeriod(purchase: VerifiedPurchase, stored: SubscriptionState): boolean {
  const startDifferenceMs = purchase.periodStartedAt.getTime() - stored.periodStartedAt.getTime();
  return startDifferenceMs === 0 ? purchase.reportedAt > stored.reportedAt : startDifferenceMs > 0;
}

function mergeGracePeriod(
  stored: SubscriptionState | undefined,
  { gracePeriod, reportedAt }: VerifiedPurchase,
): Pick<SubscriptionState, 'graceEndsAt' | 'graceReportedAt'> {
  const storedReportedAt = stored?.graceReportedAt ?? null;
  if (gracePeriod && (!storedReportedAt || reportedAt > storedReportedAt)) {
    return { graceEndsAt: gracePeriod.endsAt, graceReportedAt: reportedAt };
  }
  return { graceEndsAt: stored?.graceEndsAt ?? null, graceReportedAt: storedReportedAt };
}
