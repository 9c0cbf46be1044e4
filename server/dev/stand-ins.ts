import { DEFAULT_ACCOUNT_STORAGE_LIMIT_BYTES } from '../src/config.js';
import type { RateLimiter } from '../src/http/rate-limiter.js';
import type { Mail } from '../src/mail/mail-sender.js';
import type { ApiServices, CoreServices } from '../src/services.js';
import { FakeIdentityProvider } from './fake-identity-provider.js';
import { FakeMailSender } from './fake-mail-sender.js';
import { FakeStoreGateway } from './fake-store-gateway.js';
import { FakeWeatherProvider } from './fake-weather-provider.js';

// Browser tests sign in to the same accounts from one address many times a minute.
const unlimitedRateLimiter: RateLimiter = { consume: () => Promise.resolve() };

/** What the dev server and the tests pass in for the API's external services. */
export interface StandIns extends Omit<ApiServices, keyof CoreServices> {
  mailSender: FakeMailSender;
}

export function createStandIns(onMail?: (mail: Mail) => void): StandIns {
  return {
    settings: {
      secretKey: 'development-key-that-protects-nothing',
      trustedProxyCount: 0,
      accountStorageLimitBytes: DEFAULT_ACCOUNT_STORAGE_LIMIT_BYTES,
      operatorName: 'The Pleat team',
      supportEmail: 'support@pleat.test',
    },
    mailSender: new FakeMailSender(onMail),
    rateLimiter: unlimitedRateLimiter,
    weatherProvider: new FakeWeatherProvider(),
    storeGateways: { apple: new FakeStoreGateway('apple') },
    identityProviders: { apple: new FakeIdentityProvider(), google: new FakeIdentityProvider() },
  };
}
