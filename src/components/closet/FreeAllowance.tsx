import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompactFontScale } from '../../contexts/FontScaleContext';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  entity: 'item' | 'outfit';
  count: number;
  limit: number;
}

export function FreeAllowance({ entity, count, limit }: Props): ReactElement {
  const navigation = useNavigation();
  const message =
    count > limit
      ? `${count - limit} over the free ${limit} ${entity}s`
      : `${count} of ${limit} free ${entity}s`;
  const reason = count < limit ? 'settings' : (`${entity}Limit` as const);

  return (
    <CompactFontScale>
      <FadingPressable
        aria-label={`${message}. Get Pleat Plus`}
        onPress={() => navigation.navigate('Paywall', { reason })}
        style={styles.row}
      >
        <Text variant="detail" color="foregroundMuted" style={styles.message}>
          {message}
        </Text>
        <ProgressBar label={`Free ${entity}s used`} value={count} max={limit} style={styles.bar} />
        <Text variant="labelStrong">Get Plus</Text>
      </FadingPressable>
    </CompactFontScale>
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
