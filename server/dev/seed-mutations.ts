import { createHash, randomUUID } from 'node:crypto';
import { applyMutations } from '../src/modules/sync/apply-mutations.js';
import type { MutationByType, MutationType } from '../src/modules/sync/mutation-handler.js';
import type { MutationResult, SyncRequest } from '../src/modules/sync/sync.schemas.js';
import type { CoreServices } from '../src/services.js';

export type SeedMutation = SyncRequest['mutations'][number];

export function buildMutation<Type extends MutationType>(
  type: Type,
  rowId: string,
  args: MutationByType[Type]['args'],
): SeedMutation {
  return { id: randomUUID(), type, rowId, args };
}

/** Returns the same UUID for the same name, so that a repeated seed finds its rows. */
export function deriveRowId(name: string): string {
  const hash = createHash('sha256').update(name).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export function assertAllApplied(results: MutationResult[]): void {
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw new Error(`mutation rejected with ${rejection.code}: ${rejection.detail}`);
}

export async function applySeedMutations(
  services: CoreServices,
  userId: string,
  mutations: SeedMutation[],
): Promise<void> {
  assertAllApplied(await applyMutations(services, userId, mutations));
}
