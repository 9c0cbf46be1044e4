import type { ReactElement } from 'react';

import { getMessageForCode } from '../../api/errorMessages';
import { formatCount } from '../../domain/text';
import type { ModelPreview } from '../../hooks/useModelPreview';
import { Banner } from '../common/Banner';
import { QuotaBanner } from '../paywall/QuotaBanner';

export type PreviewBlocker = 'locked' | 'quota' | 'offline';

interface Props {
  modelPreview: ModelPreview;
  blocker: PreviewBlocker | null;
  isOffline: boolean;
}

/** Overrides the general messages of these codes, which refer to a single photo. */
const FAILURE_MESSAGES: Partial<Record<string, string>> = {
  no_garment_found:
    "We couldn't find the garment in one of these photos. Try a clearer photo of it.",
  not_found: "One of these pieces isn't in your account yet. Try again once it has uploaded.",
  source_changed: 'One of these pieces was deleted while we were working.',
  processing_failed: "We couldn't make this preview. It didn't count towards your limit.",
};

/** The highest-priority notice for `modelPreview` and `blocker`, if any. */
export function PreviewNotice({ modelPreview, blocker, isOffline }: Props): ReactElement | null {
  const { status, preview, generate } = modelPreview;
  if (status.name === 'done') {
    const besideCount = status.preview.result.besideItemIds.length;
    if (besideCount === 0) return null;
    const pieces = `${formatCount(besideCount, 'piece')} ${besideCount === 1 ? 'is' : 'are'}`;
    return (
      <Banner
        message={`${pieces} shown beside the model. Clothes fit best photographed flat, and shoes as a pair from above.`}
      />
    );
  }
  if (status.name === 'working') {
    if (!isOffline) return null;
    return (
      <Banner
        icon="cloud-off-outline"
        message="You're offline. The preview continues when you reconnect."
      />
    );
  }
  if (blocker === 'locked') {
    return (
      <Banner
        tone="accent"
        icon="lock-outline"
        message="See your own clothes on a model with Pleat Plus."
      />
    );
  }
  if (blocker === 'quota') return <QuotaBanner />;
  if (blocker === 'offline')
    return <Banner icon="cloud-off-outline" message="You're offline. Connect to make a preview." />;
  if (status.name === 'idle') return null;
  const message = FAILURE_MESSAGES[status.errorCode ?? ''] ?? getMessageForCode(status.errorCode);
  if (!preview) return <Banner tone="danger" message={message} />;
  return (
    <Banner
      tone="danger"
      message={`${message} This is your earlier preview.`}
      action={{ label: 'Retry', onPress: generate }}
    />
  );
}
