import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CatalogOption } from '../../domain/catalog';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { CATALOG_STATUS_BADGES, CatalogStatusBadge } from './CatalogStatusBadge';

interface Props {
  option: CatalogOption;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (optionId: string) => void;
}

export function CatalogOptionRow({ option, isSelected, isDisabled, onPress }: Props): ReactElement {
  const { id, kind, name, status } = option;
  const isRequest = status !== 'approved';

  return (
    <FadingPressable
      role={kind === 'brand' ? 'radio' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRequest ? `${name}, ${CATALOG_STATUS_BADGES[status].label}` : name}
      disabled={isDisabled}
      onPress={() => onPress(id)}
      style={styles.row}
    >
      <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {name}
      </Text>
      {isRequest && <CatalogStatusBadge status={status} />}
      {isSelected && <Icon name="check" />}
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
