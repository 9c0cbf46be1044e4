import { databaseConfigSchema, readConfig } from './config.js';
import { connectDatabase, type Database } from './db/database.js';
import { migrateDatabase } from './migrate.js';
import { setUserRole } from './modules/account/user.service.js';
import type { User } from './modules/account/user.table.js';
import { emailSchema } from './modules/auth/auth.schemas.js';
import { startNewEpoch } from './modules/sync/cursor.js';
import { runProcess } from './process/lifecycle.js';
import { createLogger } from './process/logger.js';
import { StartupError } from './process/startup-error.js';

const USAGE = `Usage: node dist/cli.js <command>
  migrate                   Apply pending migrations and add the built-in catalog
  grant-moderator <email>   Let this address use the moderator console
  revoke-moderator <email>  Withdraw that access
  new-epoch                 After a restore, make every device replay and pull again`;

/** Returns the line to print. */
type Command = (database: Database, argument: string | undefined) => Promise<string>;

function createRoleCommand(role: User['role']): Command {
  return async (database, argument) => {
    const email = emailSchema.safeParse(argument).data;
    if (!email) throw new StartupError(`<email> (${argument}) must be an e-mail address`);
    await setUserRole(database, email, role);
    return `${email} has the role ${role}`;
  };
}

const COMMANDS: Partial<Record<string, Command>> = {
  migrate: async (database) => {
    await migrateDatabase(database);
    return 'The database is up to date';
  },
  'grant-moderator': createRoleCommand('moderator'),
  'revoke-moderator': createRoleCommand('owner'),
  'new-epoch': async (database) => {
    await startNewEpoch(database);
    return 'Started a new sync epoch';
  },
};

await runProcess(async () => {
  const [commandName, argument] = process.argv.slice(2);
  const command = COMMANDS[commandName];
  if (!command) throw new StartupError(USAGE);
  const config = readConfig(databaseConfigSchema);
  const database = await connectDatabase({
    url: config.DATABASE_URL,
    logger: createLogger(config.LOG_LEVEL),
  });
  console.log(await command(database, argument));
  await database.$client.end();
});
