import type { ReactElement } from 'react';

import { CollectionPage } from '../../components/collections/CollectionPage';
import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useCollection } from '../../hooks/useCollections';
import { useOutfits } from '../../hooks/useOutfits';
import type { ScreenProps } from '../../navigation/routes';

export function CollectionScreen({ route }: ScreenProps<'Collection'>): ReactElement {
  const collection = useCollection(route.params.collectionId);
  const allOutfits = useOutfits();
  if (collection && allOutfits)
    return <CollectionPage collection={collection} allOutfits={allOutfits} />;

  return (
    <Screen>
      <StackHeader />
      {collection === null && <DeletedState entity="collection" />}
    </Screen>
  );
}
