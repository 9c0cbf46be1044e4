import { z } from 'zod';
import { setSubscription, type Subscription } from '../src/modules/billing/entitlement.service.js';
import type { CoreServices } from '../src/services.js';
import { DAY_MS } from '../src/units.js';

export const devPlanSchema = z.enum(['free', 'monthly', 'yearly', 'expired']);
export type DevPlan = z.infer<typeof devPlanSchema>;

const SUBSCRIPTION_BY_DEV_PLAN: Record<
  Exclude<DevPlan, 'free'>,
  { plan: Subscription['plan']; remainingDayCount: number }
> = {
  monthly: { plan: 'monthly', remainingDayCount: 30 },
  yearly: { plan: 'yearly', remainingDayCount: 365 },
  expired: { plan: 'monthly', remainingDayCount: -1 },
};

/** Sets an account's plan without a store purchase. */
export function setDevPlan(
  { database, clock }: Pick<CoreServices, 'database' | 'clock'>,
  userId: string,
  devPlan: DevPlan,
): Promise<void> {
  if (devPlan === 'free') return setSubscription(database, userId, null);
  const { plan, remainingDayCount } = SUBSCRIPTION_BY_DEV_PLAN[devPlan];
  const expiresAt = new Date(clock.now().getTime() + remainingDayCount * DAY_MS);
  return setSubscription(database, userId, { plan, expiresAt });
}
