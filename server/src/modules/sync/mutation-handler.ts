import type { Entity } from './entity.js';
import type { Mutation, RejectionCode } from './sync.schemas.js';
import type { UserTransaction } from './user-transaction.js';

export type MutationType = Mutation['type'];
export type MutationByType = { [Each in Mutation as Each['type']]: Each };

/**
 * One handler for each mutation of `Target`. Sync records the change of the mutation's own row; a
 * handler calls `recordChanges` only for the other rows that it affects.
 */
export type MutationHandlers<Target extends Entity> = {
  [Type in Extract<MutationType, `${Target}.${string}`>]: (
    context: UserTransaction,
    mutation: MutationByType[Type],
  ) => Promise<void>;
};

/** Rolls back one mutation and reports `code` in its result. The rest of the batch continues. */
export class MutationRejection extends Error {
  override readonly name = 'MutationRejection';

  constructor(
    readonly code: RejectionCode,
    detail: string,
  ) {
    super(detail);
  }
}
