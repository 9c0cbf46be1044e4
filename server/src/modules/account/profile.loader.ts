import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { omitOwner } from '../../db/omit-owner.js';
import { PROFILE_ROW_ID, type Profile } from './profile.schemas.js';
import { profiles } from './user.table.js';

export async function loadProfile(
  executor: Executor,
  userId: string,
): Promise<Map<string, Profile>> {
  const rows = await executor.select().from(profiles).where(eq(profiles.userId, userId));
  return new Map(rows.map((row) => [PROFILE_ROW_ID, omitOwner(row)]));
}
