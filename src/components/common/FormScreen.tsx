import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Screen } from './Screen';

interface Props {
  header?: ReactNode;
  /** The fields, which the screen spaces evenly. */
  children: ReactNode;
  /** The primary action, which stays above the keyboard. */
  footer?: ReactNode;
  /** Centers short content vertically. */
  isCentered?: boolean;
}

// Room for the error message or the button below the focused field.
const FOCUSED_FIELD_CLEARANCE = 96;

/** A scrolling column that keeps the focused field and the primary action above the keyboard. */
export function FormScreen({ header, children, footer, isCentered = false }: Props): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      footer={
        footer && (
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )
      }
    >
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isCentered && styles.centered}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: { gap: spacing.sm },
});
