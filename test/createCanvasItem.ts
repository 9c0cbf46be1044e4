import type { CanvasItem } from '../src/domain/canvas/geometry';
import type { CanvasPiece, Category } from '../src/domain/entities';

export function createCanvasItem(
  category: Category,
  overrides: Partial<CanvasItem> = {},
): CanvasItem {
  return {
    id: category,
    name: category,
    category,
    garmentType: null,
    photoKey: category,
    aspectRatio: 1,
    isBackgroundRemoved: true,
    ...overrides,
  };
}

export function createPiece(itemId: string, overrides: Partial<CanvasPiece> = {}): CanvasPiece {
  return { itemId, x: 0.5, y: 0.5, scale: 1, rotation: 0, z: 0, ...overrides };
}
