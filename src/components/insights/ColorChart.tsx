import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { COLOR_LABELS } from '../../data/wardrobeLabels';
import type { ColorName } from '../../domain/entities';
import type { Segment } from '../../domain/insights';
import { formatCount } from '../../domain/text';
import { COLOR_SWATCHES } from '../../generated/vocabulary';
import { radii, sizes, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from '../common/FadingPressable';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

interface Props {
  /** In descending order of count. */
  segments: Segment<ColorName>[];
  onPress: (colorName: ColorName) => void;
}

const LARGEST_SEGMENT_WIDTH = 60;
const SWATCH_HEIGHT = 48;

/** Widths follow the counts down to the size of a touch target, and the row scrolls if needed. */
export function ColorChart({ segments, onPress }: Props): ReactElement | null {
  const { colors } = useTheme();
  if (segments.length === 0) return null;

  return (
    <View>
      <SectionHeader title="Your colors" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {segments.map(({ key, count }) => (
          <FadingPressable
            key={key}
            aria-label={`${COLOR_LABELS[key]}, ${formatCount(count, 'item')}`}
            onPress={() => onPress(key)}
            style={[
              styles.segment,
              { flexGrow: count, width: (LARGEST_SEGMENT_WIDTH * count) / segments[0].count },
            ]}
          >
            <Svg width="100%" height={SWATCH_HEIGHT + 2}>
              <Rect
                x="3%"
                y={1}
                width="94%"
                height={SWATCH_HEIGHT}
                rx={radii.sm}
                fill={COLOR_SWATCHES[key]}
                stroke={colors.foreground}
                strokeOpacity={0.28}
              />
            </Svg>
            <Text
              variant="caption"
              color="foregroundMuted"
              align="center"
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {count}
            </Text>
          </FadingPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  segment: { minWidth: sizes.touchTarget, gap: spacing.xs },
});
