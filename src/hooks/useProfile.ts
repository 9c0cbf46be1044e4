import { useServices } from '../contexts/ServicesContext';
import { readEntityRow } from '../db/entityTables';
import { profiles } from '../db/schema';
import type { Profile } from '../domain/entities';
import { EMPTY_PROFILE, PROFILE_ROW_ID } from '../domain/mutations/profileRules';
import type { TemperatureUnit } from '../domain/temperature';
import { useLocalQuery } from './useLocalQuery';

export interface ResolvedProfile extends Profile {
  tempUnit: TemperatureUnit;
  mainCurrency: string;
  isLoaded: boolean;
}

/**
 * The user's settings. A unit that was never chosen follows the device's locale. So does the main
 * currency, until the account's first sync has stored one.
 */
export function useProfile(): ResolvedProfile {
  const { locale } = useServices();
  const row = useLocalQuery({
    key: ['profile'],
    tables: [profiles],
    read: (sql) => readEntityRow(sql, 'profile', PROFILE_ROW_ID),
  });
  const profile = row ?? EMPTY_PROFILE;
  return {
    ...profile,
    tempUnit: profile.tempUnit ?? locale.temperatureUnit,
    mainCurrency: profile.mainCurrency ?? locale.currency,
    isLoaded: row !== undefined,
  };
}
