import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  drawBaseShorts,
  drawBaseTop,
} from '../../src/imaging/model-preview/drawing/draw-base-layer.js';
import { createLayer, type Layer } from '../../src/imaging/model-preview/drawing/layer.js';
import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  NEUTRAL_SHADING,
} from '../../src/imaging/model-preview/figures.js';
import { loadMannequin } from '../../src/imaging/model-preview/mannequin.js';
import type { ModelFigure } from '../../src/wardrobe/vocabulary.js';

const PICTURE_DIRECTORY = new URL('../../../assets/figures/', import.meta.url);
const PICTURE_WIDTH = 810;

async function writePicture({ rgba }: Layer, fileName: string): Promise<void> {
  await sharp(rgba, { raw: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 4 } })
    .resize(PICTURE_WIDTH)
    .webp({ quality: 90 })
    .toFile(fileURLToPath(new URL(fileName, PICTURE_DIRECTORY)));
}

/** Writes a silhouette, which the app tints with a tone, and the shading that it lays over it. */
export async function writeFigurePictures(figure: ModelFigure): Promise<void> {
  const mannequin = await loadMannequin(figure);
  const [silhouette, overlay] = [createLayer(), createLayer()];
  mannequin.coverage.forEach((coverage, index) => {
    silhouette.rgba[index * 4 + 3] = coverage;
    overlay.rgba[index * 4 + 3] = coverage * (1 - mannequin.shading[index] / NEUTRAL_SHADING);
  });
  drawBaseTop(overlay, mannequin);
  drawBaseShorts(overlay, mannequin);
  await writePicture(silhouette, `${figure}.silhouette.webp`);
  await writePicture(overlay, `${figure}.shading.webp`);
}
