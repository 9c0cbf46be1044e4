import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteDriver, SqlValue } from '../SqliteDriver';

async function queryRows(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    // Only the raw result keeps two joined columns that have the same name.
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export const expoSqliteDriver: SqliteDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (sql) => database.execAsync(sql),
      query: (sql, parameters) => queryRows(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  delete: (fileName) => deleteDatabaseAsync(fileName),
};
