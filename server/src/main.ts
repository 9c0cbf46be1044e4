import { createApp } from './app.js';
import { apiConfigSchema, readConfig } from './config.js';
import { createCoreServices } from './core-services.js';
import { startHttpServer } from './http/listen.js';
import { PostgresRateLimiter } from './http/rate-limiter.js';
import { SmtpMailSender } from './mail/smtp-mail-sender.js';
import { createPlatformServices } from './platform-services.js';
import { runProcess, waitForShutdownSignal } from './process/lifecycle.js';
import { OpenMeteoProvider } from './modules/weather/open-meteo.js';

await runProcess(async () => {
  const config = readConfig(apiConfigSchema);
  const platformServices = createPlatformServices(process.env);
  const core = await createCoreServices(config);
  const app = createApp({
    ...core,
    ...platformServices,
    settings: {
      secretKey: config.SECRET_KEY,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      accountStorageLimitBytes: config.ACCOUNT_STORAGE_LIMIT_BYTES,
      operatorName: config.OPERATOR_NAME,
      supportEmail: config.SUPPORT_EMAIL,
    },
    mailSender: new SmtpMailSender({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    weatherProvider: new OpenMeteoProvider({
      url: config.WEATHER_API_URL,
      apiKey: config.WEATHER_API_KEY,
    }),
    rateLimiter: new PostgresRateLimiter(core.database),
  });
  const server = await startHttpServer(app, config.PORT);
  const shutdownSignal = waitForShutdownSignal();
  core.logger.info({ port: server.port }, 'API started');

  await shutdownSignal;
  await server.close();
  await core.database.$client.end();
});
