import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { useIsTablet } from './useIsTablet';

export function useIsInsideTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The safe area insets, without the edge that the tab bar already covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isInsideTabs = useIsInsideTabs();

  if (!isInsideTabs) return insets;
  return isTablet ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
