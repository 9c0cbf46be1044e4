import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

export interface CutoutEntry {
  caption: string;
  photoPath: string;
  cutoutPath: string;
}

const COLUMN_COUNT = 5;
const ROW_COUNT = 5;
const TILE = { width: 180, height: 240 };
const CAPTION_HEIGHT = 20;
const GAP = 12;
const CELL = { width: 2 * TILE.width + GAP, height: TILE.height + CAPTION_HEIGHT };
// Almost no garment or floor has this color, so both holes and leftovers show.
const BACKDROP = '#3ddc97';

/** Writes `sheet-N.jpg`, with each photo beside its cutout. */
export async function writeCutoutSheets(
  entries: readonly CutoutEntry[],
  outputDirectory: string,
): Promise<void> {
  const entriesPerSheet = COLUMN_COUNT * ROW_COUNT;
  const size = { width: COLUMN_COUNT * CELL.width, height: ROW_COUNT * CELL.height };
  for (let start = 0; start < entries.length; start += entriesPerSheet) {
    const cells = await Promise.all(entries.slice(start, start + entriesPerSheet).map(createCell));
    await sharp({ create: { ...size, channels: 3, background: 'white' } })
      .composite(cells.flat())
      .jpeg({ quality: 90 })
      .toFile(path.join(outputDirectory, `sheet-${start / entriesPerSheet + 1}.jpg`));
  }
}

async function createCell(entry: CutoutEntry, index: number): Promise<OverlayOptions[]> {
  const left = (index % COLUMN_COUNT) * CELL.width;
  const top = Math.floor(index / COLUMN_COUNT) * CELL.height;
  const text = entry.caption.replace(/[<>&]/g, ' ');
  const caption = `<svg width="${CELL.width}" height="${CAPTION_HEIGHT}"><text y="15" font-family="sans-serif" font-size="13">${text}</text></svg>`;
  return [
    { input: Buffer.from(caption), left, top },
    { input: await createTile(entry.photoPath), left, top: top + CAPTION_HEIGHT },
    {
      input: await createTile(entry.cutoutPath),
      left: left + TILE.width,
      top: top + CAPTION_HEIGHT,
    },
  ];
}

function createTile(filePath: string): Promise<Buffer> {
  const image = sharp(filePath).autoOrient().flatten({ background: BACKDROP });
  return image
    .resize({ ...TILE, fit: 'contain', background: 'white' })
    .png()
    .toBuffer();
}
