import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { PurchaseOutcome } from '../../hooks/usePurchaseFlow';
import { Banner } from '../common/Banner';

interface Props {
  outcome: PurchaseOutcome;
}

export function PurchaseNotice({ outcome }: Props): ReactElement | null {
  const { storeName } = useServices().billing;

  switch (outcome.status) {
    case 'subscribed':
    case 'cancelled':
      return null;
    case 'pending':
      return (
        <Banner
          tone="accent"
          icon="clock-outline"
          message="Your payment is waiting for approval. Pleat Plus starts as soon as it goes through."
        />
      );
    case 'unconfirmed':
      return (
        <Banner
          tone="danger"
          message="Your purchase is safe, but we couldn't reach Pleat to switch it on. Retrying costs nothing."
        />
      );
    case 'noSubscription':
      return <Banner message={`We found no active subscription in ${storeName}.`} />;
    case 'storeFailed':
      return (
        <Banner
          tone="danger"
          message={`That didn't go through. Check your connection and payment method.`}
        />
      );
    case 'refused':
      return <Banner tone="danger" message={outcome.message} />;
  }
}
