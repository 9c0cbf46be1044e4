import { z } from 'zod';
import { JobError } from '../../ai-jobs/job-handler.js';
import { defineItemJob } from './item-job.js';
import { findCutout, loadOriginalPhoto, renderProcessedPhoto, saveMask } from './item-photos.js';

export const removeBackgroundJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    const photo = await loadOriginalPhoto(services, item);
    const cutout = await findCutout(services, photo);
    if (!cutout)
      throw new JobError('no_garment_found', `photo of item ${item.id} has an empty mask`);
    const update = {
      isBackgroundRemoved: true,
      maskKey: await saveMask(services, item, cutout.mask),
      needsCutoutCheck: cutout.needsCheck,
    };
    const rendered = await renderProcessedPhoto(
      services,
      { ...item, ...update },
      photo,
      cutout.mask,
    );
    return () => ({ ...update, ...rendered });
  },
});
