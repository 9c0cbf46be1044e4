import type { z } from 'zod';
import type { Executor } from '../../../db/database.js';
import type { WorkerServices } from '../../../services.js';
import { defineJobHandler, JobError, type JobHandler } from '../../ai-jobs/job-handler.js';
import type { Job } from '../../ai-jobs/job.table.js';
import { findItem, updateItem, type ItemUpdate } from '../item.repository.js';
import type { ItemRow } from '../item.table.js';

/** Receives the item as it is at the commit, so that an edit made during the job can be kept. */
export type ComputeItemUpdate = (currentItem: ItemRow) => ItemUpdate;

interface ItemJobDefinition<Input> {
  inputSchema: z.ZodType<Input>;
  /** Does the image work, without the user's lock. */
  process: (item: ItemRow, services: WorkerServices, input: Input) => Promise<ComputeItemUpdate>;
}

async function getSourceItem(executor: Executor, job: Job): Promise<ItemRow> {
  const item = job.itemId && (await findItem(executor, job.userId, job.itemId));
  if (!item || item.originalPhotoKey !== job.sourcePhotoKey) {
    throw new JobError('source_changed', `item ${job.itemId} was deleted or has another photo`);
  }
  return item;
}

/** Defines a job on one item's photo. Its result is discarded when that photo is gone. */
export function defineItemJob<Input>({
  inputSchema,
  process,
}: ItemJobDefinition<Input>): JobHandler {
  return defineJobHandler({
    inputSchema,
    async run({ job, input }, services) {
      const computeUpdate = await process(
        await getSourceItem(services.database, job),
        services,
        input,
      );
      return async (context) => {
        const item = await getSourceItem(context.transaction, job);
        await updateItem(context, item.id, computeUpdate(item));
        return { type: 'item', itemId: item.id };
      };
    },
  });
}
