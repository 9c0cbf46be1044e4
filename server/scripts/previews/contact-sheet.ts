import sharp, { type OverlayOptions } from 'sharp';

export interface SheetEntry {
  caption: string;
  preview: Buffer;
  photos: Buffer[];
}

export const ENTRIES_PER_SHEET = 10;
const COLUMN_COUNT = 5;
const PREVIEW_SIZE = { width: 480, height: 640 };
const PHOTO_SIZE = PREVIEW_SIZE.width / 4;
const CAPTION_HEIGHT = 26;
const CELL_HEIGHT = PREVIEW_SIZE.height + PHOTO_SIZE + CAPTION_HEIGHT;

async function createCell(entry: SheetEntry, index: number): Promise<OverlayOptions[]> {
  const left = (index % COLUMN_COUNT) * PREVIEW_SIZE.width;
  const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const photos = entry.photos.map(async (photo, photoIndex) => ({
    input: await sharp(photo).resize(PHOTO_SIZE, PHOTO_SIZE, { fit: 'inside' }).toBuffer(),
    left: left + photoIndex * PHOTO_SIZE,
    top: top + PREVIEW_SIZE.height,
  }));
  return [
    { input: await sharp(entry.preview).resize(PREVIEW_SIZE).png().toBuffer(), left, top },
    ...(await Promise.all(photos)),
    {
      input: { text: { text: entry.caption, dpi: 90, rgba: true } },
      left: left + 4,
      top: top + CELL_HEIGHT - CAPTION_HEIGHT + 4,
    },
  ];
}

/** Writes a grid of previews, each above the photos of its garments. */
export async function writeContactSheet(entries: SheetEntry[], filePath: string): Promise<void> {
  const width = COLUMN_COUNT * PREVIEW_SIZE.width;
  const height = Math.ceil(entries.length / COLUMN_COUNT) * CELL_HEIGHT;
  const cells = await Promise.all(entries.map(createCell));
  await sharp({ create: { width, height, channels: 3, background: '#ffffff' } })
    .composite(cells.flat())
    .jpeg({ quality: 90 })
    .toFile(filePath);
}
