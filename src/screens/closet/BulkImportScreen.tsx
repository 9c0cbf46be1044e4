import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function BulkImportScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Add items" leading="close" />
    </Screen>
  );
}
