import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getMessageForCode } from '../../api/errorMessages';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import type { OutboxEntry } from '../../db/outboxRepository';
import { formatCalendarDate } from '../../domain/dates';
import {
  isCreateMutation,
  isDeleteMutation,
  type EntityName,
} from '../../domain/mutations/mutation';
import { useAction } from '../../hooks/useAction';
import type { PaywallReason } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface Props {
  entry: OutboxEntry;
}

const ENTITY_LABELS: Record<EntityName, string> = {
  profile: 'settings',
  item: 'item',
  outfit: 'outfit',
  collection: 'collection',
  planEntry: 'day plan',
  wearDay: 'worn day',
  catalogRequest: 'request',
};

const PAYWALL_REASONS: Record<string, PaywallReason | undefined> = {
  item_limit_reached: 'itemLimit',
  outfit_limit_reached: 'outfitLimit',
  read_only: 'readOnly',
};

function describeAction({ entity, mutation }: OutboxEntry): string {
  if (isCreateMutation(mutation)) return `New ${ENTITY_LABELS[entity]}`;
  return `${isDeleteMutation(mutation) ? 'Removed' : 'Edited'} ${ENTITY_LABELS[entity]}`;
}

function getRowName({ entity, rowId, rowName }: OutboxEntry, languageTag: string): string {
  if (entity === 'planEntry' || entity === 'wearDay')
    return formatCalendarDate(rowId, 'longWeekday', languageTag);
  return entity === 'profile' ? 'Preferences' : (rowName ?? 'Unnamed');
}

export function RejectedChangeCard({ entry }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useAccount();
  const { dialogs, locale } = useServices();
  const name = getRowName(entry, locale.languageTag);
  const paywallReason = PAYWALL_REASONS[entry.rejectionCode ?? ''];

  const retry = useAction(() => account.retryRejectedChange(entry));
  const discard = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this change?',
      message: isCreateMutation(entry.mutation)
        ? `“${name}” exists only on this device and will be deleted.`
        : "This can't be undone.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await account.discardRejectedChange(entry);
  });

  return (
    <View style={styles.card}>
      <Text variant="caption" color="foregroundMuted">
        {describeAction(entry)}
      </Text>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="detail" color="foregroundMuted">
        {getMessageForCode(entry.rejectionCode)}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="compact"
          label="Retry"
          accessibilityLabel={`Retry ${name}`}
          onPress={() => retry.run()}
        />
        {paywallReason && (
          <Button
            variant="secondary"
            size="compact"
            label="Get Plus"
            onPress={() => navigation.navigate('Paywall', { reason: paywallReason })}
          />
        )}
        <Button
          variant="destructive"
          size="compact"
          label="Discard"
          accessibilityLabel={`Discard ${name}`}
          onPress={() => discard.run()}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xxs,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
}));
