import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CompactFontScale } from '../../contexts/FontScaleContext';
import type { OutfitView } from '../../db/outfitRepository';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, radii, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ItemImage } from '../items/ItemImage';

interface Props {
  outfit: OutfitView;
}

const TILE_WIDTH = 96;

export function OutfitPieceList({ outfit }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <CompactFontScale>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {outfit.items.map((item) => (
          <FadingPressable
            key={item.id}
            aria-label={item.name}
            onPress={() => navigation.navigate('Item', { itemId: item.id })}
            style={styles.cell}
          >
            <ItemImage item={item} />
            <Text variant="caption" numberOfLines={2}>
              {item.name}
            </Text>
          </FadingPressable>
        ))}
        {Array.from({ length: outfit.missingPieceCount }, (_, index) => (
          <View key={index} style={styles.cell}>
            <View style={styles.missingTile}>
              <Icon name="hanger" color="foregroundMuted" />
            </View>
            <Text variant="caption" color="foregroundMuted">
              Missing piece
            </Text>
          </View>
        ))}
      </ScrollView>
    </CompactFontScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { marginHorizontal: -GUTTER },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER },
  cell: { width: TILE_WIDTH, gap: spacing.xs },
  missingTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.md,
    borderColor: colors.foregroundMuted,
  },
}));
