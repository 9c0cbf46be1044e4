import { focusManager, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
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

/** Cancelling an active read would starve it under continuous writes, so it is repeated afterwards. */
async function invalidateAfterActiveRead(queryClient: QueryClient, query: Query): Promise<void> {
  if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
}

function invalidateTables(queryClient: QueryClient, writtenTableNames: ReadonlySet<string>): void {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ meta }) =>
      Array.isArray(meta?.tableNames) &&
      meta.tableNames.some((name) => writtenTableNames.has(name)),
  });
  for (const query of queries) void invalidateAfterActiveRead(queryClient, query);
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
