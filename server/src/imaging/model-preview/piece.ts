import type { Category, GarmentType } from '../../wardrobe/vocabulary.js';
import type { Texture } from './garment/texture.js';

export interface PieceKind {
  category: Category;
  garmentType: GarmentType | null;
}

export interface Piece extends PieceKind {
  texture: Texture;
}

/** A position on the figure, which holds one piece. */
export type Slot = Exclude<Category, 'accessory' | 'other'> | 'knitwear' | 'sunglasses' | 'hat';

const SLOT_BY_GARMENT_TYPE: Partial<Record<GarmentType, Slot>> = {
  sweater: 'knitwear',
  hoodie: 'knitwear',
  cardigan: 'knitwear',
  vest: 'knitwear',
  sunglasses: 'sunglasses',
  hat: 'hat',
  beanie: 'hat',
};

/** Returns null for a piece that has no position on the figure. */
export function getSlot({ category, garmentType }: PieceKind): Slot | null {
  const slot = garmentType && SLOT_BY_GARMENT_TYPE[garmentType];
  return slot ?? (category === 'accessory' || category === 'other' ? null : category);
}
