import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../api/errorMessages';
import { isRefusal } from '../api/errors';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { PaidPlan, StorePurchase } from '../services/Billing';
import { deliverPurchase } from '../sync/deliverPurchase';

export type PurchaseOutcome =
  | { status: 'subscribed' | 'cancelled' | 'pending' | 'noSubscription' | 'storeFailed' }
  | { status: 'refused'; message: string }
  /** The store has the payment, and the server has not confirmed it. */
  | { status: 'unconfirmed'; purchases: StorePurchase[] };

type PurchaseRequest =
  | { kind: 'purchase'; plan: PaidPlan }
  | { kind: 'restore' }
  | { kind: 'confirm'; purchases: StorePurchase[] };

interface PurchaseFlow {
  /** Of the latest request. Undefined while it runs. */
  outcome: PurchaseOutcome | undefined;
  runningRequest: PurchaseRequest['kind'] | null;
  sendRequest(request: PurchaseRequest): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const account = useAccount();
  const { billing } = useServices();

  async function confirmPurchases(purchases: StorePurchase[]): Promise<PurchaseOutcome> {
    let outcome: PurchaseOutcome = { status: 'noSubscription' };
    for (const purchase of purchases) {
      try {
        const { active } = await deliverPurchase(account, billing, purchase);
        if (active) return { status: 'subscribed' };
      } catch (error) {
        if (!isRefusal(error)) return { status: 'unconfirmed', purchases };
        outcome = { status: 'refused', message: getErrorMessage(error) };
      }
    }
    return outcome;
  }

  async function performRequest(request: PurchaseRequest): Promise<PurchaseOutcome> {
    if (request.kind === 'confirm') return confirmPurchases(request.purchases);
    if (request.kind === 'restore') return confirmPurchases(await billing.restore());
    const result = await billing.purchase(request.plan, account.session.user.id);
    return result.status === 'purchased' ? confirmPurchases([result.purchase]) : result;
  }

  const { data, isError, isPending, variables, mutate } = useMutation({
    mutationFn: performRequest,
  });
  return {
    // Only the calls to the store reject.
    outcome: isError ? { status: 'storeFailed' } : data,
    runningRequest: isPending ? variables.kind : null,
    sendRequest: mutate,
  };
}
