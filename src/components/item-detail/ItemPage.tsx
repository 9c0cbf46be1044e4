import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useItemActions } from '../../hooks/useItemActions';
import { useSheet } from '../../hooks/useSheet';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { ItemPhotoActions } from '../photo/ItemPhotoActions';
import { ItemPhoto } from './ItemPhoto';
import { ItemSections } from './ItemSections';

const PHOTO_WINDOW_SHARES = { phone: 0.34, tablet: 0.6 };

export function ItemPage({ item }: { item: ItemView }): ReactElement {
  const isTablet = useIsTablet();
  const { width, height } = useWindowDimensions();
  const photoHeight = isTablet
    ? Math.min(width, height) * PHOTO_WINDOW_SHARES.tablet
    : height * PHOTO_WINDOW_SHARES.phone;
  const actions = useItemActions(item);
  const menuSheet = useSheet();
  const photo = (
    <View style={isTablet && styles.column}>
      <ItemPhoto item={item} style={{ height: photoHeight }} />
      <ItemPhotoActions item={item} />
    </View>
  );

  return (
    <Screen footer={<Button label="Use in outfit" onPress={actions.startOutfit} />}>
      <StackHeader>
        <IconButton icon="pencil-outline" label="Edit item" onPress={actions.edit} />
        <IconButton icon="dots-horizontal" label="More actions" onPress={menuSheet.open} />
      </StackHeader>
      <View style={[styles.fill, isTablet && styles.columns]}>
        {isTablet && photo}
        <ScrollView style={isTablet && styles.column} contentContainerStyle={styles.content}>
          {!isTablet && photo}
          <ItemSections item={item} />
        </ScrollView>
      </View>
      <OptionSheet
        controller={menuSheet}
        title={item.name}
        options={[
          { label: 'Edit', icon: 'pencil-outline', onPress: actions.edit },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: actions.remove,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  columns: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xl,
  },
  column: { flex: 1, maxWidth: sizes.formMaxWidth },
});
