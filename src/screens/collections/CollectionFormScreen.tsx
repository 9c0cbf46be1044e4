import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function CollectionFormScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="New collection" leading="close" />
    </Screen>
  );
}
