import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { ACTIVE_JOB_STATES, listAiJobs } from '../db/aiJobRepository';
import { listItemViewsByIds, type ItemView } from '../db/itemRepository';
import type { Sql } from '../db/LocalDatabase';
import { readPlan } from '../db/planRepository';
import { formatCount } from '../domain/text';
import { useAction } from './useAction';
import { usePlanGate } from './usePlanGate';

/** The items of `itemIds` whose background is neither removed nor about to be. */
async function listUncutItems(sql: Sql, itemIds: string[]): Promise<ItemView[]> {
  // An item that awaits its upload is not `processing` yet, and can already have a job.
  const requestedIds = (await listAiJobs(sql, ACTIVE_JOB_STATES))
    .filter(({ request }) => request.kind === 'removeBg')
    .map(({ itemId }) => itemId);
  return (await listItemViewsByIds(sql, itemIds)).filter(
    ({ id, isBackgroundRemoved, processingState }) =>
      !isBackgroundRemoved && processingState !== 'processing' && !requestedIds.includes(id),
  );
}

/** Returns the action that removes the backgrounds of `itemIds`, within the remaining job quota. */
export function useRemoveBackgrounds(itemIds: string[], onFinish: () => void): () => void {
  const account = useAccount();
  const { clock, dialogs } = useServices();
  const showToast = useShowToast();
  const gate = usePlanGate();
  const { reader } = account.database;

  function confirmCost(itemCount: number, remainingJobCount: number): Promise<boolean> {
    const jobCount = Math.min(itemCount, remainingJobCount);
    const remainderNote =
      jobCount < itemCount ? ` The other ${itemCount - jobCount} can follow on the 1st.` : '';
    return dialogs.confirm({
      title: `Remove ${formatCount(jobCount, 'background')}?`,
      message: `This uses ${formatCount(jobCount, 'AI job')} of the ${remainingJobCount} left this month.${remainderNote}`,
      confirmLabel: 'Remove',
    });
  }

  const removeBackgrounds = useAction(async () => {
    if (!(await gate.requireAiJob('removeBackground'))) return;
    const uncutItems = await listUncutItems(reader, itemIds);
    if (uncutItems.length === 0)
      return showToast({ message: 'These photos are already cut out, or are being worked on.' });

    // A stored mask is applied again without a job.
    const maskedItems = uncutItems.filter(({ maskKey }) => maskKey !== null);
    const unmaskedItems = uncutItems.filter(({ maskKey }) => maskKey === null);
    const { remainingJobCount } = await readPlan(reader, clock.now());
    if (unmaskedItems.length > 0 && !(await confirmCost(unmaskedItems.length, remainingJobCount)))
      return;

    await account.edit(async ({ mutate, requestAiJob }) => {
      for (const { id } of maskedItems)
        await mutate({
          type: 'item.setPhotoOptions',
          rowId: id,
          args: { isBackgroundRemoved: true },
        });
      for (const { id } of unmaskedItems.slice(0, remainingJobCount))
        await requestAiJob({ kind: 'removeBg', itemId: id });
    });
    onFinish();
  });

  return () => removeBackgrounds.run();
}
