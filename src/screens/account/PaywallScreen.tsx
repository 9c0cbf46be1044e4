import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { StackHeader } from '../../components/common/StackHeader';
import { describeReason } from '../../components/paywall/describeReason';
import { PaywallBenefits } from '../../components/paywall/PaywallBenefits';
import { PaywallIntro } from '../../components/paywall/PaywallIntro';
import { PaywallSuccess } from '../../components/paywall/PaywallSuccess';
import { PlanOptions } from '../../components/paywall/PlanOptions';
import { PurchaseNotice } from '../../components/paywall/PurchaseNotice';
import { RenewalTerms } from '../../components/paywall/RenewalTerms';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { useScaledWindowHeight } from '../../hooks/useScaledWindowHeight';
import { useStorePlans } from '../../hooks/useStorePlans';
import { useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/routes';
import type { PaidPlan } from '../../services/Billing';
import { spacing } from '../../styles/layout';

// In a shorter window the benefits follow the prices, so that nobody subscribes without seeing them.
const MIN_HEIGHT_FOR_LEADING_BENEFITS = 560;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const { plan, entitlement } = useSubscription() ?? {};
  const { storePlans, reload } = useStorePlans();
  const { outcome, runningRequest, sendRequest } = usePurchaseFlow();
  const [preferredPlan, setPreferredPlan] = useState<PaidPlan>('yearly');
  const isTablet = useIsTablet();
  const windowHeight = useScaledWindowHeight();
  const areBenefitsFirst = windowHeight >= MIN_HEIGHT_FOR_LEADING_BENEFITS;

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

  const purchaseAction = (
    <>
      {outcome && <PurchaseNotice outcome={outcome} />}
      <Button
        label={isUnconfirmed ? 'Retry' : purchaseLabel}
        isLoading={runningRequest === 'purchase' || runningRequest === 'confirm'}
        isDisabled={runningRequest === 'restore' || (!selectedPlan && !isUnconfirmed)}
        onPress={submit}
      />
    </>
  );

  return (
    <FormScreen
      isCentered={isTablet}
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
      footer={!isTablet && purchaseAction}
    >
      <PaywallIntro reasonText={describeReason(reason, entitlement)} />
      {areBenefitsFirst && <PaywallBenefits />}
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
        {isTablet && purchaseAction}
        {!areBenefitsFirst && <PaywallBenefits />}
        <RenewalTerms monthlyJobLimit={entitlement?.monthlyJobLimit} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm },
});
