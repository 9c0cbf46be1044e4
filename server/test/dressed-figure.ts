import type { Category, GarmentType, ModelFigure } from '../src/wardrobe/vocabulary.js';
import { dressFigure } from '../src/imaging/model-preview/dress-figure.js';
import { FRAME_CENTER_X, FRAME_WIDTH } from '../src/imaging/model-preview/figures.js';
import { decodeTexture } from '../src/imaging/model-preview/garment/texture.js';
import { loadMannequin } from '../src/imaging/model-preview/mannequin.js';
import type { Piece } from '../src/imaging/model-preview/piece.js';
import { drawFlatGarment, type Outline } from './flat-garments.js';

export const BLUE = '#2040d0';
export const GREEN = '#20b030';

interface PieceOptions {
  garmentType?: GarmentType | null;
  color?: string;
  rotationDegrees?: number;
  details?: string;
}

export async function createPiece(
  category: Category,
  outline: Outline,
  { garmentType = null, color = BLUE, ...options }: PieceOptions = {},
): Promise<Piece> {
  const texture = await decodeTexture(await drawFlatGarment(outline, { color, ...options }));
  return { category, garmentType, texture };
}

export async function renderFigure(pieces: Piece[], figure: ModelFigure = 'feminineMedium') {
  const mannequin = await loadMannequin(figure);
  const { layer, wornPieces } = dressFigure(mannequin, 'sand', pieces);

  /** Names what the pixel shows, `offset` columns from the figure's axis. */
  function getSurface(offset: number, row: number) {
    const index = (Math.round(row) * FRAME_WIDTH + FRAME_CENTER_X + Math.round(offset)) * 4;
    const [red, green, blue, alpha] = layer.rgba.subarray(index, index + 4);
    if (alpha < 128) return 'backdrop';
    if (blue > 1.5 * red) return 'blue';
    if (green > 1.5 * red) return 'green';
    return red > 1.25 * blue ? 'skin' : 'baseLayer';
  }

  const { arm, trunk } = mannequin;
  return {
    ...mannequin.landmarks,
    mannequin,
    wornPieces,
    getSurface,
    getArmSurface: (row: number) => getSurface((arm.inner[row] + arm.outer[row]) / 2, row),
    getLegSurface: (row: number) => getSurface((trunk.inner[row] + trunk.outer[row]) / 2, row),
  };
}
