import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RejectedChangeCard } from '../../components/account/RejectedChangeCard';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import type { IconName } from '../../components/common/Icon';
import { IconCircle } from '../../components/common/IconCircle';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { ValueRow } from '../../components/common/ValueRow';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { formatRecentTime } from '../../domain/dates';
import { useLocalValue } from '../../hooks/useLocalValue';
import { usePendingChangeCount, useRejectedChanges } from '../../hooks/useSyncStatus';
import { useSyncSummary, type SyncSummary } from '../../hooks/useSyncSummary';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/layout';
import { LAST_SYNCED_AT } from '../../sync/exchangeChanges';

// A bulk import beyond the free limit can reject hundreds of changes.
const MAX_VISIBLE_CHANGE_COUNT = 50;

const STATE_ICONS: Record<SyncSummary['state'], IconName> = {
  rejected: 'cloud-alert-outline',
  failed: 'cloud-alert-outline',
  offline: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  synced: 'cloud-check-outline',
};

export function SyncStatusScreen(): ReactElement {
  const { syncEngine } = useAccount();
  const { languageTag } = useServices().locale;
  const today = useToday();
  const { state, title, message } = useSyncSummary();
  const [lastSyncedAt] = useLocalValue(LAST_SYNCED_AT);
  const pendingChangeCount = usePendingChangeCount() ?? 0;
  const rejectedChanges = useRejectedChanges() ?? [];
  const hiddenChangeCount = rejectedChanges.length - MAX_VISIBLE_CHANGE_COUNT;
  const header = <StackHeader title="Sync" />;
  if (lastSyncedAt === undefined) return <Screen>{header}</Screen>;

  return (
    <FormScreen
      header={header}
      footer={
        <Button variant="secondary" icon="sync" label="Sync now" onPress={syncEngine.requestSync} />
      }
    >
      <View aria-live="polite" style={styles.summary}>
        <IconCircle name={STATE_ICONS[state]} size={72} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="foregroundMuted" align="center">
          {message}
        </Text>
      </View>
      <View>
        <ValueRow
          label="Last synced"
          value={
            lastSyncedAt ? formatRecentTime(new Date(lastSyncedAt), today, languageTag) : 'Not yet'
          }
        />
        <ValueRow label="Waiting to upload" value={String(pendingChangeCount)} hasDivider={false} />
      </View>
      {rejectedChanges.slice(0, MAX_VISIBLE_CHANGE_COUNT).map((entry) => (
        <RejectedChangeCard key={entry.sequence} entry={entry} />
      ))}
      {hiddenChangeCount > 0 && (
        <Text variant="detail" color="foregroundMuted" align="center">
          {`${hiddenChangeCount} more will appear as you clear these.`}
        </Text>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
});
