import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { SessionManager, type SessionState } from '../sync/SessionManager';
import { useServices } from './ServicesContext';

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const sessionManager = useMemo(() => new SessionManager(services), [services]);

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);

  return <SessionContext value={sessionManager}>{children}</SessionContext>;
}

type SessionActions = Pick<
  SessionManager,
  'restoreSession' | 'startSession' | 'signOut' | 'endSession'
>;

export function useSession(): SessionActions & { state: SessionState } {
  const sessionManager = useContext(SessionContext);
  if (!sessionManager) throw new Error('useSession must be called below SessionProvider');

  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const { restoreSession, startSession, signOut, endSession } = sessionManager;
  return { state, restoreSession, startSession, signOut, endSession };
}
