import { verifyMediaStore } from './domain/media/verifyMediaStore';
import { createStdoutLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { startServer } from './server';
import { getSupportEmail, readSettings } from './settings';
import { explainStartFailure } from './startFailure';
import { openStore } from './storage/openStore';

async function main() {
  const settings = readSettings(process.env);
  const log = createStdoutLogger();
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    secret: settings.SECRET,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    redisUrl: settings.REDIS_URL,
    limits: settings.LIMITS,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    supportEmail: getSupportEmail(settings),
    store: await openStore(settings),
    beforeListen: verifyMediaStore,
    log: log.child({}, { level: settings.LOG_LEVEL }),
  });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      log.info({ signal }, 'Shutting down');
      void server.close().then(() => process.exit(0));
    });
  }
  log.info({ url: server.url }, 'Farhail is listening');
}

main().catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`, () => process.exit(1));
});
