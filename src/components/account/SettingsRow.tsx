import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  /** Shows the value as a problem. */
  needsAttention?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of a row that is not a button. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  value,
  needsAttention,
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={22} color="foregroundMuted" />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {value !== undefined && (
          <Text color={needsAttention ? 'danger' : 'foregroundMuted'} style={styles.value}>
            {value}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <FadingPressable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" size={20} color="foregroundMuted" />
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginLeft: spacing.sm,
  },
  value: { maxWidth: '100%' },
}));
