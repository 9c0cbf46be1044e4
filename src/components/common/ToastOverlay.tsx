import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasOpenSheet, useIsTopSheet } from '../../contexts/OpenSheetsContext';
import { useVisibleToast } from '../../contexts/ToastContext';
import { useIsInsideTabs } from '../../hooks/useScreenInsets';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, sizes, spacing } from '../../styles/layout';
import { ToastMessage } from './ToastMessage';

const SHEET_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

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

/**
 * Mount it while a sheet is open, because the sheet's modal covers the screen's overlay. The toast
 * appears above the sheet, or without room there below its header, so that Close stays reachable.
 * `panelTop` is null until the sheet has been measured.
 */
export function SheetToastOverlay({ panelTop }: { panelTop: number | null }): ReactElement | null {
  const toast = useVisibleToast();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet();
  const [height, setHeight] = useState<number>(sizes.control);
  if (!toast || !isTopSheet) return null;

  const screenTop = insets.top + spacing.sm;
  const overlapsPanel = panelTop !== null && screenTop + height > panelTop;
  return (
    <View
      testID="sheet-toast"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.overlay, { top: overlapsPanel ? panelTop + SHEET_HEADER_HEIGHT : screenTop }]}
    >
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
