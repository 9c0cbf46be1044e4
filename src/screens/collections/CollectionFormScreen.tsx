import { useState, type ReactElement } from 'react';

import { CollectionForm } from '../../components/collections/CollectionForm';
import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { getChangedFields } from '../../domain/changedFields';
import type { CollectionFormValues } from '../../domain/collectionForm';
import { useCollection } from '../../hooks/useCollections';
import type { ScreenProps } from '../../navigation/routes';

const NEW_COLLECTION: CollectionFormValues = {
  name: '',
  type: 'trip',
  startDate: null,
  endDate: null,
  destination: null,
};

export function CollectionFormScreen({
  route,
  navigation,
}: ScreenProps<'CollectionForm'>): ReactElement {
  const account = useAccount();
  const { clock } = useServices();
  const { collectionId, outfitId } = route.params ?? {};
  const [rowId] = useState(() => collectionId ?? account.createId());
  const storedCollection = useCollection(collectionId);
  // The values that the form opened with. Later changes from another device are not overwritten.
  const [initialValues, setInitialValues] = useState(collectionId ? undefined : NEW_COLLECTION);
  if (!initialValues && storedCollection) setInitialValues(storedCollection);

  if (!initialValues) {
    return (
      <Screen>
        <StackHeader title="Edit collection" leading="close" />
        {storedCollection === null && <DeletedState entity="collection" />}
      </Screen>
    );
  }

  const updateCollection = (values: CollectionFormValues): Promise<void> =>
    account.mutate({
      type: 'collection.update',
      rowId,
      args: getChangedFields(initialValues, values),
    });

  const createCollection = (values: CollectionFormValues): Promise<void> =>
    account.edit(async ({ mutate }) => {
      await mutate({
        type: 'collection.create',
        rowId,
        args: { ...values, createdAt: clock.now().toISOString() },
      });
      if (outfitId) await mutate({ type: 'collection.addOutfit', rowId, args: { outfitId } });
    });

  return (
    <CollectionForm
      title={collectionId ? 'Edit collection' : 'New collection'}
      initialValues={initialValues}
      onSave={collectionId ? updateCollection : createCollection}
      onSaved={() =>
        collectionId || outfitId
          ? navigation.goBack()
          : navigation.replace('Collection', { collectionId: rowId })
      }
    />
  );
}
