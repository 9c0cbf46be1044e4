import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { useAccount } from '../contexts/AccountContext';
import type { Sql } from '../db/LocalDatabase';

interface LocalQuery<Data> {
  key: QueryKey;
  /** A write to any of these tables runs `read` again. */
  tables: readonly Table[];
  read(sql: Sql): Promise<Data>;
  /** False pauses the query, for example while its tab is not focused. It reads again once enabled. */
  isEnabled?: boolean;
  /** Returns the result of the previous key until the new one is read, as a search field needs. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the local database and follows its changes. Returns undefined until the first read
 * ends. Unchanged rows keep their identity. A failed read goes to the error boundary.
 */
export function useLocalQuery<Data>({
  key,
  tables,
  read,
  isEnabled,
  keepsPreviousData,
}: LocalQuery<Data>): Data | undefined {
  const { database } = useAccount();
  const { data } = useQuery({
    queryKey: key,
    queryFn: () => read(database.reader),
    meta: { tableNames: tables.map(getTableName) },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    throwOnError: true,
  });
  return data;
}
