import { useServices } from '../contexts/ServicesContext';
import { isRowReadOnly, PLAN_TABLES, readPlan } from '../db/planRepository';
import type { Plan } from '../domain/plan';
import { useLocalQuery } from './useLocalQuery';

export function usePlan(): Plan | undefined {
  const { clock } = useServices();
  return useLocalQuery({
    key: ['plan'],
    tables: PLAN_TABLES,
    read: (sql) => readPlan(sql, clock.now()),
  });
}

/** True for an item or outfit beyond the free limit of an account without a subscription. */
export function useIsReadOnly(entity: 'item' | 'outfit', rowId: string): boolean {
  const { clock } = useServices();
  const isReadOnly = useLocalQuery({
    key: ['isReadOnly', entity, rowId],
    tables: PLAN_TABLES,
    read: (sql) => isRowReadOnly(sql, entity, rowId, clock.now()),
  });
  return isReadOnly ?? false;
}
