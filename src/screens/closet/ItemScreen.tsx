import type { ReactElement } from 'react';

import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { ItemPage } from '../../components/item-detail/ItemPage';
import { useItem } from '../../hooks/useItems';
import type { ScreenProps } from '../../navigation/routes';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactElement {
  const item = useItem(route.params.itemId);
  if (item) return <ItemPage item={item} />;

  return (
    <Screen>
      <StackHeader />
      {item === null && <DeletedState entity="item" />}
    </Screen>
  );
}
