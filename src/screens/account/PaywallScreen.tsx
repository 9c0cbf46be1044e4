import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { CutoutComparison } from '../../components/illustrations/CutoutComparison';
import { describeReason } from '../../components/paywall/describeReason';
import { PaywallBenefits } from '../../components/paywall/PaywallBenefits';
import { PaywallSuccess } from '../../components/paywall/PaywallSuccess';
import { PlanOptions } from '../../components/paywall/PlanOptions';
import { PurchaseNotice } from '../../components/paywall/PurchaseNotice';
import { RenewalTerms } from '../../components/paywall/RenewalTerms';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { useStorePlans } from '../../hooks/useStorePlans';
import { useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/routes';
import type { PaidPlan } from '../../services/Billing';
import { spacing } from '../../styles/layout';

// In a shorter window the picture would push the prices out of view.
const MIN_HEIGHT_FOR_PICTURE = 740;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const { plan, entitlement } = useSubscription() ?? {};
  const { storePlans, reload } = useStorePlans();
  const { outcome, runningRequest, sendRequest } = usePurchaseFlow();
  const [preferredPlan, setPreferredPlan] = useState<PaidPlan>('yearly');
  const { height, fontScale } = useWindowDimensions();

  const isChangingPlan = reason === 'changePlan';
  // A pending payment can be approved while this screen is open.
  if (outcome?.status === 'subscribed' || (plan?.isSubscriber && !isChangingPlan)) {
    return <PaywallSuccess isPlanChange={isChangingPlan} onContinue={() => navigation.goBack()} />;
  }

  const currentPlan =
    plan?.isSubscriber && entitlement?.plan !== 'free' ? entitlement?.plan : undefined;
  const offeredPlans = storePlans
    ?.map((storePlan) => storePlan.plan)
    .filter((name) => name !== currentPlan);
  const selectedPlan = offeredPlans?.includes(preferredPlan) ? preferredPlan : offeredPlans?.at(0);
  const isUnconfirmed = outcome?.status === 'unconfirmed';
  const purchaseLabel = isChangingPlan ? 'Switch plan' : 'Subscribe';

  function submit(): void {
    if (isUnconfirmed) sendRequest({ kind: 'confirm', purchases: outcome.purchases });
    else if (selectedPlan) sendRequest({ kind: 'purchase', plan: selectedPlan });
  }

  return (
    <FormScreen
      header={
        <StackHeader leading="close">
          <Button
            variant="text"
            size="compact"
            label="Restore"
            accessibilityLabel="Restore purchases"
            isLoading={runningRequest === 'restore'}
            isDisabled={runningRequest !== null}
            onPress={() => sendRequest({ kind: 'restore' })}
          />
        </StackHeader>
      }
      footer={
        <>
          {outcome && <PurchaseNotice outcome={outcome} />}
          <Button
            label={isUnconfirmed ? 'Retry' : purchaseLabel}
            isLoading={runningRequest === 'purchase' || runningRequest === 'confirm'}
            isDisabled={runningRequest === 'restore' || (!selectedPlan && !isUnconfirmed)}
            onPress={submit}
          />
        </>
      }
    >
      {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && (
        <View style={styles.picture}>
          <CutoutComparison />
        </View>
      )}
      <View style={styles.headline}>
        <Text role="heading" variant="title">
          Pleat Plus
        </Text>
        <Text color="foregroundMuted">{describeReason(reason, entitlement)}</Text>
      </View>
      <PaywallBenefits />
      <View style={styles.offer}>
        {storePlans?.length === 0 ? (
          <Banner
            icon="store-off-outline"
            message="Prices couldn't be loaded. Check your connection, and that this device allows purchases."
            action={{ label: 'Retry', onPress: reload }}
          />
        ) : (
          <PlanOptions
            storePlans={storePlans}
            selectedPlan={selectedPlan}
            currentPlan={currentPlan}
            isDisabled={runningRequest !== null}
            onSelect={setPreferredPlan}
          />
        )}
        <RenewalTerms monthlyJobLimit={entitlement?.monthlyJobLimit} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: 280 },
  headline: { gap: spacing.xxs },
  offer: { gap: spacing.sm },
});
