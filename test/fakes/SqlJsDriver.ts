import initSqlJs, { type Database } from 'sql.js';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../../src/services/SqliteDriver';

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class SqlJsDriver implements SqliteDriver {
  readonly databases = new Map<string, Database>();

  async open(fileName: string): Promise<SqliteConnection> {
    const sqlJs = await initSqlJs();
    const database = this.databases.get(fileName) ?? new sqlJs.Database();
    this.databases.set(fileName, database);

    return {
      execute: async (sql) => void database.run(sql),
      query: async (sql, parameters) =>
        (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][],
      close: async () => {},
    };
  }

  async delete(fileName: string) {
    this.databases.get(fileName)?.close();
    this.databases.delete(fileName);
  }
}
