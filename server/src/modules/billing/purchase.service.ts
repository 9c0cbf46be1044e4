import type { Database, Executor } from '../../db/database.js';
import { runTransaction } from '../../db/transaction.js';
import { setSubscription } from './entitlement.service.js';
import type { StoreGateway, VerifiedPurchase } from './store-gateway.js';
import { getAccessEnd, mergeSubscriptionState } from './subscription-state.js';
import {
  findSubscription,
  listSubscriptions,
  lockSubscription,
  lockUsers,
  saveSubscription,
} from './subscription.repository.js';
import type { StoreSubscription } from './subscription.table.js';

/**
 * Stores a verified purchase, updates the entitlement and returns the id of the purchase's owner.
 * `claimantId`, the user who sent it, becomes the owner only when no other account has a claim.
 */
export async function recordPurchase(
  database: Database,
  gateway: StoreGateway,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<string | null> {
  const ownerId = await runTransaction(database, (transaction) =>
    storePurchase(transaction, purchase, claimantId),
  );
  // Google refunds a purchase that is not acknowledged, which is right while it has no owner.
  if (ownerId && purchase.needsAcknowledgement) await gateway.acknowledgePurchase(purchase);
  return ownerId;
}

async function storePurchase(
  transaction: Executor,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<string | null> {
  const { store, subscriptionId, replacedSubscriptionId } = purchase;
  await lockSubscription(transaction, subscriptionId);
  const stored = await findSubscription(transaction, store, subscriptionId);
  const replaced = await findSubscription(transaction, store, replacedSubscriptionId);

  const candidateIds = [...listOwnerIds(purchase, stored), replaced?.userId, claimantId];
  const userIds = await lockUsers(transaction, candidateIds);
  const ownerId = candidateIds.find((id) => id && userIds.includes(id)) ?? null;

  await saveSubscription(transaction, {
    ...mergeSubscriptionState(stored, purchase),
    store,
    subscriptionId,
    userId: ownerId,
    replacedSubscriptionId: stored?.replacedSubscriptionId ?? replacedSubscriptionId,
  });
  for (const userId of userIds) {
    if (userId === ownerId || userId === stored?.userId)
      await updateEntitlement(transaction, userId);
  }
  return ownerId;
}

// Apple keeps the subscription id when a person subscribes again, even from another account.
// The account that bought the latest period therefore comes first.
function listOwnerIds(
  purchase: VerifiedPurchase,
  stored: StoreSubscription | undefined,
): (string | null)[] {
  if (!stored) return [purchase.accountId];
  return purchase.periodStartedAt > stored.periodStartedAt
    ? [purchase.accountId, stored.userId]
    : [stored.userId, purchase.accountId];
}

/** The entitlement is the subscription whose access ends last. */
async function updateEntitlement(transaction: Executor, userId: string): Promise<void> {
  const subscriptions = await listSubscriptions(transaction, userId);
  const replacedIds = subscriptions.map((subscription) => subscription.replacedSubscriptionId);
  const accessPeriods = subscriptions
    .filter(({ subscriptionId }) => !replacedIds.includes(subscriptionId))
    .flatMap((subscription) => {
      const expiresAt = getAccessEnd(subscription);
      return expiresAt ? [{ plan: subscription.plan, expiresAt }] : [];
    })
    .sort((first, second) => first.expiresAt.getTime() - second.expiresAt.getTime());
  await setSubscription(transaction, userId, accessPeriods.at(-1) ?? null);
}
