import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function CollectionScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Collection" />
    </Screen>
  );
}
