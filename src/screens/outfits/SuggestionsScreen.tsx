import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

export function SuggestionsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Suggestions" />
    </Screen>
  );
}
