// Renders the mannequins in assets/mannequins, and the app's pictures of them, from MakeHuman's
// base mesh, rig and morph targets.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MODEL_FIGURES, type ModelFigure } from '../src/wardrobe/vocabulary.js';
import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  MANNEQUIN_DIRECTORY,
} from '../src/imaging/model-preview/figures.js';
import { readBodyMesh } from './mannequins/body-mesh.js';
import { resolveFigureMaps } from './mannequins/figure-maps.js';
import { FIGURE_SHAPES } from './mannequins/figure-shapes.js';
import { writeFigurePictures } from './mannequins/figure-pictures.js';
import { createHeadSurface } from './mannequins/head.js';
import { findLandmarks } from './mannequins/landmarks.js';
import { poseStanding } from './mannequins/pose.js';
import { createProjection, rasterizeSurfaces } from './mannequins/rasterize.js';
import { createBodySurface } from './mannequins/surface.js';

async function writeMap(
  pixels: Uint8Array | Uint8ClampedArray,
  channels: 1 | 2,
  fileName: string,
): Promise<void> {
  await sharp(pixels, { raw: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels } })
    .toColourspace('b-w')
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(fileURLToPath(new URL(fileName, MANNEQUIN_DIRECTORY)));
}

async function renderFigure(meshDirectory: string, figure: ModelFigure): Promise<void> {
  const { morphWeights, armAngleDegrees } = FIGURE_SHAPES[figure];
  const mesh = poseStanding(readBodyMesh(meshDirectory, morphWeights), armAngleDegrees);
  const surfaces = [createBodySurface(mesh), createHeadSurface(mesh)];
  const project = createProjection(surfaces);
  const { shading, parts } = resolveFigureMaps(rasterizeSurfaces(surfaces, project));
  await writeMap(shading, 2, `${figure}.shading.png`);
  await writeMap(parts, 1, `${figure}.parts.png`);
  await writeFile(
    new URL(`${figure}.landmarks.json`, MANNEQUIN_DIRECTORY),
    `${JSON.stringify(findLandmarks(mesh, project, parts), null, 2)}\n`,
  );
}

const [meshDirectory] = process.argv.slice(2);
if (meshDirectory === undefined) throw new Error('Usage: render-mannequins <mesh_directory>');
for (const figure of MODEL_FIGURES) {
  await renderFigure(meshDirectory, figure);
  await writeFigurePictures(figure);
}
