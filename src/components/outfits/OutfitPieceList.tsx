import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ItemImage } from '../items/ItemImage';

interface Props {
  outfit: OutfitView;
}

export function OutfitPieceList({ outfit }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', gap: spacing.xs, padding: spacing.xs },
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
