import type { EntityRules } from './mutation';

export const planEntryRules: EntityRules<'planEntry'> = {
  applyMutation: (_planEntry, mutation) =>
    mutation.type === 'planEntry.assign' ? { date: mutation.rowId, ...mutation.args } : null,
  getReferencedIds: (planEntry) => [planEntry.outfitId],
};

export const wearDayRules: EntityRules<'wearDay'> = {
  applyMutation(wearDay, mutation) {
    if (mutation.type === 'wearDay.delete') return null;
    const itemIds = [...new Set([...(wearDay?.itemIds ?? []), ...mutation.args.itemIds])];
    return { date: mutation.rowId, outfitId: mutation.args.outfitId, itemIds };
  },
  getReferencedIds: (wearDay) => [wearDay.outfitId, ...wearDay.itemIds],
};
