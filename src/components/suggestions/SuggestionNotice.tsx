import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { isJobQuotaExhausted } from '../../domain/plan';
import { usePlan } from '../../hooks/usePlan';
import type { SuggestJobController } from '../../hooks/useSuggestJob';
import { useConnectionStatus } from '../../hooks/useSyncStatus';
import { GUTTER, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { QuotaBanner } from '../paywall/QuotaBanner';

interface Props {
  controller: SuggestJobController;
}

/** Explains why a job cannot start, does not finish or has failed. */
export function SuggestionNotice({ controller }: Props): ReactElement | null {
  const { isOffline, error } = useConnectionStatus();
  const plan = usePlan();
  const { isPending, errorMessage } = controller;

  if (isOffline) {
    const message = isPending
      ? "You're offline. Your outfits will arrive once you're back online."
      : "You're offline. New suggestions need a connection.";
    return <Banner icon="cloud-off-outline" message={message} style={styles.banner} />;
  }
  if (isPending) {
    return error ? <Banner message={getErrorMessage(error)} style={styles.banner} /> : null;
  }
  if (isJobQuotaExhausted(plan)) return <QuotaBanner style={styles.banner} />;
  return errorMessage ? (
    <Banner tone="danger" message={errorMessage} style={styles.banner} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: spacing.xs },
});
