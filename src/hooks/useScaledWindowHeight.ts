import { useWindowDimensions } from 'react-native';

/** The window's height divided by the font scale, for layouts that depend on how much text fits. */
export function useScaledWindowHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}
