import type { ReactElement } from 'react';

import type { LocalAiJob } from '../../db/aiJobRepository';
import type { ItemView } from '../../db/itemRepository';
import { Banner } from '../common/Banner';
import { QuotaBanner } from '../paywall/QuotaBanner';

interface Props {
  item: ItemView;
  latestJob: LocalAiJob | undefined;
  /** An action is disabled because the monthly job quota is exhausted. */
  isBlockedByQuota: boolean;
  onCheckCutout: () => void;
}

const NO_GARMENT_MESSAGE =
  "We couldn't find a garment, so we kept your photo. This didn't use an AI job.";

/** Reports a low-confidence cutout, a job that found no garment, or an exhausted quota. */
export function PhotoNotice({
  item,
  latestJob,
  isBlockedByQuota,
  onCheckCutout,
}: Props): ReactElement | null {
  if (item.needsCutoutCheck && item.isBackgroundRemoved) {
    return (
      <Banner
        tone="accent"
        icon="magnify"
        message="This one was tricky. Does the cutout look right?"
        action={{ label: 'Check', onPress: onCheckCutout }}
      />
    );
  }
  if (latestJob?.error === 'no_garment_found' && !item.maskKey) {
    return <Banner icon="image-search-outline" message={NO_GARMENT_MESSAGE} />;
  }
  return isBlockedByQuota ? <QuotaBanner /> : null;
}
