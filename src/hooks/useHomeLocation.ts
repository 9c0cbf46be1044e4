import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { writeLocalValue, type LocalValue } from '../db/localValueRepository';
import { roundCoordinate } from '../domain/weather';
import type { Coordinates, LocationPermission } from '../services/DeviceLocation';
import { useLocalValue } from './useLocalValue';
import { useProfile } from './useProfile';
import { useIsAwaitingFirstSync } from './useSyncStatus';

export interface HomeLocation {
  /** Null without a city and without a position from the device. Undefined while it is read. */
  location: (Coordinates & { name: string }) | null | undefined;
  source: 'city' | 'device';
  permission: LocationPermission | undefined;
  /** The permission is granted, but the last attempt found no position. */
  isPositionUnavailable: boolean;
  /** Shows the system prompt, as nothing else here does. Resolves to whether a position was found. */
  requestPosition(): Promise<boolean>;
}

/** Finding a position can take seconds or fail, so the previous one is used meanwhile. */
const LAST_POSITION: LocalValue<Coordinates | null> = {
  key: 'weather.lastPosition',
  defaultValue: null,
};

/** The location of the home forecast: the profile's city, or else the device's position. */
export function useHomeLocation(): HomeLocation {
  const { location: deviceLocation } = useServices();
  const { database } = useAccount();
  const { homeCity, homeLat, homeLon, isLoaded } = useProfile();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const [lastPosition] = useLocalValue(LAST_POSITION);
  const city =
    homeCity !== null && homeLat !== null && homeLon !== null
      ? { name: homeCity, lat: homeLat, lon: homeLon }
      : null;

  // Both queries run again when the app returns to the foreground, for example from system settings.
  const permissionQuery = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => deviceLocation.getPermission(),
    staleTime: 0,
  });
  const permission = permissionQuery.data;
  const positionQuery = useQuery({
    queryKey: ['devicePosition'],
    enabled: isLoaded && !city && permission === 'granted',
    staleTime: 0,
    async queryFn() {
      const position = await deviceLocation.getCoordinates();
      if (!position) return null;
      const roundedPosition = {
        lat: roundCoordinate(position.lat),
        lon: roundCoordinate(position.lon),
      };
      await database.write((transaction) =>
        writeLocalValue(transaction, LAST_POSITION, roundedPosition),
      );
      return roundedPosition;
    },
  });

  function getDeviceLocation(): HomeLocation['location'] {
    if (!isLoaded || isAwaitingFirstSync || permissionQuery.isPending) return undefined;
    if (permission !== 'granted') return null;
    const position = positionQuery.data ?? lastPosition;
    if (position) return { name: 'Current location', ...position };
    return positionQuery.isPending ? undefined : null;
  }

  return {
    location: city ?? getDeviceLocation(),
    source: city ? 'city' : 'device',
    permission,
    isPositionUnavailable:
      permission === 'granted' && (positionQuery.isError || positionQuery.data === null),
    async requestPosition() {
      const answer = await deviceLocation.requestPermission();
      await permissionQuery.refetch();
      return answer === 'granted' && Boolean((await positionQuery.refetch()).data);
    },
  };
}
