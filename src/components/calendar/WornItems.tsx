import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayActions } from '../../hooks/useDayActions';
import { useItemsByIds } from '../../hooks/useItems';
import { spacing } from '../../styles/layout';
import { SectionHeader } from '../common/SectionHeader';
import { ItemImage } from '../items/ItemImage';

interface Props {
  date: string;
  itemIds: string[];
}

/** The wear records of a day whose outfit has been deleted or replaced on another device. */
export function WornItems({ date, itemIds }: Props): ReactElement {
  const items = useItemsByIds(itemIds);
  const { unmarkWorn } = useDayActions();

  return (
    <View>
      <SectionHeader
        title="Worn this day"
        action={{ label: 'Unmark', onPress: () => unmarkWorn(date) }}
      />
      <View style={styles.items}>
        {items?.map((item) => (
          <View key={item.id} accessible role="img" aria-label={item.name}>
            <ItemImage item={item} style={styles.item} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { width: 72 },
});
