import type { ReactElement } from 'react';

import { getMessageForCode } from '../../api/errorMessages';
import { useAccount } from '../../contexts/AccountContext';
import type { ItemView } from '../../db/itemRepository';
import { isPhotoJobKind, PHOTO_JOB_PAYWALL_REASONS } from '../../domain/photoJobs';
import { useAction } from '../../hooks/useAction';
import { useIsReadOnly } from '../../hooks/usePlan';
import { usePlanGate } from '../../hooks/usePlanGate';
import { retryItem } from '../../sync/itemEdits';
import { Banner } from '../common/Banner';
import { PaywallBanner } from '../paywall/PaywallBanner';

/** By the kind of the server's job. Any other error is the code of a refused upload or mutation. */
const JOB_FAILURE_MESSAGES: Record<string, string> = {
  removeBg: "The background couldn't be removed.",
  enhance: "The photo couldn't be enhanced.",
  analyze: "The photo couldn't be processed.",
  render: "The photo couldn't be updated.",
  repair: "The cutout couldn't be fixed.",
};

/** Explains why an item has failed or cannot be edited, and offers Retry or the Paywall. */
export function ItemStatusBanner({ item }: { item: ItemView }): ReactElement | null {
  const account = useAccount();
  const gate = usePlanGate();
  const isReadOnly = useIsReadOnly('item', item.id);
  const { processingError } = item;

  const retry = useAction(async () => {
    if (
      isPhotoJobKind(processingError) &&
      !(await gate.requireAiJob(PHOTO_JOB_PAYWALL_REASONS[processingError]))
    )
      return;
    await account.edit((edit) => retryItem(edit, item));
  });

  if (item.isOverLimit)
    return <PaywallBanner reason="itemLimit" message={getMessageForCode('item_limit_reached')} />;
  if (isReadOnly)
    return <PaywallBanner reason="readOnly" message="This item is read-only without Pleat Plus." />;
  if (item.processingState !== 'failed') return null;

  const cause = JOB_FAILURE_MESSAGES[processingError ?? ''] ?? getMessageForCode(processingError);
  return (
    <Banner
      tone="danger"
      message={`${cause} Your original photo is safe.`}
      action={{ label: 'Retry', onPress: () => retry.run() }}
    />
  );
}
