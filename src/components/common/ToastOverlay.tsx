import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasOpenSheet, useIsTopSheet } from '../../contexts/OpenSheetsContext';
import { useVisibleToast } from '../../contexts/ToastContext';
import { useIsInsideTabs } from '../../hooks/useScreenInsets';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, spacing } from '../../styles/layout';
import { ToastMessage } from './ToastMessage';

/** Each screen has its own overlay, because iOS presents modal screens above the app's root view. */
export function ToastOverlay(): ReactElement | null {
  const toast = useVisibleToast();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  const bottom = useIsInsideTabs() ? FLOATING_BUTTON_CLEARANCE : spacing.lg;

  if (!toast || !isFocused || hasOpenSheet) return null;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.overlay, { bottom }]}>
      <ToastMessage {...toast} />
    </KeyboardStickyView>
  );
}

/** Mount it while a sheet is open, because the sheet's modal covers the screen's overlay. */
export function SheetToastOverlay(): ReactElement | null {
  const toast = useVisibleToast();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet();

  if (!toast || !isTopSheet) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <ToastMessage {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
