import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Pleat Plus" leading="close" />
    </Screen>
  );
}
