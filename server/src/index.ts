import { verifyMediaStore } from './domain/media/verifyMediaStore';
import { createStdoutLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { startServer } from './server';
import { readSettings, type Settings } from './settings';
import { explainStartFailure } from './startFailure';
import { openDiskStore } from './storage/diskStore';
import { openS3Store } from './storage/s3Store';

function openStore(settings: Settings) {
  if (!('S3_BUCKET' in settings)) return openDiskStore(settings.MEDIA_DIR);
  return openS3Store({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
    region: settings.S3_REGION,
  });
}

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
    store: await openStore(settings),
    beforeListen: verifyMediaStore,
    log: log.child({}, { level: settings.LOG_LEVEL }),
  });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      log.info({ signal }, 'Finishing what is under way');
      void server.close().then(() => process.exit(0));
    });
  }
  log.info({ url: server.url }, 'Farhail is listening');
}

main().catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`, () => process.exit(1));
});
