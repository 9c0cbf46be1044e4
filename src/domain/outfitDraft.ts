import { arrangePieces } from './canvas/arrange';
import type { CanvasItem } from './canvas/geometry';
import { addPiece, sortByLayer } from './canvas/pieces';
import { getChangedFields } from './changedFields';
import type { Background, CanvasPiece, Outfit } from './entities';
import type { MutationInput } from './mutations/mutation';
import { createCopyName, createDefaultOutfitName } from './outfitName';

/** The `tile` color of the light theme. A background is stored, so it ignores the color scheme. */
export const DEFAULT_BACKGROUND: Background = { type: 'color', value: '#f2f0e8' };

export type OutfitDetails = Pick<
  Outfit,
  | 'name'
  | 'occasion'
  | 'tempMinC'
  | 'tempMaxC'
  | 'inspirationImages'
  | 'shoppingLinks'
  | 'modelPreviewKey'
  | 'modelPreviewItemIds'
>;
export type ModelPreviewFields = Pick<Outfit, 'modelPreviewKey' | 'modelPreviewItemIds'>;
export type Canvas = Pick<Outfit, 'background' | 'pieces'>;

export interface OutfitContent {
  /** `name` is empty until the user enters one. */
  details: OutfitDetails;
  canvas: Canvas;
}

/** An outfit in the editor. */
export interface OutfitDraft extends OutfitContent {
  outfitId: string;
  source: Outfit['source'];
  /** The saved outfit as the editor opened it, or null for a new outfit. */
  base: Outfit | null;
}

const EMPTY_CONTENT: OutfitContent = {
  details: {
    name: '',
    occasion: 'casual',
    tempMinC: null,
    tempMaxC: null,
    inspirationImages: [],
    shoppingLinks: [],
    modelPreviewKey: null,
    modelPreviewItemIds: [],
  },
  canvas: { background: DEFAULT_BACKGROUND, pieces: [] },
};

function getOutfitContent(outfit: Outfit): OutfitContent {
  const { name, occasion, tempMinC, tempMaxC, inspirationImages, shoppingLinks } = outfit;
  const { modelPreviewKey, modelPreviewItemIds, background, pieces } = outfit;
  return {
    details: {
      name,
      occasion,
      tempMinC,
      tempMaxC,
      inspirationImages,
      shoppingLinks,
      modelPreviewKey,
      modelPreviewItemIds,
    },
    canvas: { background, pieces },
  };
}

export type OutfitSeed = Partial<
  Pick<Outfit, 'name' | 'occasion' | 'tempMinC' | 'tempMaxC' | 'source'>
>;

/** Names a saved outfit or a draft, or else the content of a new outfit. */
export interface DraftRequest extends OutfitSeed {
  outfitId?: string;
  itemIds?: string[];
}

/** The day or the collection that a new outfit is added to when it is saved. */
export interface OutfitDestination {
  date?: string;
  collectionId?: string;
}

/** A single item starts an outfit, so it leaves room for the next pieces instead of filling the canvas. */
function createInitialPieces(items: readonly CanvasItem[]): CanvasPiece[] {
  return items.length === 1 ? addPiece([], items[0]) : arrangePieces(items);
}

export function createArrangedDraft(
  outfitId: string,
  items: readonly CanvasItem[],
  seed: OutfitSeed,
): OutfitDraft {
  const {
    name = '',
    occasion = 'casual',
    tempMinC = null,
    tempMaxC = null,
    source = 'manual',
  } = seed;
  return {
    outfitId,
    source,
    base: null,
    details: { ...EMPTY_CONTENT.details, name, occasion, tempMinC, tempMaxC },
    canvas: { ...EMPTY_CONTENT.canvas, pieces: createInitialPieces(items) },
  };
}

export function createDraftFromOutfit(outfit: Outfit): OutfitDraft {
  return { outfitId: outfit.id, source: outfit.source, base: outfit, ...getOutfitContent(outfit) };
}

export function createCopyDraft(outfit: Outfit, outfitId: string): OutfitDraft {
  const { details, canvas } = getOutfitContent(outfit);
  return {
    outfitId,
    source: outfit.source,
    base: null,
    canvas,
    details: { ...details, name: createCopyName(outfit.name) },
  };
}

function serializeCanvas({ background, pieces }: Canvas): string {
  const layers = sortByLayer(pieces).map(({ itemId, x, y, scale, rotation }) => [
    itemId,
    x,
    y,
    scale,
    rotation,
  ]);
  return JSON.stringify([background.value, layers]);
}

function getBaseContent({ base }: OutfitDraft): OutfitContent {
  return base ? getOutfitContent(base) : EMPTY_CONTENT;
}

function hasCanvasChanged(draft: OutfitDraft): boolean {
  return serializeCanvas(draft.canvas) !== serializeCanvas(getBaseContent(draft).canvas);
}

function getChangedDetails(draft: OutfitDraft): Partial<OutfitDetails> {
  return getChangedFields(getBaseContent(draft).details, draft.details);
}

export function hasUnsavedChanges(draft: OutfitDraft): boolean {
  return hasCanvasChanged(draft) || Object.keys(getChangedDetails(draft)).length > 0;
}

interface SaveMetadata {
  canvasRevision: string;
  createdAt: string;
}

/**
 * Sends only what changed, so that edits to other fields on another device survive.
 * An outfit without a name is named after `items`.
 */
export function createSaveMutations(
  draft: OutfitDraft,
  items: readonly CanvasItem[],
  { canvasRevision, createdAt }: SaveMetadata,
): MutationInput[] {
  const { outfitId: rowId, base, canvas, source } = draft;
  const details = { ...draft.details, name: draft.details.name || createDefaultOutfitName(items) };
  if (!base) {
    return [
      {
        type: 'outfit.create',
        rowId,
        args: { ...details, ...canvas, canvasRevision, source, createdAt },
      },
    ];
  }

  const mutations: MutationInput[] = [];
  const changedDetails = getChangedDetails({ ...draft, details });
  if (Object.keys(changedDetails).length > 0) {
    mutations.push({ type: 'outfit.update', rowId, args: changedDetails });
  }
  // Saving the canvas is also what clears "missing piece".
  if (hasCanvasChanged(draft) || base.missingPieceCount > 0) {
    const args = { ...canvas, canvasRevision, baseCanvasRevision: base.canvasRevision };
    mutations.push({ type: 'outfit.saveCanvas', rowId, args });
  }
  return mutations;
}
