import { describe, expect, it } from 'vitest';
import { apiConfigSchema, readConfig, workerConfigSchema } from './config.js';

const DATABASE_URL = 'postgres://pleat:hunter2@127.0.0.1/pleat';

describe('readConfig', () => {
  it.each(['DATABASE_URL', 'MEDIA_STORE', 'SECRET_KEY', 'SMTP_URL', 'TRUSTED_PROXY_COUNT'])(
    'has no default for %s',
    (name) => {
      expect(() => readConfig(apiConfigSchema, {})).toThrow(`${name} is not set`);
    },
  );

  it('treats an empty variable as not set', () => {
    expect(() => readConfig(apiConfigSchema, { TRUSTED_PROXY_COUNT: '' })).toThrow(
      'TRUSTED_PROXY_COUNT is not set',
    );
  });

  it('requires the variables of the selected media store', () => {
    expect(() => readConfig(workerConfigSchema, { DATABASE_URL, MEDIA_STORE: 's3' })).toThrow(
      'S3_BUCKET is not set',
    );
  });

  it('omits an invalid value from its message', () => {
    const environment = { DATABASE_URL: DATABASE_URL.replace('postgres', 'mysql') };

    expect(() => readConfig(workerConfigSchema, environment)).toThrow(
      /^(?!.*hunter2).*DATABASE_URL:/,
    );
  });
});
