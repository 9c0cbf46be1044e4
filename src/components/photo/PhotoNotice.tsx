import type { ReactElement } from 'react';

import { getMessageForCode } from '../../api/errorMessages';
import type { LocalAiJob } from '../../db/aiJobRepository';
import type { ItemView } from '../../db/itemRepository';
import { usePlan } from '../../hooks/usePlan';
import { Banner } from '../common/Banner';

interface Props {
  item: ItemView;
  latestJob: LocalAiJob | undefined;
  onCheckCutout: () => void;
}

const NO_GARMENT_MESSAGE =
  "We couldn't find a garment, so we kept your photo. This didn't use an AI job.";

/** Explains a job that changed nothing, or invites a check of an uncertain cutout. */
export function PhotoNotice({ item, latestJob, onCheckCutout }: Props): ReactElement | null {
  const plan = usePlan();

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
  if (latestJob?.error === 'quota_exhausted' && plan?.remainingJobCount === 0) {
    return <Banner icon="clock-outline" message={getMessageForCode(latestJob.error)} />;
  }
  return null;
}
