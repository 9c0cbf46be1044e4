import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { listCanvasItems, listOutfitViews } from '../db/outfitRepository';
import { readPlannedOutfits } from '../db/suggestionRepository';
import { createArrangedDraft, createSaveMutations } from '../domain/outfitDraft';
import { createOutfitSeed, type SuggestionDay } from '../domain/suggestions';
import type { Edit } from '../sync/Account';

export interface SuggestedOutfit {
  day: SuggestionDay;
  itemIds: readonly string[];
}

interface TripTarget {
  collectionId: string;
  /** The outfits that are already planned for days of the trip. They need packing too. */
  plannedOutfitIds: readonly string[];
}

interface SuggestionSaver {
  /** Resolves to the id of the outfit. */
  saveOutfit: (suggestion: SuggestedOutfit) => Promise<string>;
  /** Skips each day that has a plan by now, and resolves to the number of days that it planned. */
  savePlan: (suggestions: readonly SuggestedOutfit[], trip?: TripTarget) => Promise<number>;
}

export function useSaveSuggestions(): SuggestionSaver {
  const account = useAccount();
  const { clock } = useServices();

  /** Reuses a saved outfit of the same items, so that a repeated outfit appears once in Outfits. */
  async function findOrCreateOutfit(
    edit: Edit,
    { day, itemIds }: SuggestedOutfit,
  ): Promise<string> {
    const items = await listCanvasItems(edit.transaction, itemIds);
    const similarOutfits = await listOutfitViews(edit.transaction, { itemId: itemIds[0] });
    const savedOutfit = similarOutfits.find(
      (outfit) =>
        outfit.items.length === items.length &&
        outfit.items.every(({ id }) => itemIds.includes(id)),
    );
    if (savedOutfit) return savedOutfit.id;

    const draft = createArrangedDraft(account.createId(), items, createOutfitSeed(day));
    const metadata = { canvasRevision: account.createId(), createdAt: clock.now().toISOString() };
    await edit.mutate(...createSaveMutations(draft, items, metadata));
    return draft.outfitId;
  }

  return {
    saveOutfit: (suggestion) => account.edit((edit) => findOrCreateOutfit(edit, suggestion)),
    savePlan: (suggestions, trip) =>
      account.edit(async (edit) => {
        const dates = suggestions.map(({ day }) => day.date);
        const plannedOutfits = await readPlannedOutfits(edit.transaction, dates);
        const openSuggestions = suggestions.filter(({ day }) => !plannedOutfits[day.date]);
        const outfitIds = new Set(trip?.plannedOutfitIds);
        for (const suggestion of openSuggestions) {
          const outfitId = await findOrCreateOutfit(edit, suggestion);
          await edit.mutate({
            type: 'planEntry.assign',
            rowId: suggestion.day.date,
            args: { outfitId },
          });
          outfitIds.add(outfitId);
        }
        if (trip) {
          for (const outfitId of outfitIds)
            await edit.mutate({
              type: 'collection.addOutfit',
              rowId: trip.collectionId,
              args: { outfitId },
            });
        }
        return openSuggestions.length;
      }),
  };
}
