import type { PaidPlan } from '../services/Billing';

export const PLAN_LABELS: Record<PaidPlan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};
