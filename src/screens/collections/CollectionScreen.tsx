import type { ReactElement } from 'react';

import { CollectionPage } from '../../components/collections/CollectionPage';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { useCollection } from '../../hooks/useCollections';
import { useOutfits } from '../../hooks/useOutfits';
import type { ScreenProps } from '../../navigation/routes';

export function CollectionScreen({ route, navigation }: ScreenProps<'Collection'>): ReactElement {
  const collection = useCollection(route.params.collectionId);
  const allOutfits = useOutfits();
  if (collection && allOutfits)
    return <CollectionPage collection={collection} allOutfits={allOutfits} />;

  return (
    <Screen>
      <StackHeader />
      {collection === null && (
        <EmptyState
          illustration={<Illustration variant="collections" />}
          title="This collection was deleted"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
