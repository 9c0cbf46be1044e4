import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function OutfitEditorScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="New outfit" leading="close" />
    </Screen>
  );
}
