import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeBilling, STORE_PURCHASE } from '../../../test/fakes/createFakeBilling';
import { createStoreBilling, type BillingModule } from './storeBilling';

function subscribe(getPurchases: BillingModule['getPurchases']) {
  const listener = jest.fn();
  const nativeModule = {
    ...createFakeBilling(),
    getPurchases,
    addListener: () => ({ remove: () => undefined }),
  };
  return { listener, unsubscribe: createStoreBilling(nativeModule).onEntitlementChange(listener) };
}

describe('createStoreBilling().onEntitlementChange', () => {
  it('reports a purchase that was interrupted before the launch', async () => {
    const { listener } = subscribe(async () => [STORE_PURCHASE]);

    await waitFor(() => expect(listener).toHaveBeenCalledWith(STORE_PURCHASE));
  });

  it('asks an unreachable store again when the app becomes active', async () => {
    const getPurchases = jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue([STORE_PURCHASE]);
    const { listener } = subscribe(getPurchases);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    await waitFor(() => expect(listener).toHaveBeenCalledWith(STORE_PURCHASE));
  });

  it('reports nothing after the account has unsubscribed', async () => {
    const { listener, unsubscribe } = subscribe(async () => [STORE_PURCHASE]);

    unsubscribe();
    await new Promise((resolve) => setTimeout(resolve));

    expect(listener).not.toHaveBeenCalled();
  });
});
