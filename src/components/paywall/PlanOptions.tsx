import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeYearlySavingPercent } from '../../domain/pricing';
import type { PaidPlan, StorePlan } from '../../services/Billing';
import { radii, spacing } from '../../styles/layout';
import { Skeleton } from '../common/Skeleton';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface Props {
  /** Undefined while loading. */
  storePlans: StorePlan[] | undefined;
  selectedPlan: PaidPlan | undefined;
  currentPlan: PaidPlan | undefined;
  isDisabled: boolean;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanOptions({
  storePlans,
  selectedPlan,
  currentPlan,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  if (!storePlans) {
    return (
      <View accessible role="progressbar" aria-label="Loading prices" style={styles.options}>
        <Skeleton style={styles.skeleton} />
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }

  const yearly = storePlans.find(({ plan }) => plan === 'yearly');
  const monthly = storePlans.find(({ plan }) => plan === 'monthly');
  const savingPercent =
    yearly && monthly ? computeYearlySavingPercent(monthly.price, yearly.price) : 0;

  function getCaption(plan: PaidPlan): string {
    if (plan === currentPlan) return 'Your plan';
    return plan === 'yearly' && savingPercent > 0 ? `Save ${savingPercent}%` : 'Cancel any time';
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {[yearly, monthly].map(
        (storePlan) =>
          storePlan && (
            <PlanOption
              key={storePlan.plan}
              storePlan={storePlan}
              caption={getCaption(storePlan.plan)}
              isSelected={storePlan.plan === selectedPlan}
              isDisabled={isDisabled || storePlan.plan === currentPlan}
              onPress={() => onSelect(storePlan.plan)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  skeleton: { height: PLAN_OPTION_HEIGHT, borderRadius: radii.md },
});
