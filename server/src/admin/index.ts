import { pino } from 'pino';
import { Server } from 'socket.io';
import { createServices } from '../createServices';
import { openDatabase } from '../db/database';
import { verifyMediaStore } from '../domain/media/verifyMediaStore';
import { describeError, DependencyError } from '../errors';
import { createSmtpMailer } from '../mail/smtpMailer';
import { getSupportEmail, readSettings } from '../settings';
import { explainStartFailure } from '../startFailure';
import { openStore } from '../storage/openStore';
import { CommandError } from './commandError';
import { getCommand, USAGE } from './commands';

async function runCommand([name = '--help', ...args]: string[]): Promise<string[]> {
  if (name === '--help') return [USAGE];
  const command = getCommand(name, args.length);
  const settings = readSettings(process.env);
  const log = pino({ level: 'warn', serializers: { err: describeError } }, process.stderr);
  const { close: closeDatabase, ...database } = openDatabase(settings.DATABASE_URL, log);
  const services = createServices({
    ...database,
    secret: settings.SECRET,
    supportEmail: getSupportEmail(settings),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    store: await openStore(settings),
    // It has no sockets. Phones learn of a change through `operatorActions`.
    io: new Server(),
    log,
  });
  try {
    await database.db.execute('select 1').catch(DependencyError.createRethrower('database'));
    // With the wrong store, a deletion would leave the message's file behind.
    await verifyMediaStore(services);
    return await command.run(services, ...args);
  } finally {
    await services.tasks.drain();
    await closeDatabase();
  }
}

try {
  console.log((await runCommand(process.argv.slice(2))).join('\n'));
} catch (error) {
  console.error(error instanceof CommandError ? error.message : explainStartFailure(error));
  process.exitCode = 1;
}
