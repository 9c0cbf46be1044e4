import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function CutoutRepairScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Fix cutout" leading="close" />
    </Screen>
  );
}
