import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function ModelPreviewScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Model preview" leading="close" />
    </Screen>
  );
}
