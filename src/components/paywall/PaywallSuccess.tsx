import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { Illustration } from '../illustrations/Illustration';
import { PaywallBenefits } from './PaywallBenefits';

interface Props {
  isPlanChange: boolean;
  onContinue: () => void;
}

export function PaywallSuccess({ isPlanChange, onContinue }: Props): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration={<Illustration variant="suggestions" />}
        title="You have Pleat Plus"
        message={
          isPlanChange
            ? 'A change of plan can take until your next renewal to show.'
            : 'It works on every device you sign in to.'
        }
        action={{ label: 'Continue', onPress: onContinue }}
      >
        <PaywallBenefits />
      </EmptyState>
    </Screen>
  );
}
