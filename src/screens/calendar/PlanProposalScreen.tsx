import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function PlanProposalScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Plan my week" leading="close" />
    </Screen>
  );
}
