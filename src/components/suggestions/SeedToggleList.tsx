import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, radii, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { IconCircle } from '../common/IconCircle';
import { ItemImage } from '../items/ItemImage';

interface Props {
  items: readonly ItemView[];
  seedItemIds: readonly string[];
  onToggle: (itemId: string) => void;
}

const TILE_SIZE = 56;
const PIN_SIZE = 22;

/** A kept piece is a seed of the next request. */
export function SeedToggleList({ items, seedItemIds, onToggle }: Props): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {items.map((item) => {
        const isSeed = seedItemIds.includes(item.id);
        return (
          <FadingPressable
            key={item.id}
            role="checkbox"
            aria-label={`Keep ${item.name}`}
            aria-checked={isSeed}
            onPress={() => onToggle(item.id)}
          >
            <ItemImage item={item} style={styles.tile} />
            {isSeed && (
              <View style={styles.outline}>
                <IconCircle name="pin" size={PIN_SIZE} fill="accent" color="onAccent" />
              </View>
            )}
          </FadingPressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  row: { gap: spacing.sm, paddingHorizontal: GUTTER },
  tile: { width: TILE_SIZE },
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
