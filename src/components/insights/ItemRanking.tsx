import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { RANKING_LENGTH } from '../../domain/insights';
import { spacing } from '../../styles/layout';
import { SectionHeader } from '../common/SectionHeader';
import { ItemTile } from '../items/ItemTile';

interface Props {
  title: string;
  items: ItemView[];
  getBadgeLabel: (item: ItemView) => string;
  onPressSeeAll?: () => void;
}

/** Renders nothing without items. */
export function ItemRanking({
  title,
  items,
  getBadgeLabel,
  onPressSeeAll,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  if (items.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={title}
        action={onPressSeeAll && { label: 'See all', onPress: onPressSeeAll }}
      />
      <View style={styles.row}>
        {items.map((item) => (
          <ItemTile
            key={item.id}
            item={item}
            badge={{ label: getBadgeLabel(item) }}
            onPress={(itemId) => navigation.navigate('Item', { itemId })}
            style={styles.tile}
          />
        ))}
        {Array.from({ length: RANKING_LENGTH - items.length }, (_, index) => (
          <View key={index} style={styles.tile} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
