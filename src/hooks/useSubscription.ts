import { ENTITLEMENT } from '../db/localValueRepository';
import type { Entitlement } from '../domain/entities';
import type { Plan } from '../domain/plan';
import { useLocalValue } from './useLocalValue';
import { usePlan } from './usePlan';

export interface Subscription {
  plan: Plan;
  entitlement: Entitlement;
}

/** Undefined until this device has synced once. */
export function useSubscription(): Subscription | undefined {
  const plan = usePlan();
  const [entitlement] = useLocalValue(ENTITLEMENT);
  return plan && entitlement ? { plan, entitlement } : undefined;
}
