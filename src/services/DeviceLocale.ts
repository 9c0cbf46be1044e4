/** The device's regional settings, read at start. */
export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 4217, such as `EUR`. */
  currency: string;
  temperatureUnit: 'C' | 'F';
  /** 0 is Sunday, as in date-fns' `weekStartsOn`. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  /** IANA, such as `Europe/Amsterdam`. */
  timeZone: string;
  decimalSeparator: string;
}
