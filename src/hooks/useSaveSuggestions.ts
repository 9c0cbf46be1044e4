import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { Sql } from '../db/LocalDatabase';
import { listCanvasItems, listOutfitViews } from '../db/outfitRepository';
import { readPlannedOutfits } from '../db/suggestionRepository';
import { createArrangedDraft, createSaveMutations } from '../domain/outfitDraft';
import { createOutfitSeed, type SuggestionDay } from '../domain/suggestions';
import type { Edit } from '../sync/Account';
import { useAssignOutfit } from './useAssignOutfit';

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
  /** Saves the outfit and plans it. Resolves to false when the user keeps that date's outfit. */
  planOutfit: (suggestion: SuggestedOutfit, date: string) => Promise<boolean>;
  /** Skips each day that has a plan by now, and resolves to the number of days that it planned. */
  savePlan: (suggestions: readonly SuggestedOutfit[], trip?: TripTarget) => Promise<number>;
}

/** A saved outfit of the same items is reused, so that a repeated outfit appears once in Outfits. */
async function findSavedOutfitId(
  sql: Sql,
  { itemIds }: SuggestedOutfit,
): Promise<string | undefined> {
  const items = await listCanvasItems(sql, itemIds);
  const similarOutfits = await listOutfitViews(sql, { itemId: itemIds[0] });
  return similarOutfits.find(
    (outfit) =>
      outfit.items.length === items.length && outfit.items.every(({ id }) => itemIds.includes(id)),
  )?.id;
}

export function useSaveSuggestions(): SuggestionSaver {
  const account = useAccount();
  const { clock } = useServices();
  const assignOutfit = useAssignOutfit();

  async function createOutfit(
    edit: Edit,
    outfitId: string,
    { day, itemIds }: SuggestedOutfit,
  ): Promise<string> {
    const items = await listCanvasItems(edit.transaction, itemIds);
    const draft = createArrangedDraft(outfitId, items, createOutfitSeed(day));
    const metadata = { canvasRevision: account.createId(), createdAt: clock.now().toISOString() };
    await edit.mutate(...createSaveMutations(draft, items, metadata));
    return outfitId;
  }

  async function planOutfit(suggestion: SuggestedOutfit, date: string): Promise<boolean> {
    const savedOutfitId = await findSavedOutfitId(account.database.reader, suggestion);
    if (savedOutfitId) return assignOutfit({ date, outfitId: savedOutfitId });
    const outfitId = account.createId();
    return assignOutfit({
      date,
      outfitId,
      createOutfit: (edit) => createOutfit(edit, outfitId, suggestion),
    });
  }

  return {
    planOutfit,
    savePlan: (suggestions, trip) =>
      account.edit(async (edit) => {
        const dates = suggestions.map(({ day }) => day.date);
        const plannedOutfits = await readPlannedOutfits(edit.transaction, dates);
        const openSuggestions = suggestions.filter(({ day }) => !plannedOutfits[day.date]);
        const outfitIds = new Set(trip?.plannedOutfitIds);
        for (const suggestion of openSuggestions) {
          const outfitId =
            (await findSavedOutfitId(edit.transaction, suggestion)) ??
            (await createOutfit(edit, account.createId(), suggestion));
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
