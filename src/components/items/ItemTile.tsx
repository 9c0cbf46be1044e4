import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { FadingPressable } from '../common/FadingPressable';
import type { IconName } from '../common/Icon';
import { SelectionMark } from '../common/SelectionMark';
import { ItemImage } from './ItemImage';

export interface TileBadge {
  label: string;
  icon?: IconName;
}

interface Props {
  item: Pick<ItemView, 'id' | 'name' | 'photoKey' | 'isBackgroundRemoved'>;
  onPress: (itemId: string) => void;
  onLongPress?: (itemId: string) => void;
  /** Undefined outside a selection. */
  isSelected?: boolean;
  badge?: TileBadge;
  style?: StyleProp<ViewStyle>;
}

export const ItemTile = memo(function ItemTile({
  item,
  onPress,
  onLongPress,
  isSelected,
  badge,
  style,
}: Props): ReactElement {
  return (
    <FadingPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={badge ? `${item.name}, ${badge.label}` : item.name}
      aria-checked={isSelected}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
      style={style}
    >
      <ItemImage item={item} />
      {badge && (
        <View style={styles.badgeArea}>
          <Badge {...badge} iconColor="accent" />
        </View>
      )}
      {isSelected && <SelectionMark />}
    </FadingPressable>
  );
});

const styles = StyleSheet.create({
  badgeArea: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
});
