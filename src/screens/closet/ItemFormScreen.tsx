import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function ItemFormScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Add item" leading="close" />
    </Screen>
  );
}
