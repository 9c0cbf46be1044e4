import { useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '../../hooks/useIsTablet';
import type { SheetController } from '../../hooks/useSheet';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';
import { SheetPanel, type SheetContent } from './SheetPanel';
import { SheetToastOverlay } from './ToastOverlay';

interface Props extends SheetContent {
  /** From `useSheet()`. Keep the sheet mounted while it is closed, so that `closeThen` can run. */
  controller: SheetController;
}

/**
 * A bottom sheet on phones and a centered dialog on tablets. Its children mount when it opens.
 * A scroll view around a sheet with a text field needs `keyboardShouldPersistTaps="handled"`,
 * or it captures the first tap in the sheet to dismiss the keyboard.
 */
export function Sheet({ controller, ...content }: Props): ReactElement {
  const { isOpen, close, handleClosed } = controller;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const [panelTop, setPanelTop] = useState<number | null>(null);

  useEffect(() => {
    // Android closes a modal at once and never calls `onDismiss`.
    if (Platform.OS === 'android' && !isOpen) handleClosed();
  }, [isOpen, handleClosed]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={content.title}
      onRequestClose={close}
      onDismiss={handleClosed}
    >
      <GestureHandlerRootView>
        <Pressable accessible={false} tabIndex={-1} onPress={close} style={styles.scrim} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            isTablet && styles.centered,
            { paddingTop: insets.top + spacing.sm },
          ]}
        >
          <SheetPanel
            {...content}
            isOpen={isOpen}
            onClose={close}
            onLayout={({ nativeEvent }) => setPanelTop(nativeEvent.layout.y)}
          />
        </KeyboardAvoidingView>
        {isOpen && <SheetToastOverlay panelTop={panelTop} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
}));
