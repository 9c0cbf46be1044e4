import { runProcess } from '../src/process/lifecycle.js';
import { DEFAULT_DATABASE_URL, dropDatabase } from './database-admin.js';

// The dev server creates and seeds the database again at its next start.
await runProcess(() => dropDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL));
