import { readBody } from '../api/client';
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
  const entitlement = await readBody(account.api.POST('/billing/purchases', { body }));
  // The edit also starts a sync, which sends the items that waited for room.
  await account.edit(({ transaction }) => writeLocalValue(transaction, ENTITLEMENT, entitlement));
  await billing.finish(purchase);
  return entitlement;
}
