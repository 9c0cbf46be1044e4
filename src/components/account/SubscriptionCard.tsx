import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { PLAN_LABELS } from '../../data/planLabels';
import { formatCalendarDate, toCalendarDate } from '../../domain/dates';
import { useAction } from '../../hooks/useAction';
import type { Subscription } from '../../hooks/useSubscription';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { UsageMeter } from './UsageMeter';

interface Props {
  subscription: Subscription;
}

function describeStatus({ plan, entitlement }: Subscription, languageTag: string): string {
  if (entitlement.plan === 'free' || !entitlement.expiresAt) return 'Without AI features';
  const endDate = formatCalendarDate(
    toCalendarDate(new Date(entitlement.expiresAt)),
    'long',
    languageTag,
  );
  return plan.isSubscriber
    ? `${PLAN_LABELS[entitlement.plan].name} · until ${endDate}`
    : `Pleat Plus ended on ${endDate}`;
}

export function SubscriptionCard({ subscription }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { billing, locale } = useServices();
  const openSubscriptionPage = useAction(() => billing.openSubscriptionPage());
  const { plan, entitlement } = subscription;
  const { freeItemLimit, freeOutfitLimit, monthlyJobLimit } = entitlement;
  const isOverLimit = plan.itemCount > freeItemLimit || plan.outfitCount > freeOutfitLimit;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <IconCircle name={plan.isSubscriber ? 'creation' : 'hanger'} />
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {plan.isSubscriber ? 'Pleat Plus' : 'Free plan'}
          </Text>
          <Text variant="detail" color="foregroundMuted">
            {describeStatus(subscription, locale.languageTag)}
          </Text>
        </View>
      </View>
      {plan.isSubscriber ? (
        <>
          <UsageMeter
            label="AI jobs left this month"
            value={plan.remainingJobCount}
            max={monthlyJobLimit}
          />
          <Text variant="caption" color="foregroundMuted">
            Limit resets on the 1st
          </Text>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              size="compact"
              label="Change plan"
              onPress={() => navigation.navigate('Paywall', { reason: 'changePlan' })}
              style={styles.action}
            />
            <Button
              variant="secondary"
              size="compact"
              label="Manage"
              accessibilityLabel="Manage subscription"
              icon="open-in-new"
              onPress={() => openSubscriptionPage.run()}
              style={styles.action}
            />
          </View>
        </>
      ) : (
        <>
          <UsageMeter label="Items" value={plan.itemCount} max={freeItemLimit} />
          <UsageMeter label="Outfits" value={plan.outfitCount} max={freeOutfitLimit} />
          {isOverLimit && (
            <Text variant="detail" color="foregroundMuted">
              {`Everything stays visible. Your oldest ${freeItemLimit} items and ${freeOutfitLimit} outfits can still be edited.`}
            </Text>
          )}
          <Button
            label="Get Pleat Plus"
            onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
          />
          {entitlement.plan !== 'free' && (
            <Button
              variant="text"
              size="compact"
              label="Manage subscription"
              onPress={() => openSubscriptionPage.run()}
            />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
