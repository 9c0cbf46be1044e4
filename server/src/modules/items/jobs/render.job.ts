import { z } from 'zod';
import { defineItemJob } from './item-job.js';
import { loadMask, loadOriginalPhoto, renderProcessedPhoto } from './item-photos.js';

/** Brings the processed photo in line with the item's photo options. */
export const renderJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    const photo = await loadOriginalPhoto(services, item);
    const update = await renderProcessedPhoto(
      services,
      item,
      photo,
      await loadMask(services, item),
    );
    return () => update;
  },
});
