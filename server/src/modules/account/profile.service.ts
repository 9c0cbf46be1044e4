import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { CoreServices } from '../../services.js';
import { currencySchema } from '../../wardrobe/field.schemas.js';
import { recordChanges, withUserLock } from '../sync/user-transaction.js';
import { PROFILE_ROW_ID } from './profile.schemas.js';
import { profiles } from './user.table.js';

/** Sets `mainCurrency` only while it is null. Ignores a `currency` that is not a three-letter code. */
export async function initializeMainCurrency(
  services: Pick<CoreServices, 'database' | 'clock'>,
  userId: string,
  currency: string,
): Promise<void> {
  if (!currencySchema.safeParse(currency).success) return;
  // Every sync calls this function, so the usual case does not take the user's lock.
  const hasCurrency = and(eq(profiles.userId, userId), isNotNull(profiles.mainCurrency));
  if ((await services.database.$count(profiles, hasCurrency)) > 0) return;

  await withUserLock(services, userId, async (context) => {
    await context.transaction
      .insert(profiles)
      .values({ userId, mainCurrency: currency })
      .onConflictDoUpdate({
        target: profiles.userId,
        set: { mainCurrency: currency },
        setWhere: isNull(profiles.mainCurrency),
      });
    await recordChanges(context, 'profile', [PROFILE_ROW_ID]);
  });
}
