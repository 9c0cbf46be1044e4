import type { Executor } from '../../db/database.js';
import { matchRows } from '../../db/owned-rows.js';
import { ApiError } from '../../http/api-error.js';
import {
  renderModelPreview,
  type PreviewPiece,
} from '../../imaging/model-preview/render-model-preview.js';
import { renderPhoto } from '../../imaging/render-photo.js';
import type { WorkerServices } from '../../services.js';
import { defineJobHandler, JobError } from '../ai-jobs/job-handler.js';
import { items, type ItemRow } from '../items/item.table.js';
import { loadOrFindMask, loadOriginalPhoto } from '../items/jobs/item-photos.js';
import { readImage, saveGeneratedImage } from '../media/media.service.js';
import { modelPreviewRequestSchema } from './model-preview.schemas.js';

/** Returns the rows of `itemIds` in that order, or null when one of them does not exist. */
async function findAllItems(
  executor: Executor,
  userId: string,
  itemIds: string[],
): Promise<ItemRow[] | null> {
  const rows = await executor
    .select()
    .from(items)
    .where(matchRows(items, userId, itemIds));
  if (rows.length < itemIds.length) return null;
  return rows.toSorted((first, second) => itemIds.indexOf(first.id) - itemIds.indexOf(second.id));
}

/** A cutout that is made here serves this preview only; the item keeps the photo that its owner chose. */
async function loadCutout(services: WorkerServices, item: ItemRow): Promise<Buffer> {
  // Until its jobs are done, the processed photo may predate the options and still be opaque.
  if (item.isBackgroundRemoved && item.processedPhotoKey && item.processingState === 'done') {
    return (await readImage(services, item.userId, item.processedPhotoKey)).bytes;
  }
  const photo = await loadOriginalPhoto(services, item);
  const mask = await loadOrFindMask(services, item, photo);
  if (!mask) throw new JobError('no_garment_found', `photo of item ${item.id} has an empty mask`);
  return (await renderPhoto(photo, { mask })).bytes;
}

export const modelPreviewJob = defineJobHandler({
  inputSchema: modelPreviewRequestSchema,

  async checkRequest({ transaction, userId }, { itemIds }) {
    if (await findAllItems(transaction, userId, itemIds)) return;
    throw new ApiError('not_found', 'one of itemIds does not exist');
  },

  async run({ job, input, reportProgress }, services) {
    const { itemIds, figure, tone } = input;
    const rows = await findAllItems(services.database, job.userId, itemIds);
    if (!rows) throw new JobError('source_changed', 'one of itemIds was deleted');

    // Each cutout is one step, and dressing the figure is the last.
    const stepCount = rows.length + 1;
    const pieces: PreviewPiece[] = [];
    for (const item of rows) {
      const { category, garmentType } = item;
      pieces.push({ category, garmentType, cutout: await loadCutout(services, item) });
      await reportProgress(pieces.length / stepCount);
    }
    const preview = await renderModelPreview({ figure, tone, pieces });
    const mediaKey = await saveGeneratedImage(services, job.userId, preview);
    const besideItemIds = preview.besideIndices.map((index) => itemIds[index]);
    return () => Promise.resolve({ type: 'modelPreview', mediaKey, besideItemIds });
  },
});
