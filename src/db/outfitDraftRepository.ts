import type { CanvasItem } from '../domain/canvas/geometry';
import {
  createArrangedDraft,
  createDraftFromOutfit,
  type DraftRequest,
  type OutfitDraft,
} from '../domain/outfitDraft';
import type { Sql } from './LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from './localValueRepository';
import { findOutfitView, listCanvasItems } from './outfitRepository';

/** The drafts that were neither saved nor discarded, most recently edited first. */
export const OUTFIT_DRAFTS: LocalValue<OutfitDraft[]> = { key: 'outfitDrafts', defaultValue: [] };

export interface OpenedDraft {
  draft: OutfitDraft;
  items: CanvasItem[];
  isRestored: boolean;
}

/** Returns null when `request.outfitId` names neither a draft nor an outfit. */
export async function openDraft(
  sql: Sql,
  request: DraftRequest,
  newOutfitId: string,
): Promise<OpenedDraft | null> {
  const { outfitId, itemIds, ...seed } = request;
  const storedDrafts = itemIds ? [] : await readLocalValue(sql, OUTFIT_DRAFTS);
  const storedDraft = storedDrafts.find((draft) =>
    outfitId ? draft.outfitId === outfitId : draft.base === null,
  );
  if (storedDraft) {
    const pieceItemIds = storedDraft.canvas.pieces.map((piece) => piece.itemId);
    return {
      draft: storedDraft,
      items: await listCanvasItems(sql, pieceItemIds),
      isRestored: true,
    };
  }

  if (outfitId) {
    const outfit = await findOutfitView(sql, outfitId);
    return (
      outfit && { draft: createDraftFromOutfit(outfit), items: outfit.items, isRestored: false }
    );
  }
  const items = await listCanvasItems(sql, itemIds ?? []);
  return { draft: createArrangedDraft(newOutfitId, items, seed), items, isRestored: false };
}

async function listOtherDrafts(sql: Sql, outfitId: string): Promise<OutfitDraft[]> {
  return (await readLocalValue(sql, OUTFIT_DRAFTS)).filter((draft) => draft.outfitId !== outfitId);
}

export async function storeDraft(sql: Sql, draft: OutfitDraft): Promise<void> {
  await writeLocalValue(sql, OUTFIT_DRAFTS, [
    draft,
    ...(await listOtherDrafts(sql, draft.outfitId)),
  ]);
}

export async function deleteDraft(sql: Sql, outfitId: string): Promise<void> {
  await writeLocalValue(sql, OUTFIT_DRAFTS, await listOtherDrafts(sql, outfitId));
}
