import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { DeviceLocation } from '../DeviceLocation';

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

export const expoLocation: DeviceLocation = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  async getCoordinates() {
    if (!(await hasServicesEnabledAsync())) return null;
    const position =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.Lowest,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: position.coords.latitude, lon: position.coords.longitude };
  },
};
