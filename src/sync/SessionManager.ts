import { Mutex } from 'async-mutex';
import { createApiClient } from '../api/client';
import type { ApiError } from '../api/errors';
import type { Session } from '../domain/entities';
import type { Services } from '../services/Services';
import { Account, eraseAccount } from './Account';

const SESSION_KEY = 'session';

export type SessionEndReason = 'unauthorized' | 'account_deleted';

export type SessionState =
  | { status: 'loading' }
  /** `email` is the address of the account whose session the server rejected. */
  | { status: 'signedOut'; endReason: SessionEndReason | null; email?: string }
  | { status: 'signedIn'; account: Account }
  /** The stored session or its database could not be read. Nothing was written. */
  | { status: 'failed'; error: unknown };

/** Stores the session token, and opens and closes the account that it belongs to. */
export class SessionManager {
  private state: SessionState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {}

  readonly getState = (): SessionState => this.state;

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the account of the stored session, without the network. */
  readonly restoreSession = (): Promise<void> =>
    this.runTransition(async () => {
      const storedSession = await this.services.secureStore.get(SESSION_KEY);
      if (storedSession) await this.openAccount(JSON.parse(storedSession));
      else this.setState({ status: 'signedOut', endReason: null });
    });

  readonly startSession = (session: Session): Promise<void> =>
    this.runTransition(async () => {
      await this.services.secureStore.set(SESSION_KEY, JSON.stringify(session));
      await this.openAccount(session);
    });

  /** Keeps the local closet and its outbox for the account's next sign-in. */
  readonly signOut = async (): Promise<void> => {
    if (this.state.status !== 'signedIn') return;
    const api = createApiClient(this.services, { token: this.state.account.session.token });
    await this.endSession(null);
    // Signing out works offline. The token then stays valid on the server, but no device holds it.
    void Promise.allSettled([api.POST('/auth/sign-out')]);
  };

  /** Forgets the token. `account_deleted` also erases this device's copy of the account. */
  readonly endSession = (endReason: SessionEndReason | null): Promise<void> =>
    this.runTransition(async () => {
      if (this.state.status !== 'signedIn') return;
      const { account } = this.state;
      const email = endReason === 'unauthorized' ? account.session.user.email : undefined;
      this.setState({ status: 'signedOut', endReason, email });
      await account.close();
      await this.services.fileDownloader.deleteDownloads();
      // The token goes last, so that an interrupted erasure is repeated after the next launch.
      if (endReason === 'account_deleted')
        await eraseAccount(this.services, account.session.user.id);
      await this.services.secureStore.delete(SESSION_KEY);
    });

  /** Closes the account and keeps its session. */
  readonly close = (): Promise<void> =>
    this.runTransition(async () => {
      const { state } = this;
      this.setState({ status: 'loading' });
      if (state.status === 'signedIn') await state.account.close();
    });

  private async openAccount(session: Session): Promise<void> {
    if (this.state.status === 'signedIn') await this.state.account.close();
    const account = await Account.open(this.services, session, (error: ApiError) => {
      void this.endSession(error.code === 'account_deleted' ? 'account_deleted' : 'unauthorized');
    });
    this.setState({ status: 'signedIn', account });
    account.syncEngine.start();
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(transition)
      .catch((error: unknown) => this.setState({ status: 'failed', error }));
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
