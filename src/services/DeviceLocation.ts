export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface DeviceLocation {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, unless the user has already answered it for good. */
  requestPermission(): Promise<LocationPermission>;
  /** Returns an approximate position, or null when location services are off. Needs permission. */
  getCoordinates(): Promise<Coordinates | null>;
}
