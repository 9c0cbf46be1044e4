import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { listDistinctItems, listMemberOutfits } from '../../domain/collections';
import type { Collection } from '../../domain/entities';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { StackHeader } from '../common/StackHeader';
import { Text } from '../common/Text';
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
  const styles = useStyles();
  const navigation = useNavigation();
  const { addOutfits, createOutfit, removeOutfits, deleteCollection } =
    useCollectionActions(collection);
  const isTablet = useIsTablet();
  const menu = useSheet();
  const additionPicker = useSheet();
  const removalPicker = useSheet();
  const [section, setSection] = useState<'outfits' | 'packing'>('outfits');

  const collectionId = collection.id;
  const outfits = listMemberOutfits(collection, allOutfits);
  const items = listDistinctItems(outfits);
  const isTrip = collection.type === 'trip';
  const hasPackingList = isTrip && items.length > 0;
  // A tablet shows the packing list beside the outfits, and a phone switches between the two.
  const hasSections = hasPackingList && !isTablet;
  const isPacking = hasSections && section === 'packing';

  const header = (
    <>
      <CollectionHeading collection={collection} outfits={outfits} />
      {hasSections && (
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
          illustration={<Illustration variant="collections" maxWidth={180} />}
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
      <Button label="Add outfits" onPress={additionPicker.open} style={styles.action} />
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
      <View style={styles.columns}>
        <View style={styles.main}>{renderContent()}</View>
        {hasPackingList && isTablet && (
          <View style={styles.panel}>
            <PackingList
              collection={collection}
              items={items}
              header={
                <Text role="heading" variant="section" style={styles.panelTitle}>
                  Packing list
                </Text>
              }
            />
          </View>
        )}
      </View>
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
        onCreateOutfit={createOutfit}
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

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  panel: { width: '40%', maxWidth: 420, borderLeftWidth: 1, borderColor: colors.border },
  panelTitle: { marginHorizontal: GUTTER, marginBottom: spacing.md },
  sections: { marginHorizontal: GUTTER, marginBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
