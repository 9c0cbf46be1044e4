import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Database } from './db/database.js';
import type { RateLimiter } from './http/rate-limiter.js';
import type { ImagingModels } from './imaging/load-models.js';
import type { MailSender } from './mail/mail-sender.js';
import type { StoreGateways } from './modules/billing/store-gateway.js';
import type { MediaStore } from './modules/media/stores/media-store.js';
import type { IdentityProviders } from './modules/social-auth/identity-provider.js';
import type { WeatherProvider } from './modules/weather/weather-provider.js';

// An entry point constructs these and passes them down. A function asks for the members that it
// uses, as `Pick<ApiServices, 'database' | 'clock'>`.

export interface CoreServices {
  database: Database;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
}

export interface ApiSettings {
  /** Signs session tokens, and keys the hashes of sign-in codes and the CSRF tokens. */
  secretKey: string;
  /** Reverse proxies in front of the API, whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  accountStorageLimitBytes: number;
  /** The legal entity and the contact address that the terms and the privacy policy name. */
  operatorName: string;
  supportEmail: string;
}

export interface ApiServices extends CoreServices {
  settings: ApiSettings;
  mailSender: MailSender;
  rateLimiter: RateLimiter;
  storeGateways: StoreGateways;
  identityProviders: IdentityProviders;
  weatherProvider: WeatherProvider;
}

export type WorkerServices = CoreServices & ImagingModels;
