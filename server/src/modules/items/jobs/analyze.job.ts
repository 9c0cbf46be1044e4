import { z } from 'zod';
import { extractColors } from '../../../imaging/colors/extract-colors.js';
import type { ItemRow } from '../item.table.js';
import { defineItemJob } from './item-job.js';
import { findCutout, loadOriginalPhoto } from './item-photos.js';

function needsColors(item: ItemRow): boolean {
  return item.colors.length === 0 || item.defaultFields.includes('colors');
}

/** Fills in what the user has left open. Runs for every new photo, on the free plan too. */
export const analyzeJob = defineItemJob({
  inputSchema: z.object({}),
  async process(item, services) {
    if (!needsColors(item)) return () => ({});
    const photo = await loadOriginalPhoto(services, item);
    const cutout = await findCutout(services, photo);
    const colors = extractColors(photo, cutout?.mask ?? null);
    return (currentItem) => {
      if (!needsColors(currentItem)) return {};
      return {
        colors,
        defaultFields: [...new Set([...currentItem.defaultFields, 'colors' as const])],
      };
    };
  },
});
