import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string;
  /** Shown before the value, such as a color swatch. */
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  hasDivider?: boolean;
}

export function ValueRow({
  label,
  value,
  accessory,
  onPress,
  hasDivider = true,
}: Props): ReactElement {
  const styles = useStyles();
  const rowProps = {
    'aria-label': value === undefined ? label : `${label}, ${value}`,
    style: [styles.row, hasDivider && styles.divider],
  };
  const content = (
    <>
      <Text color={value === undefined ? 'foreground' : 'foregroundMuted'} style={styles.label}>
        {label}
      </Text>
      <View style={styles.end}>
        {accessory}
        <Text align="right" style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} color="foregroundMuted" />}
      </View>
    </>
  );

  return onPress ? (
    <FadingPressable {...rowProps} onPress={onPress}>
      {content}
    </FadingPressable>
  ) : (
    <View {...rowProps} accessible>
      {content}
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
