import type { NavigationContainerRef } from '@react-navigation/native';
import { waitFor } from '@testing-library/react-native';

import type { RootRouteParams } from '../src/navigation/routes';
import type { Account } from '../src/sync/Account';
import { listOutboxMutations } from './testAccount';

/** Waits until the focused route is `name` and its parameters include `params`. */
export function waitForRoute(
  navigation: NavigationContainerRef<RootRouteParams>,
  name: string,
  params?: object,
) {
  return waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject(params ? { name, params } : { name }),
  );
}

/** Waits until the outbox has one unapplied mutation per element of `expectedMutations`, in order. */
export function waitForMutations(account: Account, expectedMutations: object[]) {
  return waitFor(async () =>
    expect(await listOutboxMutations(account)).toMatchObject(expectedMutations),
  );
}
