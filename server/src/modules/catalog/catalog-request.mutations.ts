import { matchRow } from '../../db/owned-rows.js';
import { MutationRejection, type MutationHandlers } from '../sync/mutation-handler.js';
import { isAlreadyCreated } from '../sync/row-checks.js';
import { replaceRequestOnItems } from './catalog-references.js';
import { findEntryIdByName } from './catalog.service.js';
import { catalogRequests } from './catalog.table.js';
import { normalizeName } from './normalize-name.js';

export const catalogRequestMutationHandlers: MutationHandlers<'catalogRequest'> = {
  async 'catalogRequest.create'(context, { rowId, args }) {
    if (await isAlreadyCreated(context, 'catalogRequest', catalogRequests, rowId)) return;
    const entryId = await findEntryIdByName(context.transaction, args.kind, args.name);
    const insertion = await context.transaction
      .insert(catalogRequests)
      .values({
        ...args,
        userId: context.userId,
        id: rowId,
        normalizedName: normalizeName(args.name),
        status: entryId ? 'approved' : 'pending',
        entryId,
        createdAt: new Date(args.createdAt),
      })
      .onConflictDoNothing();
    if (insertion.rowCount === 0) {
      throw new MutationRejection(
        'already_requested',
        `${args.kind} "${args.name}" is already requested`,
      );
    }
  },

  async 'catalogRequest.delete'(context, { rowId }) {
    const deletion = await context.transaction
      .delete(catalogRequests)
      .where(matchRow(catalogRequests, context.userId, rowId));
    if (deletion.rowCount === 1) await replaceRequestOnItems(context, rowId, null);
  },
};
