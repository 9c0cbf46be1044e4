import type { Entitlement } from './entities';

// A renewal reaches an offline phone late, so a paid plan stays usable briefly after expiresAt.
const OFFLINE_RENEWAL_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export interface PlanUsage {
  itemCount: number;
  outfitCount: number;
  /** Jobs stored on the phone that the server has not charged yet. */
  unsentJobCount: number;
}

/** The server's limits as the phone mirrors them. A null limit means unlimited. */
export interface Plan extends PlanUsage {
  isSubscriber: boolean;
  itemLimit: number | null;
  outfitLimit: number | null;
  remainingItemCount: number;
  remainingOutfitCount: number;
  remainingJobCount: number;
}

function isEntitlementActive({ active, expiresAt }: Entitlement, now: Date): boolean {
  if (!active || expiresAt === null) return active;
  return now.getTime() < Date.parse(expiresAt) + OFFLINE_RENEWAL_GRACE_MS;
}

function countRemainingJobs(entitlement: Entitlement, unsentJobCount: number, now: Date): number {
  const currentMonth = `${now.getFullYear()}-${String(now.getMonth() + 1).padStart(2, '0')}`;
  const usedJobCount = currentMonth > entitlement.usageMonth ? 0 : entitlement.usedJobCount;
  return Math.max(0, entitlement.monthlyJobLimit - usedJobCount - unsentJobCount);
}

/** `entitlement` is null before the first sync. Nothing is blocked then, and the server decides. */
export function computePlan(entitlement: Entitlement | null, usage: PlanUsage, now: Date): Plan {
  const isSubscriber = entitlement !== null && isEntitlementActive(entitlement, now);
  const itemLimit = isSubscriber ? null : (entitlement?.freeItemLimit ?? null);
  const outfitLimit = isSubscriber ? null : (entitlement?.freeOutfitLimit ?? null);
  return {
    ...usage,
    isSubscriber,
    itemLimit,
    outfitLimit,
    remainingItemCount: Math.max(0, (itemLimit ?? Infinity) - usage.itemCount),
    remainingOutfitCount: Math.max(0, (outfitLimit ?? Infinity) - usage.outfitCount),
    remainingJobCount: isSubscriber
      ? countRemainingJobs(entitlement, usage.unsentJobCount, now)
      : 0,
  };
}

/** False without a subscription, where AI actions are locked instead. */
export function isJobQuotaExhausted(plan: Plan | undefined): boolean {
  return plan?.isSubscriber === true && plan.remainingJobCount === 0;
}
