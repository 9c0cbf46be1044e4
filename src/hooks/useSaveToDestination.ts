import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { formatCalendarDate } from '../domain/dates';
import type { OutfitDestination } from '../domain/outfitDraft';
import type { Edit } from '../sync/Account';
import { useAssignOutfit } from './useAssignOutfit';

type SaveOutfit = (outfitId: string, writeOutfit: (edit: Edit) => Promise<void>) => Promise<string>;

/**
 * The returned function runs `writeOutfit` and adds the outfit to `destination` in one transaction,
 * and resolves to the confirmation message. When the user declines to replace a worn outfit, it
 * saves the outfit without planning it.
 */
export function useSaveToDestination({ date, collectionId }: OutfitDestination = {}): SaveOutfit {
  const account = useAccount();
  const { languageTag } = useServices().locale;
  const assignOutfit = useAssignOutfit();

  return async (outfitId, writeOutfit) => {
    if (date) {
      const assignment = { date, outfitId, isPlanVisible: true, createOutfit: writeOutfit };
      if (await assignOutfit(assignment))
        return `Saved and planned for ${formatCalendarDate(date, 'shortWeekday', languageTag)}`;
    }

    await account.edit(async (edit) => {
      await writeOutfit(edit);
      if (collectionId)
        await edit.mutate({
          type: 'collection.addOutfit',
          rowId: collectionId,
          args: { outfitId },
        });
    });
    return collectionId ? 'Saved and added to the collection' : 'Outfit saved';
  };
}
