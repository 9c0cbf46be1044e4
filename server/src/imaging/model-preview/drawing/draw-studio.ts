import sharp from 'sharp';
import { FRAME_CENTER_X, FRAME_HEIGHT, FRAME_WIDTH, SOLE_ROW } from '../figures.js';
import type { Texture } from '../garment/texture.js';
import type { Bounds } from '../geometry.js';
import type { Piece } from '../piece.js';
import { centerBounds, createSpriteLayer, fitSpriteSize } from './draw-sprite.js';
import type { Layer } from './layer.js';
import { drawLayerWithShadow } from './shadow.js';

const STUDIO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}">
  <linearGradient id="sweep" x2="0" y2="1">
    <stop offset="0" stop-color="#e6e1d6"/><stop offset="0.8" stop-color="#dcd6c9"/>
    <stop offset="0.88" stop-color="#e4dfd4"/><stop offset="1" stop-color="#ece8df"/>
  </linearGradient>
  <radialGradient id="light">
    <stop offset="0" stop-color="#fff" stop-opacity="0.4"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="shadow">
    <stop offset="0" stop-color="#3a3226" stop-opacity="0.36"/><stop offset="0.5" stop-color="#3a3226" stop-opacity="0.18"/>
    <stop offset="1" stop-color="#3a3226" stop-opacity="0"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#sweep)"/>
  <ellipse cx="45%" cy="38%" rx="60%" ry="48%" fill="url(#light)"/>
  <ellipse cx="${FRAME_CENTER_X + 12}" cy="${SOLE_ROW - 14}" rx="220" ry="46" fill="url(#shadow)"/>
</svg>`;

/** The margins left and right of the figure. */
const COLUMN = {
  centerOffset: 408,
  width: 220,
  top: 70,
  height: 1080,
  maxCellHeight: 300,
  gap: 24,
};
const FLOOR_SHOES = { centerX: FRAME_CENTER_X + 270, width: 210, height: 190 };

let studioPixels: Buffer | undefined;

/** Returns the empty backdrop with the figure's floor shadow. */
export async function createStudioLayer(): Promise<Layer> {
  studioPixels ??= await sharp(Buffer.from(STUDIO_SVG)).ensureAlpha().raw().toBuffer();
  const bounds = { left: 0, top: 0, right: FRAME_WIDTH, bottom: FRAME_HEIGHT };
  return { rgba: new Uint8ClampedArray(studioPixels), bounds };
}

function computeFloorBounds(texture: Texture): Bounds {
  const size = fitSpriteSize(texture, FLOOR_SHOES.width, FLOOR_SHOES.height);
  return centerBounds(size, FLOOR_SHOES.centerX, SOLE_ROW + 6 - size.height);
}

function computeColumnBounds(texture: Texture, index: number, pieceCount: number): Bounds {
  const cellHeight = Math.min(COLUMN.maxCellHeight, COLUMN.height / Math.ceil(pieceCount / 2));
  const size = fitSpriteSize(texture, COLUMN.width, cellHeight - COLUMN.gap);
  const centerX = FRAME_CENTER_X + (index % 2 === 0 ? 1 : -1) * COLUMN.centerOffset;
  const centerY = COLUMN.top + (Math.floor(index / 2) + 0.5) * cellHeight;
  return centerBounds(size, centerX, centerY - size.height / 2);
}

/** Shows pieces that the figure does not wear: one pair of shoes on the floor, the rest at the sides. */
export function drawPiecesBeside(studio: Layer, pieces: Piece[]): void {
  const shoes = pieces.find(({ category }) => category === 'shoes');
  const others = pieces.filter((piece) => piece !== shoes);
  if (shoes)
    drawLayerWithShadow(
      studio,
      createSpriteLayer(shoes.texture, computeFloorBounds(shoes.texture)),
    );
  others.forEach(({ texture }, index) => {
    drawLayerWithShadow(
      studio,
      createSpriteLayer(texture, computeColumnBounds(texture, index, others.length)),
    );
  });
}
