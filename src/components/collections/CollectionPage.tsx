import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { listDistinctItems, listMemberOutfits } from '../../domain/collections';
import type { Collection } from '../../domain/entities';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useSheet } from '../../hooks/useSheet';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { StackHeader } from '../common/StackHeader';
import { Illustration } from '../illustrations/Illustration';
import { OutfitGrid } from '../outfits/OutfitGrid';
import { OutfitPickerSheet } from '../outfits/OutfitPickerSheet';
import { CollectionHeading } from './CollectionHeading';
import { PackingList } from './PackingList';

interface Props {
  collection: Collection;
  allOutfits: OutfitView[];
}

const TRIP_SECTIONS = [
  { value: 'outfits', label: 'Outfits' },
  { value: 'packing', label: 'Packing list' },
] as const;

export function CollectionPage({ collection, allOutfits }: Props): ReactElement {
  const navigation = useNavigation();
  const { addOutfits, removeOutfits, deleteCollection } = useCollectionActions(collection);
  const menu = useSheet();
  const additionPicker = useSheet();
  const removalPicker = useSheet();
  const [section, setSection] = useState<'outfits' | 'packing'>('outfits');

  const collectionId = collection.id;
  const outfits = listMemberOutfits(collection, allOutfits);
  const items = listDistinctItems(outfits);
  const isTrip = collection.type === 'trip';
  const hasPackingList = isTrip && items.length > 0;
  const isPacking = hasPackingList && section === 'packing';

  const header = (
    <>
      <CollectionHeading collection={collection} outfits={outfits} />
      {hasPackingList && (
        <SegmentedControl
          label="Trip"
          options={TRIP_SECTIONS}
          value={section}
          onChange={setSection}
          style={styles.sections}
        />
      )}
    </>
  );

  function renderContent(): ReactElement {
    if (isPacking) return <PackingList collection={collection} items={items} header={header} />;
    if (outfits.length > 0)
      return (
        <OutfitGrid
          outfits={outfits}
          header={header}
          onPress={(outfitId) => navigation.navigate('Outfit', { outfitId })}
        />
      );
    return (
      <>
        {header}
        <EmptyState
          illustration={<Illustration variant="collections" width={180} />}
          title="Nothing here yet"
          message={
            isTrip
              ? 'Add outfits, and their pieces become your packing list.'
              : 'Add the outfits that belong together.'
          }
        />
      </>
    );
  }

  const footer = !isPacking && (
    <View style={styles.actions}>
      {isTrip && (
        <Button
          label="Plan this trip"
          icon="creation"
          variant="secondary"
          onPress={() => navigation.navigate('PlanProposal', { collectionId })}
          style={styles.action}
        />
      )}
      <Button label="Add outfits" icon="plus" onPress={additionPicker.open} style={styles.action} />
    </View>
  );

  return (
    <Screen footer={footer}>
      <StackHeader>
        <IconButton
          icon="pencil-outline"
          label="Edit collection"
          onPress={() => navigation.navigate('CollectionForm', { collectionId })}
        />
        <IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />
      </StackHeader>
      {renderContent()}
      <OptionSheet
        controller={menu}
        title={collection.name}
        options={[
          {
            label: 'Remove outfits',
            icon: 'minus',
            isDisabled: outfits.length === 0,
            onPress: removalPicker.open,
          },
          {
            label: 'Delete collection',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteCollection,
          },
        ]}
      />
      <OutfitPickerSheet
        controller={additionPicker}
        title="Add outfits"
        outfits={allOutfits.filter(({ id }) => !collection.outfitIds.includes(id))}
        maxCount={Infinity}
        emptyTitle={allOutfits.length > 0 ? 'All your outfits are already here' : undefined}
        onPick={addOutfits}
        onCreateOutfit={() => navigation.navigate('OutfitEditor')}
      />
      <OutfitPickerSheet
        controller={removalPicker}
        title="Remove outfits"
        confirmVerb="Remove"
        outfits={outfits}
        maxCount={Infinity}
        onPick={removeOutfits}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: GUTTER, marginBottom: spacing.md, maxWidth: sizes.formMaxWidth },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
