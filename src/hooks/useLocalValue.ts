import { useCallback } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import { localValues } from '../db/schema';
import { useLocalQuery } from './useLocalQuery';

/** A value that stays on this device and survives a restart. It is undefined until it is read. */
export function useLocalValue<Value>(
  definition: LocalValue<Value>,
): [Value | undefined, (value: Value) => Promise<void>] {
  const { database } = useAccount();
  const value = useLocalQuery({
    key: ['localValue', definition.key],
    tables: [localValues],
    read: (sql) => readLocalValue(sql, definition),
  });
  const writeValue = useCallback(
    (nextValue: Value) =>
      database.write((transaction) => writeLocalValue(transaction, definition, nextValue)),
    [database, definition],
  );
  return [value, writeValue];
}
