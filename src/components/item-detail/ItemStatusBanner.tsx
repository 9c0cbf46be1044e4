import { useNavigation } from '@react-navigation/native';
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

/** By the kind of the server's job. Any other error is the code of a refused upload or mutation. */
const JOB_FAILURE_MESSAGES: Record<string, string> = {
  removeBg: "The background couldn't be removed.",
  enhance: "The photo couldn't be enhanced.",
  analyze: "The photo couldn't be processed.",
  render: "The photo couldn't be updated.",
  repair: "Your touch-up couldn't be applied.",
};

/** Explains why an item has failed or cannot be edited, and offers the way out. */
export function ItemStatusBanner({ item }: { item: ItemView }): ReactElement | null {
  const account = useAccount();
  const navigation = useNavigation();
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

  if (item.isOverLimit || isReadOnly) {
    const reason = item.isOverLimit ? 'itemLimit' : 'readOnly';
    const message = item.isOverLimit
      ? getMessageForCode('item_limit_reached')
      : 'This item is read-only without Pleat Plus.';
    return (
      <Banner
        tone="accent"
        icon="lock-outline"
        message={message}
        action={{ label: 'Get Plus', onPress: () => navigation.navigate('Paywall', { reason }) }}
      />
    );
  }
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
