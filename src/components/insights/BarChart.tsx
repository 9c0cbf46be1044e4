import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { Segment } from '../../domain/insights';
import { formatCount } from '../../domain/text';
import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

interface Props<Key> {
  title: string;
  segments: Segment<Key>[];
  getLabel: (key: Key) => string;
  onPress: (key: Key) => void;
}

const BAR_HEIGHT = 14;
const LABEL_WIDTH = 108;
/** A wider label column would leave no room for the bars on a small phone. */
const MAX_LABEL_SCALE = 1.5;
const COUNT_WIDTH = 24;
/** The shortest bar that still shows its round ends. */
const MIN_BAR_PERCENT = 7;

export function BarChart<Key extends string>({
  title,
  segments,
  getLabel,
  onPress,
}: Props<Key>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(...segments.map(({ count }) => count));
  const countWidth = Math.max(COUNT_WIDTH, (COUNT_WIDTH / 2) * String(maxCount).length);
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  const barShape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <View>
      <SectionHeader title={title} />
      {segments.map(({ key, count }) => (
        <FadingPressable
          key={key}
          aria-label={`${getLabel(key)}, ${formatCount(count, 'item')}`}
          onPress={() => onPress(key)}
          style={styles.row}
        >
          <Text
            variant="detail"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{ width: labelWidth }}
          >
            {getLabel(key)}
          </Text>
          <View style={styles.track}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect {...barShape} width="100%" fill={colors.surface} />
              {count > 0 && (
                <Rect
                  {...barShape}
                  width={`${Math.max(MIN_BAR_PERCENT, (100 * count) / maxCount)}%`}
                  fill={colors.accent}
                />
              )}
            </Svg>
          </View>
          <Text variant="labelStrong" align="right" style={{ minWidth: countWidth * fontScale }}>
            {count}
          </Text>
        </FadingPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  track: { flex: 1 },
});
