import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, sizes, spacing } from '../../styles/layout';

interface Props {
  children: ReactNode;
}

/** A screen's bottom actions. They move up with the keyboard. */
export function ScreenFooter({ children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
      <View style={styles.actions}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { alignItems: 'center', backgroundColor: colors.background },
  actions: {
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
}));
