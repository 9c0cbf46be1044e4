import type { ReactElement } from 'react';

import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { ItemForm } from '../../components/item-form/ItemForm';
import { useItem } from '../../hooks/useItems';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';

export function ItemFormScreen({ route: { params } }: ScreenProps<'ItemForm'>): ReactElement {
  return 'itemId' in params ? (
    <EditItemForm {...params} />
  ) : (
    <NewItemForm photoUri={params.photoUri} />
  );
}

function NewItemForm({ photoUri }: { photoUri: string }): ReactElement {
  // The form takes its initial currency from the profile.
  if (!useProfile().isLoaded) return <Screen>{null}</Screen>;
  return <ItemForm item={null} photoUri={photoUri} />;
}

function EditItemForm({ itemId, photoUri }: { itemId: string; photoUri?: string }): ReactElement {
  const item = useItem(itemId);
  if (item) return <ItemForm item={item} photoUri={photoUri} />;

  return (
    <Screen>
      <StackHeader title="Edit item" leading="close" />
      {item === null && <DeletedState entity="item" />}
    </Screen>
  );
}
