// Writes the app's icons, splash images and promotional pictures to assets/.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { DEMO_OUTFITS } from '../dev/demo/demo-outfits.js';
import { createMarkSvg, INK, YELLOW } from './artwork/mark.js';
import { createCutoutSvg, createFlatLaySvg, createSnapshotSvg } from './artwork/scenes.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../assets', import.meta.url));
// Android masks adaptive icons and splash icons to a circle of about 61% of their width.
const ANDROID_SAFE_SCALE = 0.78;

const icons = {
  'adaptive-icon.png': createMarkSvg({ size: 1024, color: INK, scale: ANDROID_SAFE_SCALE }),
  'monochrome-icon.png': createMarkSvg({ size: 1024, color: '#fff', scale: ANDROID_SAFE_SCALE }),
  'splash-icon.png': createMarkSvg({ size: 1024, color: INK, scale: 1.15 }),
  'splash-icon-dark.png': createMarkSvg({ size: 1024, color: YELLOW, scale: 1.15 }),
  'mark.png': createMarkSvg({ size: 192, color: INK, scale: 1.15, backgroundColor: YELLOW }),
};

const pictures = {
  'hero-left.webp': await createFlatLaySvg(DEMO_OUTFITS.birthdayDinner),
  'hero-center.webp': await createFlatLaySvg(DEMO_OUTFITS.galleryOpening),
  'hero-right.webp': await createFlatLaySvg(DEMO_OUTFITS.cityBreak),
  'cutout-before.webp': await createSnapshotSvg('flannelShirt'),
  'cutout-after.webp': await createCutoutSvg('flannelShirt'),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });

// The App Store rejects an icon with an alpha channel.
const appIcon = createMarkSvg({ size: 1024, color: INK, scale: 1.15, backgroundColor: YELLOW });
await sharp(Buffer.from(appIcon)).removeAlpha().toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));

for (const [fileName, svg] of Object.entries(icons)) {
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
for (const [fileName, svg] of Object.entries(pictures)) {
  await sharp(Buffer.from(svg)).webp({ quality: 82 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
