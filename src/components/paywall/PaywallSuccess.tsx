import type { ReactElement } from 'react';

import { Button } from '../common/Button';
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
    <Screen footer={<Button label="Continue" onPress={onContinue} />}>
      <EmptyState
        illustration={<Illustration variant="suggestions" />}
        title="You have Pleat Plus"
        message={
          isPlanChange
            ? 'A change of plan can take until your next renewal to show.'
            : 'It works on all your devices.'
        }
      >
        <PaywallBenefits />
      </EmptyState>
    </Screen>
  );
}
