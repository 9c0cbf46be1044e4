import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { MIGRATIONS } from '../generated/migrations';
import type { SqliteConnection, SqlValue } from '../services/SqliteDriver';
import { migrateDatabase } from './migrate';
import { runTransaction } from './transaction';

/** A Drizzle query builder, inside or outside a transaction. */
export type Sql = SqliteRemoteDatabase;

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

const WRITTEN_TABLE_NAME = /^(?:insert into|update|delete from) "(\w+)"/;

function createSql(query: SqliteConnection['query']): Sql {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await query(statement, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** One account's SQLite database. Statements share a connection, so a mutex isolates transactions. */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly changeListeners = new Set<ChangeListener>();
  private writtenTableNames = new Set<string>();

  /** For reads outside a transaction. Using it inside `write` deadlocks. */
  readonly reader: Sql = createSql((statement, parameters) =>
    this.mutex.runExclusive(() => this.connection.query(statement, parameters)),
  );

  private readonly transaction: Sql = createSql((statement, parameters) => {
    const tableName = WRITTEN_TABLE_NAME.exec(statement)?.[1];
    if (tableName) this.writtenTableNames.add(tableName);
    return this.connection.query(statement, parameters);
  });

  private constructor(private readonly connection: SqliteConnection) {}

  /** Migrates `connection` and takes ownership of it. */
  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    try {
      await connection.execute('PRAGMA journal_mode = WAL');
      await migrateDatabase(connection, MIGRATIONS);
      return new LocalDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  /** Runs `operation` in a transaction, then reports the written tables to the listeners. */
  async write<Result>(operation: (transaction: Sql) => Promise<Result>): Promise<Result> {
    const tableNames = new Set<string>();
    const result = await this.mutex.runExclusive(() => {
      this.writtenTableNames = tableNames;
      return runTransaction(this.connection, () => operation(this.transaction));
    });
    this.changeListeners.forEach((listener) => listener(tableNames));
    return result;
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
