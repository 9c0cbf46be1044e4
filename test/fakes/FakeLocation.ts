import type {
  Coordinates,
  DeviceLocation,
  LocationPermission,
} from '../../src/services/DeviceLocation';

export class FakeLocation implements DeviceLocation {
  permission: LocationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: LocationPermission = 'granted';
  coordinates: Coordinates | null = { lat: 52.37, lon: 4.9 };

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async getCoordinates(): Promise<Coordinates | null> {
    if (this.permission !== 'granted') throw new Error(`Location permission is ${this.permission}`);
    return this.coordinates;
  }
}
