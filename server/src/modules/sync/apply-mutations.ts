import { z } from 'zod';
import { describeIssues } from '../../http/validation.js';
import type { CoreServices } from '../../services.js';
import type { Entity } from './entity.js';
import { MutationRejection, type MutationByType, type MutationType } from './mutation-handler.js';
import { loadChanges } from './read-changes.js';
import { MUTATION_HANDLERS } from './registry.js';
import {
  changeSchema,
  mutationSchema,
  type MutationResult,
  type SyncRequest,
} from './sync.schemas.js';
import { processedMutations } from './sync.table.js';
import { recordChanges, withUserLock, type UserTransaction } from './user-transaction.js';

type MutationEnvelope = SyncRequest['mutations'][number];

const entitySchema = z.enum(changeSchema.options.map((option) => option.shape.entity.value));

function getEntity(type: MutationType): Entity {
  return entitySchema.parse(type.split('.')[0]);
}

function runHandler<Type extends MutationType>(
  context: UserTransaction,
  type: Type,
  mutation: MutationByType[Type],
): Promise<void> {
  return MUTATION_HANDLERS[type](context, mutation);
}

async function applyMutation(context: UserTransaction, envelope: MutationEnvelope): Promise<void> {
  const { data: mutation, error } = mutationSchema.safeParse(envelope);
  if (error) throw new MutationRejection('invalid_mutation', describeIssues(error));

  const insertion = await context.transaction
    .insert(processedMutations)
    .values({ userId: context.userId, id: mutation.id })
    .onConflictDoNothing();
  if (insertion.rowCount === 1) await runHandler(context, mutation.type, mutation);
  // Also after a replay or a no-op: the device has edited its copy and needs the server's row.
  await recordChanges(context, getEntity(mutation.type), [mutation.rowId]);
}

async function describeRejection(
  { transaction, userId }: UserTransaction,
  envelope: MutationEnvelope,
  { code, message }: MutationRejection,
): Promise<MutationResult> {
  const result = { id: envelope.id, status: 'rejected' as const, code, detail: message };
  const schema = mutationSchema.options.find((option) => option.shape.type.value === envelope.type);
  const rowId = schema?.shape.rowId.safeParse(envelope.rowId).data;
  if (!schema || !rowId) return result;
  const [current] = await loadChanges(transaction, userId, getEntity(schema.shape.type.value), [
    rowId,
  ]);
  return { ...result, current };
}

async function applyOrReject(
  context: UserTransaction,
  envelope: MutationEnvelope,
): Promise<MutationResult> {
  try {
    // A rejection rolls back to this savepoint. That also removes the id, so a retry is applied.
    await context.transaction.transaction((savepoint) =>
      applyMutation({ ...context, transaction: savepoint }, envelope),
    );
    return { id: envelope.id, status: 'applied' };
  } catch (error) {
    if (error instanceof MutationRejection) return describeRejection(context, envelope, error);
    throw error;
  }
}

/** Applies the mutations in order, in one transaction, and each id at most once. */
export async function applyMutations(
  services: Pick<CoreServices, 'database' | 'clock'>,
  userId: string,
  envelopes: MutationEnvelope[],
): Promise<MutationResult[]> {
  if (envelopes.length === 0) return [];
  return withUserLock(services, userId, async (context) => {
    const results: MutationResult[] = [];
    for (const envelope of envelopes) results.push(await applyOrReject(context, envelope));
    return results;
  });
}
