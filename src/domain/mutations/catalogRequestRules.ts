import type { EntityRules } from './mutation';

export const catalogRequestRules: EntityRules<'catalogRequest'> = {
  applyMutation(request, mutation) {
    if (mutation.type === 'catalogRequest.delete') return null;
    return request ?? { id: mutation.rowId, ...mutation.args, status: 'pending', entryId: null };
  },
};
