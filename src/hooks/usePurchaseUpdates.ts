import { useEffect } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { deliverPurchase } from '../sync/deliverPurchase';

/** Sends the server every purchase that the store reports while the user is signed in. */
export function usePurchaseUpdates(): void {
  const account = useAccount();
  const { billing } = useServices();

  useEffect(
    () =>
      billing.onEntitlementChange((purchase) => {
        // After a failure the store reports the purchase again, and Restore shows the cause.
        void Promise.allSettled([deliverPurchase(account, billing, purchase)]);
      }),
    [account, billing],
  );
}
