import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import type { CanvasItem } from '../../domain/canvas/geometry';
import { countPackedItems, groupByCategory, isTripWithDestination } from '../../domain/collections';
import type { Collection } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';
import { GUTTER, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { ItemImage } from '../items/ItemImage';
import { TripForecast } from './TripForecast';

interface Props {
  collection: Collection;
  /** The distinct items of the collection's outfits. */
  items: CanvasItem[];
  /** Scrolls with the list. */
  header: ReactElement;
}

export function PackingList({ collection, items, header }: Props): ReactElement {
  const account = useAccount();
  const { haptics } = useServices();
  const packedCount = countPackedItems(collection, items);
  const setPacked = useAction((itemId: string, isPacked: boolean) => {
    haptics.play('selection');
    return account.mutate({
      type: 'collection.setPacked',
      rowId: collection.id,
      args: { itemId, isPacked },
    });
  });

  function renderRow(item: CanvasItem): ReactElement {
    const isPacked = collection.packedItemIds.includes(item.id);
    return (
      <FadingPressable
        key={item.id}
        role="checkbox"
        aria-label={item.name}
        aria-checked={isPacked}
        onPress={() => setPacked.run(item.id, !isPacked)}
        style={styles.row}
      >
        <ItemImage item={item} style={styles.picture} />
        <Text color={isPacked ? 'foregroundMuted' : 'foreground'} style={styles.name}>
          {item.name}
        </Text>
        <Icon
          name={isPacked ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isPacked ? 'success' : 'foregroundMuted'}
        />
      </FadingPressable>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      <View style={styles.list}>
        {isTripWithDestination(collection) && <TripForecast trip={collection} />}
        <Text variant="labelStrong" aria-live="polite">
          {packedCount === items.length
            ? 'All packed'
            : `${items.length - packedCount} left to pack`}
        </Text>
        <ProgressBar label="Packed items" value={packedCount} max={items.length} />
        {groupByCategory(items).map((group) => (
          <View key={group.category}>
            <SectionHeader title={CATEGORY_LABELS[group.category].plural} />
            {group.items.map(renderRow)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  list: { gap: spacing.sm, paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  picture: { width: 56 },
  name: { flex: 1 },
});
