import { createApiClient, type ApiClient } from '../api/client';
import type { ApiError } from '../api/errors';
import { insertAiJob } from '../db/aiJobRepository';
import { LocalDatabase, type Sql } from '../db/LocalDatabase';
import type { OutboxEntry } from '../db/outboxRepository';
import type { AiJobRequest, Session } from '../domain/entities';
import type { MutationInput } from '../domain/mutations/mutation';
import type { Services } from '../services/Services';
import { MediaLibrary } from './MediaLibrary';
import { recordMutation } from './recordMutation';
import { discardEntry, retryEntry } from './rejectedEntries';
import type { SyncContext } from './SyncContext';
import { SyncEngine } from './SyncEngine';

// A photo or a full page of changes can take this long on a weak connection.
const TRANSFER_TIMEOUT_MS = 60_000;

export type AccountServices = Pick<
  Services,
  | 'apiUrl'
  | 'fetch'
  | 'clock'
  | 'cryptography'
  | 'fileStore'
  | 'locale'
  | 'photoProcessor'
  | 'sqliteDriver'
>;

/** Writes that commit together. */
export interface Edit {
  transaction: Sql;
  mutate(...mutations: MutationInput[]): Promise<void>;
  /** Returns the id of the job. */
  requestAiJob(request: AiJobRequest): Promise<string>;
}

const getDatabaseName = (userId: string): string => `account-${userId}.db`;
const getMediaDirectory = (userId: string): string => `media/${userId}`;

/** Deletes this device's copy of an account. The account must be closed. */
export async function eraseAccount(services: AccountServices, userId: string): Promise<void> {
  await services.fileStore.delete(getMediaDirectory(userId));
  await services.sqliteDriver.delete(getDatabaseName(userId));
}

/** The signed-in account's data on this device. Every write resolves without the network. */
export class Account {
  /** For requests that a screen waits for. */
  readonly api: ApiClient;
  readonly media: MediaLibrary;
  readonly syncContext: SyncContext;
  readonly syncEngine: SyncEngine;
  private readonly abortController = new AbortController();

  private constructor(
    private readonly services: AccountServices,
    readonly session: Session,
    readonly database: LocalDatabase,
    onSessionEnded: (error: ApiError) => void,
  ) {
    const { clock, locale } = services;
    const clientOptions = { token: session.token, signal: this.abortController.signal };
    const transferApi = createApiClient(services, {
      ...clientOptions,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    this.api = createApiClient(services, clientOptions);
    this.media = new MediaLibrary(services, transferApi, getMediaDirectory(session.user.id));
    this.syncContext = { api: transferApi, database, media: this.media, clock, locale };
    this.syncEngine = new SyncEngine(this.syncContext, onSessionEnded);
  }

  /** Opens the account's database. Sync begins with `syncEngine.start()`. */
  static async open(
    services: AccountServices,
    session: Session,
    onSessionEnded: (error: ApiError) => void,
  ): Promise<Account> {
    const connection = await services.sqliteDriver.open(getDatabaseName(session.user.id));
    return new Account(services, session, await LocalDatabase.open(connection), onSessionEnded);
  }

  createId(): string {
    return this.services.cryptography.createUuid();
  }

  /** Runs `operation` in one transaction, then starts a sync. */
  async edit<Result>(operation: (edit: Edit) => Promise<Result>): Promise<Result> {
    const result = await this.database.write((transaction) =>
      operation(this.createEdit(transaction)),
    );
    this.syncEngine.requestSync();
    return result;
  }

  mutate(...mutations: MutationInput[]): Promise<void> {
    return this.edit((edit) => edit.mutate(...mutations));
  }

  requestAiJob(request: AiJobRequest): Promise<string> {
    return this.edit((edit) => edit.requestAiJob(request));
  }

  retryRejectedChange(entry: OutboxEntry): Promise<void> {
    return this.edit(({ transaction }) => retryEntry(transaction, entry));
  }

  discardRejectedChange(entry: OutboxEntry): Promise<void> {
    return this.edit(({ transaction }) => discardEntry(transaction, entry, this.createId()));
  }

  async close(): Promise<void> {
    this.abortController.abort();
    await this.syncEngine.stop();
    await this.database.close();
  }

  private createEdit(transaction: Sql): Edit {
    return {
      transaction,
      mutate: async (...mutations) => {
        for (const mutation of mutations)
          await recordMutation(transaction, { ...mutation, id: this.createId() });
      },
      requestAiJob: async (request) => {
        const id = this.createId();
        const itemId = 'itemId' in request ? request.itemId : null;
        const createdAt = this.services.clock.now().toISOString();
        await insertAiJob(transaction, { id, request, itemId, state: 'unsent', createdAt });
        return id;
      },
    };
  }
}
