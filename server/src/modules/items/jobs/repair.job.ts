import { z } from 'zod';
import { paintStrokes } from '../../../imaging/cutout/paint-strokes.js';
import { computeCoverage } from '../../../imaging/photo.js';
import { JobError } from '../../ai-jobs/job-handler.js';
import { brushStrokeSchema } from '../item.schemas.js';
import { describeGarment } from './describe-garment.js';
import { defineItemJob } from './item-job.js';
import { loadMask, loadOriginalPhoto, renderProcessedPhoto, saveMask } from './item-photos.js';

export const repairJob = defineItemJob({
  inputSchema: z.object({ strokes: z.array(brushStrokeSchema) }),
  async process(item, services, { strokes }) {
    // The user has checked the cutout and found it right.
    if (strokes.length === 0) return () => ({ needsCutoutCheck: false });

    const storedMask = await loadMask(services, item);
    if (!storedMask) throw new JobError('source_changed', `item ${item.id} has no mask`);
    const mask = await paintStrokes(storedMask, strokes);
    if (computeCoverage(mask) === 0) {
      throw new JobError('no_garment_found', `strokes erase the whole mask of item ${item.id}`);
    }
    const photo = await loadOriginalPhoto(services, item);
    const [rendered, maskKey, computeDefaults] = await Promise.all([
      renderProcessedPhoto(services, item, photo, mask),
      saveMask(services, item, mask),
      describeGarment(services, photo, mask),
    ]);
    const update = { ...rendered, maskKey, needsCutoutCheck: false };
    return (currentItem) => ({ ...update, ...computeDefaults(currentItem) });
  },
});
