import { describe, expect } from 'vitest';
import { findUserByEmail } from './modules/account/user.service.js';
import { readEpoch } from './modules/sync/cursor.js';
import { it } from '../test/fixtures.js';
import { startDatabaseProxy } from '../test/database-proxy.js';
import { ReleaseProcess } from '../test/release-process.js';

describe('the API process', () => {
  it('exits with one line that names a missing variable', async () => {
    const api = new ReleaseProcess('main', { SMTP_URL: undefined });

    expect(await api.exit).toEqual({
      code: 1,
      errorOutput: 'Invalid configuration: SMTP_URL is not set\n',
    });
  });

  it('exits with one line when the database is unreachable', async ({ testDatabase }) => {
    const proxy = await startDatabaseProxy(testDatabase.url);
    proxy.disconnect();

    const api = new ReleaseProcess('main', { DATABASE_URL: proxy.url });

    expect(await api.exit).toEqual({
      code: 1,
      errorOutput: expect.stringMatching(/^Cannot reach PostgreSQL at 127\.0\.0\.1:.*\n$/),
    });
  });
});

describe('the command line', () => {
  it('grants the moderator role to an address without an account', async ({
    testDatabase: { url, database },
  }) => {
    await new ReleaseProcess('cli', { DATABASE_URL: url }, ['grant-moderator', 'Staff@pleat.test'])
      .exit;

    expect(await findUserByEmail(database, 'staff@pleat.test')).toMatchObject({
      role: 'moderator',
    });
  });

  it('starts a new epoch', async ({ testDatabase: { url, database } }) => {
    const oldEpoch = await readEpoch(database);

    await new ReleaseProcess('cli', { DATABASE_URL: url }, ['new-epoch']).exit;

    expect(await readEpoch(database)).not.toBe(oldEpoch);
  });
});
