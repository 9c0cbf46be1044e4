import { z } from 'zod';
import { JobError } from '../../ai-jobs/job-handler.js';
import { describeGarment } from './describe-garment.js';
import { defineItemJob } from './item-job.js';
import { detectCutout, loadOriginalPhoto, renderProcessedPhoto } from './item-photos.js';

export const removeBackgroundJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    const photo = await loadOriginalPhoto(services, item);
    const detection = await detectCutout(services, item, photo);
    if (!detection) {
      throw new JobError('no_garment_found', `photo of item ${item.id} has an empty mask`);
    }
    const { mask, detectedCutout } = detection;
    const options = { isBackgroundRemoved: true };
    const [rendered, computeDefaults] = await Promise.all([
      renderProcessedPhoto(services, { ...item, ...options }, photo, mask),
      describeGarment(services, photo, mask),
    ]);
    const { maskKey, needsCheck } = detectedCutout;
    const update = {
      ...options,
      ...rendered,
      detectedCutout,
      maskKey,
      needsCutoutCheck: needsCheck,
    };
    return (currentItem) => ({ ...update, ...computeDefaults(currentItem) });
  },
});
