import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { RECENT_WEAR_DAY_COUNT, type Insights } from '../../domain/insights';
import { formatCount } from '../../domain/text';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Text } from '../common/Text';

interface Props {
  insights: Insights;
}

const RING_SIZE = 76;
const RING_STROKE_WIDTH = 9;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_SHAPE = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

export function RecentWearCard({
  insights: { recentlyWornCount, itemCount },
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const share = recentlyWornCount / itemCount;

  return (
    <View accessible style={styles.card}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
          <Circle {...RING_SHAPE} stroke={colors.border} />
          {share > 0 && (
            <Circle
              {...RING_SHAPE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
              transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
            />
          )}
        </Svg>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1}>
          {Math.round(100 * share)}%
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">Worn in the last {RECENT_WEAR_DAY_COUNT} days</Text>
        <Text variant="detail" color="foregroundMuted">
          {recentlyWornCount > 0
            ? `${recentlyWornCount} of your ${formatCount(itemCount, 'item')}`
            : 'Mark an outfit as worn in the calendar to start counting.'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
  text: { flex: 1, gap: spacing.xxs },
}));
