import type { OutboxEntry } from '../db/outboxRepository';
import { isCreateMutation, isDeleteMutation } from '../domain/mutations/mutation';

/** Tracks the rows whose mutations cannot be applied yet, while reading the outbox in order. */
export class HeldRows {
  private readonly heldRowKeys = new Set<string>();
  private readonly uncreatedRowIds = new Set<string>();

  add({ entity, rowId, mutation }: OutboxEntry): void {
    this.heldRowKeys.add(`${entity}/${rowId}`);
    if (isCreateMutation(mutation)) this.uncreatedRowIds.add(rowId);
  }

  /** A delete depends on nothing: once applied, it replaces the held mutations of its row. */
  isBlocking({ entity, rowId, mutation, referencedIds }: OutboxEntry): boolean {
    if (isDeleteMutation(mutation)) return false;
    return (
      this.heldRowKeys.has(`${entity}/${rowId}`) ||
      referencedIds.some((id) => this.uncreatedRowIds.has(id))
    );
  }
}
