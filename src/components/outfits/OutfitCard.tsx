import { memo, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { formatMissingPieces, formatOutfitContext } from '../../domain/outfitSummary';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Badge } from '../common/Badge';
import { FadingPressable } from '../common/FadingPressable';
import { SelectionMark } from '../common/SelectionMark';
import { Text } from '../common/Text';
import { OutfitImage } from './OutfitImage';

interface Props {
  outfit: OutfitView;
  onPress: (outfitId: string) => void;
  /** Replaces the occasion and temperature under the name. */
  caption?: string;
  /** Undefined outside a selection. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const OutfitCard = memo(function OutfitCard({
  outfit,
  onPress,
  caption,
  isSelected,
  style,
}: Props): ReactElement {
  const { tempUnit } = useProfile();
  const hasLargeText = useWindowDimensions().fontScale > fontScaleLimits.compact;
  const subtitle = caption ?? formatOutfitContext(outfit, tempUnit);
  const warning =
    outfit.missingPieceCount > 0 ? formatMissingPieces(outfit.missingPieceCount) : null;

  return (
    <FadingPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={[outfit.name, subtitle, warning].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(outfit.id)}
      style={style}
    >
      <View style={styles.picture}>
        <OutfitImage outfit={outfit} size="canvas" />
        {warning && (
          <Badge
            label={warning}
            icon="alert-circle-outline"
            iconColor="accent"
            style={styles.badge}
          />
        )}
        {isSelected && <SelectionMark />}
      </View>
      <Text variant="labelStrong" numberOfLines={hasLargeText ? 2 : 1}>
        {outfit.name}
      </Text>
      <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
        {subtitle}
      </Text>
    </FadingPressable>
  );
});

const styles = StyleSheet.create({
  picture: { marginBottom: spacing.sm },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
