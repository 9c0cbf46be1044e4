import type { DemoGarmentKey } from '../../dev/demo/demo-garments.js';
import type { DemoOutfit } from '../../dev/demo/demo-outfits.js';
import { repeatMarkup } from '../../dev/demo/drawings/paths.js';
import { createGarmentSvg, renderGarmentSvg } from '../../dev/demo/render-garment.js';

const CARD_WIDTH = 600;
const CARD_HEIGHT = 800;
const PHOTO_WIDTH = 450;
const PHOTO_HEIGHT = 480;
const PLANK_COLORS = ['#a9a195', '#b6ada0', '#9f978b', '#b0a79a', '#a49b8e', '#b9b1a5'];

async function drawGarment(
  key: DemoGarmentKey,
  x: number,
  y: number,
  size: number,
  rotation: number,
): Promise<string> {
  const png = await renderGarmentSvg(createGarmentSvg(key));
  return `<image href="data:image/png;base64,${png.toString('base64')}" x="${-size / 2}" y="${-size / 2}"
    width="${size}" height="${size}" transform="translate(${x} ${y}) rotate(${rotation})"/>`;
}

function createSceneSvg(width: number, height: number, markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`;
}

/** The pieces of an outfit on a transparent 3:4 canvas. */
export async function createFlatLaySvg({ pieces }: DemoOutfit): Promise<string> {
  const images = await Promise.all(
    pieces.map(([key, x, y, scale, rotation = 0]) =>
      drawGarment(key, x * CARD_WIDTH, y * CARD_HEIGHT, (scale * CARD_WIDTH) / 2, rotation),
    ),
  );
  return createSceneSvg(CARD_WIDTH, CARD_HEIGHT, images.join(''));
}

export async function createCutoutSvg(key: DemoGarmentKey): Promise<string> {
  const garment = await drawGarment(key, PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2, 390, 0);
  return createSceneSvg(PHOTO_WIDTH, PHOTO_HEIGHT, garment);
}

/** The garment as an unevenly lit snapshot on floorboards. */
export async function createSnapshotSvg(key: DemoGarmentKey): Promise<string> {
  const planks = repeatMarkup(
    PLANK_COLORS.length,
    (
      index,
    ) => `<path d="M${index * 110 - 110},-100 h110 v700 h-110Z m0,${180 + ((index * 230) % 380)} h110"
      fill="${PLANK_COLORS[index]}" stroke="#6b6257" stroke-width="3"/>`,
  );
  return createSceneSvg(
    PHOTO_WIDTH,
    PHOTO_HEIGHT,
    `<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".16 .006" numOctaves="3"/>
      <feColorMatrix values="0 0 0 0 .1 0 0 0 0 .07 0 0 0 0 .04 0 0 0 .9 -.3"/></filter>
    <filter id="shadow" filterUnits="userSpaceOnUse"><feDropShadow dx="7" dy="9" stdDeviation="7" flood-opacity=".55"/></filter>
    <radialGradient id="vignette" cx=".3" cy=".25" r=".95"><stop stop-opacity=".04"/><stop offset="1" stop-opacity=".42"/></radialGradient>
    <g transform="rotate(14 225 240)">${planks}<rect x="-110" y="-100" width="660" height="700" filter="url(#grain)"/></g>
    <g filter="url(#shadow)">${await drawGarment(key, 222, 240, 370, -5)}</g>
    <rect width="100%" height="100%" fill="url(#vignette)"/>`,
  );
}
