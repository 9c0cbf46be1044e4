import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** Shown before the value, such as a color swatch. */
  accessory?: ReactNode;
  hasDivider?: boolean;
}

export function ValueRow({ label, value, accessory, hasDivider = true }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <Text color="foregroundMuted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.end}>
        {accessory}
        <Text align="right" style={styles.value}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  label: { maxWidth: '70%' },
  end: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  value: { flexShrink: 1 },
}));
