import {
  focusManager,
  QueryClient,
  QueryClientProvider,
  type QueryFilters,
} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import type { Account } from '../sync/Account';
import { useServices } from './ServicesContext';

interface Props extends PropsWithChildren {
  account: Account;
}

const AccountContext = createContext<Account | null>(null);

/** Local queries run offline, and stay fresh until one of their tables is written. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function invalidateTables(queryClient: QueryClient, writtenTableNames: ReadonlySet<string>): void {
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      Array.isArray(meta?.tableNames) &&
      meta.tableNames.some((name) => writtenTableNames.has(name)),
  };
  // Invalidation alone does not restart a first read, whose outdated result would then count as fresh.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}

/** Give it the user id as `key`, so that no cached query outlives its account. */
export function AccountProvider({ account, children }: Props): ReactElement {
  const { networkMonitor } = useServices();
  const [queryClient] = useState(createQueryClient);
  const { database, syncEngine } = account;

  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () => database.subscribe((tableNames) => invalidateTables(queryClient, tableNames)),
    [database, queryClient],
  );
  useEffect(
    () => networkMonitor.subscribe(syncEngine.handleConnectivityChange),
    [networkMonitor, syncEngine],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') syncEngine.requestSync();
    });
    return () => subscription.remove();
  }, [syncEngine]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called below AccountProvider');
  return account;
}
