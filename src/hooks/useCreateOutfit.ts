import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { listCanvasItems } from '../db/outfitRepository';
import { createArrangedDraft, createSaveMutations, type OutfitSeed } from '../domain/outfitDraft';

interface NewOutfit extends OutfitSeed {
  itemIds: readonly string[];
}

/** The returned function saves an outfit with the Arrange layout and resolves to its id. */
export function useCreateOutfit(): (outfit: NewOutfit) => Promise<string> {
  const account = useAccount();
  const { clock } = useServices();

  return ({ itemIds, ...seed }) =>
    account.edit(async ({ transaction, mutate }) => {
      const items = await listCanvasItems(transaction, itemIds);
      const draft = createArrangedDraft(account.createId(), items, seed);
      await mutate(
        ...createSaveMutations(draft, items, {
          canvasRevision: account.createId(),
          createdAt: clock.now().toISOString(),
        }),
      );
      return draft.outfitId;
    });
}
