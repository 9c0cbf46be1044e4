import sharp from 'sharp';
import type { ModelFigure, ModelTone } from '../../wardrobe/vocabulary.js';
import { dressFigure } from './dress-figure.js';
import { createStudioLayer, drawPiecesBeside } from './drawing/draw-studio.js';
import { drawLayer } from './drawing/layer.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from './figures.js';
import { decodeTexture } from './garment/texture.js';
import { loadMannequin } from './mannequin.js';
import type { PieceKind } from './piece.js';

export interface PreviewPiece extends PieceKind {
  /** An image file that is transparent around the garment. */
  cutout: Uint8Array;
}

export interface PreviewRequest {
  figure: ModelFigure;
  tone: ModelTone;
  /** Of several pieces for one position on the figure, the first that fits is worn. */
  pieces: PreviewPiece[];
}

export interface ModelPreview {
  bytes: Buffer;
  contentType: 'image/jpeg';
  width: number;
  height: number;
  /** Indices of the pieces that are shown beside the figure instead of on it. */
  besideIndices: number[];
}

const JPEG_QUALITY = 90;

export async function renderModelPreview(request: PreviewRequest): Promise<ModelPreview> {
  const [mannequin, studio, pieces] = await Promise.all([
    loadMannequin(request.figure),
    createStudioLayer(),
    Promise.all(
      request.pieces.map(async ({ cutout, ...kind }) => ({
        ...kind,
        texture: await decodeTexture(cutout),
      })),
    ),
  ]);
  const { layer, wornPieces } = dressFigure(mannequin, request.tone, pieces);
  const besidePieces = pieces.filter((piece) => !wornPieces.includes(piece));
  drawLayer(studio, layer);
  drawPiecesBeside(studio, besidePieces);

  const size = { width: FRAME_WIDTH, height: FRAME_HEIGHT };
  const bytes = await sharp(studio.rgba, { raw: { ...size, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const besideIndices = besidePieces.map((piece) => pieces.indexOf(piece));
  return { bytes, contentType: 'image/jpeg', ...size, besideIndices };
}
