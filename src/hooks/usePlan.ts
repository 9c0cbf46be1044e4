import { useServices } from '../contexts/ServicesContext';
import { isRowReadOnly, PLAN_TABLES, readPlan } from '../db/planRepository';
import type { Plan } from '../domain/plan';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

/** Read again each day, because the job quota resets and a subscription expires without a write. */
export function usePlan(): Plan | undefined {
  const { clock } = useServices();
  const today = useToday();
  return useLocalQuery({
    key: ['plan', today],
    tables: PLAN_TABLES,
    read: (sql) => readPlan(sql, clock.now()),
    keepsPreviousData: true,
  });
}

/** True for an item or outfit beyond the free limit of an account without a subscription. */
export function useIsReadOnly(entity: 'item' | 'outfit', rowId: string): boolean {
  const { clock } = useServices();
  const today = useToday();
  const isReadOnly = useLocalQuery({
    key: ['isReadOnly', entity, rowId, today],
    tables: PLAN_TABLES,
    read: (sql) => isRowReadOnly(sql, entity, rowId, clock.now()),
  });
  return isReadOnly ?? false;
}
