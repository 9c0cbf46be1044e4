import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function LabelsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Labels" />
    </Screen>
  );
}
