import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '../styles/layout';

/** Depends on the window, so a tablet in a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
