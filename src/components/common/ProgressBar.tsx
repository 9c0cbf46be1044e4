import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';

interface Props {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, max, style }: Props): ReactElement {
  const styles = useStyles();
  const percent = max > 0 ? Math.min(100, Math.round((100 * value) / max)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}));
