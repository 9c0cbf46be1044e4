import { z } from 'zod';
import { positiveIntegerSchema, readConfig, textSchema } from './config.js';
import { AppStoreGateway } from './modules/billing/apple/app-store-gateway.js';
import { APPLE_ROOT_CERTIFICATE } from './modules/billing/apple/root-certificate.js';
import { PLAY_DEVELOPER_API_URL } from './modules/billing/google/play-developer-client.js';
import { PlayStoreGateway } from './modules/billing/google/play-store-gateway.js';
import {
  APPLE_ID_URL,
  AppleIdentityProvider,
} from './modules/social-auth/apple-identity-provider.js';
import { GoogleIdentityProvider } from './modules/social-auth/google-identity-provider.js';
import { GOOGLE_KEYS_URL } from './modules/social-auth/id-token.js';
import type { ApiServices } from './services.js';

const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

// Many hosts store a variable on one line, with \n for each line break.
const privateKeySchema = z
  .string()
  .includes('-----BEGIN PRIVATE KEY-----')
  .transform((pem) => pem.replaceAll('\\n', '\n'));

const appleConfigSchema = z.object({
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: positiveIntegerSchema,
  APPLE_ACCEPT_SANDBOX: z.stringbool(),
  APPLE_TEAM_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: privateKeySchema,
});

const googleConfigSchema = z.object({
  GOOGLE_PACKAGE_NAME: textSchema,
  GOOGLE_CLIENT_IDS: textSchema.transform((ids) => ids.split(',').map((id) => id.trim())),
  GOOGLE_SERVICE_ACCOUNT_EMAIL: z.email(),
  GOOGLE_SERVICE_ACCOUNT_PRIVATE_KEY: privateKeySchema,
  GOOGLE_PUSH_AUDIENCE: textSchema,
  GOOGLE_PUSH_EMAIL: z.email(),
});

/** A platform is off when none of its variables is set. One that is set requires the rest. */
function readPlatformConfig<Config>(
  schema: z.ZodType<Config> & { shape: object },
  environment: NodeJS.ProcessEnv,
): Config | undefined {
  const isEnabled = Object.keys(schema.shape).some((name) => environment[name]);
  return isEnabled ? readConfig(schema, environment) : undefined;
}

/** Creates the clients of Apple's and Google's stores and sign-in services. */
export function createPlatformServices(
  environment: NodeJS.ProcessEnv,
): Pick<ApiServices, 'storeGateways' | 'identityProviders'> {
  const apple = readPlatformConfig(appleConfigSchema, environment);
  const google = readPlatformConfig(googleConfigSchema, environment);
  return {
    storeGateways: {
      apple: apple && createAppStoreGateway(apple),
      google: google && createPlayStoreGateway(google),
    },
    identityProviders: {
      apple: apple && createAppleIdentityProvider(apple),
      google:
        google &&
        new GoogleIdentityProvider({
          keysUrl: GOOGLE_KEYS_URL,
          clientIds: google.GOOGLE_CLIENT_IDS,
        }),
    },
  };
}

function createAppStoreGateway(config: z.output<typeof appleConfigSchema>): AppStoreGateway {
  return new AppStoreGateway({
    bundleId: config.APPLE_BUNDLE_ID,
    appAppleId: config.APPLE_APP_ID,
    rootCertificatePem: APPLE_ROOT_CERTIFICATE,
    acceptsSandbox: config.APPLE_ACCEPT_SANDBOX,
  });
}

function createAppleIdentityProvider(
  config: z.output<typeof appleConfigSchema>,
): AppleIdentityProvider {
  return new AppleIdentityProvider({
    baseUrl: APPLE_ID_URL,
    bundleId: config.APPLE_BUNDLE_ID,
    teamId: config.APPLE_TEAM_ID,
    keyId: config.APPLE_KEY_ID,
    privateKeyPem: config.APPLE_PRIVATE_KEY,
  });
}

function createPlayStoreGateway(config: z.output<typeof googleConfigSchema>): PlayStoreGateway {
  return new PlayStoreGateway({
    apiUrl: PLAY_DEVELOPER_API_URL,
    packageName: config.GOOGLE_PACKAGE_NAME,
    serviceAccountKey: {
      email: config.GOOGLE_SERVICE_ACCOUNT_EMAIL,
      privateKeyPem: config.GOOGLE_SERVICE_ACCOUNT_PRIVATE_KEY,
      tokenUrl: GOOGLE_TOKEN_URL,
    },
    push: {
      keysUrl: GOOGLE_KEYS_URL,
      audience: config.GOOGLE_PUSH_AUDIENCE,
      serviceAccountEmail: config.GOOGLE_PUSH_EMAIL,
    },
  });
}
