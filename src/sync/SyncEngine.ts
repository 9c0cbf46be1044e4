import { isSessionEnded, NetworkError, type ApiError } from '../api/errors';
import { deleteExpiredData } from './deleteExpiredData';
import { runSyncStep } from './runSyncStep';
import type { SyncContext } from './SyncContext';
import { TaskLoop, type StepOutcome } from './TaskLoop';
import { downloadNextMedia } from './transferMedia';

export interface ConnectionStatus {
  isOffline: boolean;
  /** Why the last attempt failed, unless the cause was the network. */
  error: unknown;
}

/** Synchronizes the local database with the server while it is started. */
export class SyncEngine {
  private status: ConnectionStatus = { isOffline: false, error: null };
  private readonly statusListeners = new Set<() => void>();
  private readonly syncLoop = new TaskLoop(
    () => this.sync(),
    (error) => this.handleError(error),
  );
  // Downloads have their own loop, so that thousands of them never delay an edit.
  private readonly downloadLoop = new TaskLoop(
    () => this.download(),
    (error) => this.handleError(error),
  );

  constructor(
    private readonly context: SyncContext,
    private readonly onSessionEnded: (error: ApiError) => void,
  ) {}

  start(): void {
    this.syncLoop.start();
    this.downloadLoop.start();
  }

  async stop(): Promise<void> {
    await Promise.all([this.syncLoop.stop(), this.downloadLoop.stop()]);
  }

  readonly requestSync = (): void => this.syncLoop.requestRun();

  readonly handleConnectivityChange = (isConnected: boolean): void => {
    if (!isConnected) this.setStatus({ isOffline: true, error: null });
    // The outcome of a request decides, also over a step that was already running.
    this.requestSync();
  };

  readonly getStatus = (): ConnectionStatus => this.status;

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  private async sync(): Promise<StepOutcome> {
    const outcome = await runSyncStep(this.context);
    this.setStatus({ isOffline: false, error: null });
    this.downloadLoop.requestRun();
    return outcome;
  }

  private async download(): Promise<StepOutcome> {
    // Cleanup comes first, because a full disk makes every download fail.
    await deleteExpiredData(this.context);
    return (await downloadNextMedia(this.context)) ? 'continue' : 'idle';
  }

  private handleError(error: unknown): void {
    if (isSessionEnded(error)) {
      this.onSessionEnded(error);
      return;
    }
    const isOffline = error instanceof NetworkError;
    this.setStatus({ isOffline, error: isOffline ? null : error });
  }

  private setStatus(status: ConnectionStatus): void {
    if (status.isOffline === this.status.isOffline && status.error === this.status.error) return;
    this.status = status;
    this.statusListeners.forEach((listener) => listener());
  }
}
