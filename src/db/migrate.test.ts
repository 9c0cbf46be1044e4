import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';
import { migrateDatabase } from './migrate';

const CREATE_TABLE = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept');";

async function openAtFirstVersion() {
  const connection = await new SqlJsDriver().open('test.db');
  await migrateDatabase(connection, [CREATE_TABLE]);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the migrations after user_version', async () => {
    const connection = await openAtFirstVersion();
    await migrateDatabase(connection, [CREATE_TABLE, 'ALTER TABLE notes ADD title TEXT;']);
    expect(await connection.query('SELECT body, title FROM notes', [])).toEqual([['kept', null]]);
  });

  it('keeps the data when a migration fails halfway', async () => {
    const connection = await openAtFirstVersion();
    await expect(
      migrateDatabase(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID;']),
    ).rejects.toThrow('syntax error');
    expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept']]);
  });

  it('refuses a database from a newer app', async () => {
    await expect(migrateDatabase(await openAtFirstVersion(), [])).rejects.toThrow(
      'user_version (1) is newer',
    );
  });
});
