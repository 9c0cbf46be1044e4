import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../DeviceLocale';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    languageTag: locale.languageTag,
    currency: locale.currencyCode ?? 'USD',
    temperatureUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    firstWeekday: WEEKDAY_INDEXES[(calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY],
    timeZone: calendar.timeZone ?? 'UTC',
    decimalSeparator: locale.decimalSeparator ?? '.',
  };
}
