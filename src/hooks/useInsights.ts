import { useIsFocused } from '@react-navigation/native';
import { readInsights, type InsightsView } from '../db/insightsRepository';
import { items, wearRecords } from '../db/schema';
import { useLocalQuery } from './useLocalQuery';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

export function useInsights(): InsightsView | undefined {
  const { mainCurrency, isLoaded } = useProfile();
  const today = useToday();
  const isFocused = useIsFocused();
  return useLocalQuery({
    key: ['insights', mainCurrency, today],
    tables: [items, wearRecords],
    read: (sql) => readInsights(sql, mainCurrency, today),
    isEnabled: isFocused && isLoaded,
  });
}
