import { readBody } from '../api/client';
import { ApiError } from '../api/errors';
import { ENTITLEMENT, writeLocalValue } from '../db/localValueRepository';
import type { Entitlement } from '../domain/entities';
import type { Billing, StorePurchase } from '../services/Billing';
import type { Account } from './Account';

/** Has the server verify `purchase`. Until this succeeds, the store keeps reporting the purchase. */
export async function deliverPurchase(
  account: Account,
  billing: Billing,
  purchase: StorePurchase,
): Promise<Entitlement> {
  const body = { store: purchase.store, proof: purchase.proof };
  const entitlement = await readBody(account.api.POST('/billing/purchases', { body })).catch(
    async (error: unknown) => {
      // The server has recorded it for its owner. Left unfinished, it would block new purchases.
      if (error instanceof ApiError && error.code === 'purchase_in_use')
        await billing.finish(purchase);
      throw error;
    },
  );
  // The edit also starts a sync, which sends the items that waited for room.
  await account.edit(({ transaction }) => writeLocalValue(transaction, ENTITLEMENT, entitlement));
  await billing.finish(purchase);
  return entitlement;
}
