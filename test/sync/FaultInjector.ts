import type { SqliteDriver } from '../../src/services/SqliteDriver';
import { createProblemResponse } from '../fakes/FakeApi';

export const FAULT_KINDS = [
  'lostRequest',
  'lostResponse',
  'unauthorized',
  'serverError',
  'crash',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** How many requests succeed first. For `crash`, how many commits. */
  successCount: number;
}

export class InjectedCrash extends Error {}

/** Wraps a device's network and database. Once the fault occurs, it lasts until it is cleared. */
export class FaultInjector {
  fault: Fault | null = null;

  readonly fetch: typeof fetch = async (input, init) => {
    const { fault } = this;
    if (!fault || fault.kind === 'crash' || fault.successCount-- > 0) return fetch(input, init);

    if (fault.kind === 'unauthorized') return createProblemResponse(401, 'unauthorized');
    if (fault.kind === 'serverError') return createProblemResponse(503, 'service_unavailable');
    if (fault.kind === 'lostResponse') await (await fetch(input, init)).arrayBuffer();
    throw new TypeError(`Network request failed: ${fault.kind}`);
  };

  wrapDriver(driver: SqliteDriver): SqliteDriver {
    return {
      delete: (fileName) => driver.delete(fileName),
      open: async (fileName) => {
        const connection = await driver.open(fileName);
        const execute = async (sql: string) => {
          const { fault } = this;
          if (sql === 'COMMIT' && fault?.kind === 'crash' && fault.successCount-- <= 0)
            throw new InjectedCrash();
          return connection.execute(sql);
        };
        return { ...connection, execute };
      },
    };
  }
}
