import type { Outfit } from '../entities';
import type { EntityMutations, EntityRules } from './mutation';

function applyMutation(outfit: Outfit | null, mutation: EntityMutations['outfit']): Outfit | null {
  switch (mutation.type) {
    case 'outfit.create':
      return (
        outfit ?? {
          id: mutation.rowId,
          ...mutation.args,
          thumbnailKey: null,
          thumbnailSignature: null,
          missingPieceCount: 0,
        }
      );
    case 'outfit.update':
    case 'outfit.setThumbnail':
      return outfit && { ...outfit, ...mutation.args };
    case 'outfit.saveCanvas': {
      const { canvasRevision, background, pieces } = mutation.args;
      return outfit && { ...outfit, canvasRevision, background, pieces, missingPieceCount: 0 };
    }
    case 'outfit.delete':
      return null;
  }
}

function getMediaKeys(outfit: Outfit): string[] {
  return [
    outfit.thumbnailKey,
    outfit.modelPreviewKey,
    outfit.background.type === 'image' ? outfit.background.value : null,
    ...outfit.inspirationImages.map((image) => image.photoKey),
  ].filter((key) => key !== null);
}

export const outfitRules: EntityRules<'outfit'> = {
  applyMutation,
  getReferencedIds: (outfit) => [
    ...outfit.pieces.map((piece) => piece.itemId),
    ...outfit.modelPreviewItemIds,
  ],
  getMediaKeys,
  getDisplayedMediaKeys: getMediaKeys,
};
