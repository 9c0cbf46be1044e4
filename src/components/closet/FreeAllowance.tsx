import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  itemCount: number;
  itemLimit: number;
}

export function FreeAllowance({ itemCount, itemLimit }: Props): ReactElement {
  const navigation = useNavigation();
  const message =
    itemCount > itemLimit
      ? `${itemCount - itemLimit} over the free ${itemLimit} items`
      : `${itemCount} of ${itemLimit} free items`;
  const reason = itemCount < itemLimit ? 'settings' : 'itemLimit';

  return (
    <FadingPressable
      aria-label={`${message}. Get Pleat Plus`}
      onPress={() => navigation.navigate('Paywall', { reason })}
      style={styles.row}
    >
      <Text variant="detail" color="foregroundMuted" style={styles.message}>
        {message}
      </Text>
      <ProgressBar label="Free items used" value={itemCount} max={itemLimit} style={styles.bar} />
      <Text variant="labelStrong">Get Plus</Text>
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: GUTTER,
  },
  message: { flexShrink: 1 },
  bar: { flexGrow: 1 },
});
