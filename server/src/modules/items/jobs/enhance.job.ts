import { z } from 'zod';
import { defineItemJob } from './item-job.js';
import { loadMask, loadOriginalPhoto, renderProcessedPhoto } from './item-photos.js';

export const enhanceJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    const options = { isEnhanced: true, hasEnhancement: true };
    const photo = await loadOriginalPhoto(services, item);
    const mask = await loadMask(services, item);
    const rendered = await renderProcessedPhoto(services, { ...item, ...options }, photo, mask);
    return () => ({ ...options, ...rendered });
  },
});
