import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import type { ImportReview } from '../../hooks/useImportReview';
import { Banner } from '../common/Banner';
import { PaywallBanner } from '../paywall/PaywallBanner';

/** States what the import uses of the free limit or of the month's AI jobs. */
export function ImportAllowance({ review }: { review: ImportReview }): ReactElement | null {
  const { photos, importCount, remainingItemCount, jobs } = review;

  if (Number.isFinite(remainingItemCount)) {
    const allowanceText = `Your free closet has room for ${formatCount(remainingItemCount, 'more item')}`;
    if (importCount === photos.length) return <Banner message={`${allowanceText}.`} />;
    return (
      <PaywallBanner
        reason="itemLimit"
        message={`${allowanceText}, so the last ${formatCount(photos.length - importCount, 'photo')} won't be imported.`}
      />
    );
  }

  const jobCount = importCount * jobs.kinds.length;
  if (jobCount === 0) return null;
  if (jobCount <= jobs.remainingJobCount)
    return (
      <Banner icon="creation" message={`This import uses ${formatCount(jobCount, 'AI job')}.`} />
    );

  const coveredCount = Math.ceil(jobs.remainingJobCount / jobs.kinds.length);
  return (
    <Banner
      tone="accent"
      icon="creation"
      message={`Your AI jobs cover the first ${formatCount(coveredCount, 'photo')}. The others keep their original photo. Limit resets on the 1st.`}
    />
  );
}
