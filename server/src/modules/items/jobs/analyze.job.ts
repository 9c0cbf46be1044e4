import { z } from 'zod';
import { extractColors } from '../../../imaging/colors/extract-colors.js';
import { fillColors, needsColors } from './default-fields.js';
import { defineItemJob } from './item-job.js';
import { detectCutout, loadMask, loadOriginalPhoto } from './item-photos.js';

/** Reads the colors that the user has left open. Runs for every new photo, on the free plan too. */
export const analyzeJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    if (!needsColors(item)) return () => ({});
    const photo = await loadOriginalPhoto(services, item);
    const storedMask = await loadMask(services, item);
    const detection = storedMask ? null : await detectCutout(services, item, photo);
    const colors = extractColors(photo, storedMask ?? detection?.mask ?? null);
    const detectedCutout = detection?.detectedCutout ?? item.detectedCutout;
    return (currentItem) => ({ detectedCutout, ...fillColors(currentItem, colors) });
  },
});
