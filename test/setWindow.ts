import { Dimensions, type ScaledSize } from 'react-native';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Call it before rendering. Every test starts with a phone's window. */
export function setWindow(overrides: Partial<ScaledSize> = {}): void {
  const window = { ...PHONE_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}
