import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Icon } from './Icon';

const CHECK_SIZE = 24;

/** The accent border and check mark that cover a selected tile or card. */
export function SelectionMark(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.outline}>
      <View style={styles.check}>
        <Icon name="check" size={16} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2.5,
    borderColor: colors.accent,
  },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
