import { z } from 'zod';
import { JobError } from '../../ai-jobs/job-handler.js';
import { describeGarment } from './describe-garment.js';
import { defineItemJob } from './item-job.js';
import { findCutout, loadOriginalPhoto, renderProcessedPhoto, saveMask } from './item-photos.js';

export const removeBackgroundJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    const photo = await loadOriginalPhoto(services, item);
    const cutout = await findCutout(services, photo);
    if (!cutout)
      throw new JobError('no_garment_found', `photo of item ${item.id} has an empty mask`);
    const { mask, needsCheck } = cutout;
    const options = { isBackgroundRemoved: true };
    const [rendered, maskKey, computeDefaults] = await Promise.all([
      renderProcessedPhoto(services, { ...item, ...options }, photo, mask),
      saveMask(services, item, mask),
      describeGarment(services, photo, mask),
    ]);
    const update = { ...options, ...rendered, maskKey, needsCutoutCheck: needsCheck };
    return (currentItem) => ({ ...update, ...computeDefaults(currentItem) });
  },
});
