import { z } from 'zod';
import { decodeMask, openPixels, type Mask } from '../../../imaging/photo.js';
import { JobError } from '../../ai-jobs/job-handler.js';
import { brushStrokeSchema } from '../item.schemas.js';
import { defineItemJob } from './item-job.js';
import { loadMask, loadOriginalPhoto, renderProcessedPhoto, saveMask } from './item-photos.js';

type BrushStroke = z.infer<typeof brushStrokeSchema>;

async function paintStrokes(mask: Mask, strokes: BrushStroke[]): Promise<Mask> {
  const { width, height } = mask;
  const paths = strokes.map(({ mode, radius, points }) => {
    // Repeating the first point makes a single tap a dot.
    const coordinates = [points[0], ...points].map(({ x, y }) => `${x * width},${y * height}`);
    const color = mode === 'erase' ? 'black' : 'white';
    return `<path d="M${coordinates.join('L')}" stroke="${color}" stroke-width="${2 * radius * width}"/>`;
  });
  const svg = `<svg width="${width}" height="${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  const painted = openPixels(mask.alpha, mask, 1).composite([{ input: Buffer.from(svg) }]);
  return decodeMask(await painted.png().toBuffer());
}

export const repairJob = defineItemJob({
  inputSchema: z.object({ strokes: z.array(brushStrokeSchema) }),
  async process(item, services, { strokes }) {
    const storedMask = await loadMask(services, item);
    if (!storedMask) throw new JobError('source_changed', `item ${item.id} has no mask`);
    const mask = await paintStrokes(storedMask, strokes);
    const photo = await loadOriginalPhoto(services, item);
    const rendered = await renderProcessedPhoto(services, item, photo, mask);
    const maskKey = await saveMask(services, item, mask);
    return () => ({ ...rendered, maskKey, needsCutoutCheck: false });
  },
});
