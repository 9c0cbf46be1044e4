import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';

export function OutfitsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Outfits" />
    </Screen>
  );
}
