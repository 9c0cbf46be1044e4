import { z } from 'zod';
import { StartupError } from './process/startup-error.js';
import { GIBIBYTE } from './units.js';

const MIN_SECRET_KEY_LENGTH = 32;
export const DEFAULT_ACCOUNT_STORAGE_LIMIT_BYTES = 20 * GIBIBYTE;

export const textSchema = z.string().min(1);
export const positiveIntegerSchema = z.coerce.number().int().positive();
export const portSchema = z.coerce.number().int().min(0).max(65_535);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const mediaStoreConfigSchema = z.discriminatedUnion('MEDIA_STORE', [
  z.object({ MEDIA_STORE: z.literal('disk'), MEDIA_DIRECTORY: textSchema }),
  z.object({
    MEDIA_STORE: z.literal('s3'),
    S3_ENDPOINT: z.url(),
    S3_REGION: textSchema,
    S3_BUCKET: textSchema,
    S3_ACCESS_KEY_ID: textSchema,
    S3_SECRET_ACCESS_KEY: textSchema,
  }),
]);

const coreConfigSchema = databaseConfigSchema.and(mediaStoreConfigSchema);
export type CoreConfig = z.infer<typeof coreConfigSchema>;

export const apiConfigSchema = coreConfigSchema.and(
  z.object({
    PORT: portSchema.default(4000),
    SECRET_KEY: z.string().min(MIN_SECRET_KEY_LENGTH),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: textSchema,
    OPERATOR_NAME: textSchema,
    SUPPORT_EMAIL: z.email(),
    WEATHER_API_URL: z.url({ protocol: /^https?$/ }),
    WEATHER_API_KEY: textSchema.optional(),
    ACCOUNT_STORAGE_LIMIT_BYTES: positiveIntegerSchema.default(DEFAULT_ACCOUNT_STORAGE_LIMIT_BYTES),
  }),
);

export const workerConfigSchema = coreConfigSchema.and(
  z.object({
    WORKER_CONCURRENCY: positiveIntegerSchema.default(1),
    WORKER_THREAD_COUNT: positiveIntegerSchema.default(2),
  }),
);

/** Throws a StartupError that names each missing or invalid variable, and never its value. */
export function readConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv = process.env,
): Config {
  // Coercion would read `NAME=` as the number 0.
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const issueDescriptions = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return values[name] === undefined ? `${name} is not set` : `${name}: ${issue.message}`;
  });
  throw new StartupError(`Invalid configuration: ${issueDescriptions.join('; ')}`);
}
