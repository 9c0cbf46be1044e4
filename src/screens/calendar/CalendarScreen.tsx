import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';

export function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Calendar" />
    </Screen>
  );
}
