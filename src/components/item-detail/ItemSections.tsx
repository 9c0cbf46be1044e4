import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '../../data/wardrobeLabels';
import type { ItemView } from '../../db/itemRepository';
import { formatCount } from '../../domain/text';
import { useCatalog } from '../../hooks/useCatalog';
import { useOutfits } from '../../hooks/useOutfits';
import { GUTTER } from '../../styles/layout';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { OutfitStrip } from '../outfits/OutfitStrip';
import { ItemFieldRows } from './ItemFieldRows';
import { ItemStatusBanner } from './ItemStatusBanner';
import { WearStatistics } from './WearStatistics';

/** Everything on Item Detail that follows the photo. */
export function ItemSections({ item }: { item: ItemView }): ReactElement {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const outfits = useOutfits({ itemId: item.id }) ?? [];
  const brandName = item.brandId && catalog.findOption(item.brandId)?.name;

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {item.name}
        </Text>
        <Text color="foregroundMuted">
          {[CATEGORY_LABELS[item.category].singular, brandName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ItemStatusBanner item={item} />
      <WearStatistics item={item} />
      {outfits.length > 0 && (
        <View>
          <SectionHeader title={`In ${formatCount(outfits.length, 'outfit')}`} />
          <View style={styles.fullWidth}>
            <OutfitStrip
              outfits={outfits}
              onPress={(outfitId) => navigation.dispatch(StackActions.push('Outfit', { outfitId }))}
            />
          </View>
        </View>
      )}
      <ItemFieldRows item={item} />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -GUTTER },
});
