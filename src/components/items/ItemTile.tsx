import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { FadingPressable } from '../common/FadingPressable';
import { Icon, type IconName } from '../common/Icon';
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

const CHECK_SIZE = 24;

export const ItemTile = memo(function ItemTile({
  item,
  onPress,
  onLongPress,
  isSelected,
  badge,
  style,
}: Props): ReactElement {
  const styles = useStyles();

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
      {isSelected && (
        <View style={styles.outline}>
          <View style={styles.check}>
            <Icon name="check" size={16} color="onAccent" />
          </View>
        </View>
      )}
    </FadingPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  badgeArea: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2.5,
    borderColor: colors.accent,
  },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
