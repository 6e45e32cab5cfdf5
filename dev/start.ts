import { fileURLToPath } from 'node:url';
import { explainStartFailure, DependencyError } from '@farhail/server';
import { readAddresses } from './launch/addresses';
import { startWebApp } from './launch/webApp';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  getDevDatabaseUrl,
} from './server/database';
import { startDevServer } from './server/devServer';

const DATABASE_HINT = `DATABASE_URL, in the environment or in .env, names a role with CREATEDB; it defaults to ${DEFAULT_DATABASE_URL}.`;

const ORPHAN_CHECK_MS = 200;

const stopCallbacks: (() => Promise<void>)[] = [];
let isShuttingDown = false;

async function shutDown(failure?: string) {
  if (isShuttingDown) return;
  isShuttingDown = true;
  if (failure) console.error(failure);
  await Promise.allSettled(stopCallbacks.map((stop) => stop()));
  process.exit(failure ? 1 : 0);
}

async function start() {
  const addresses = await readAddresses();
  const databaseUrl = getDevDatabaseUrl();
  if (!URL.canParse(databaseUrl))
    throw new Error(`That is no PostgreSQL address. ${DATABASE_HINT}`);
  await createDatabaseIfMissing(databaseUrl);

  console.log('Starting Farhail. The first build takes about a minute.');
  const webApp = startWebApp(addresses);
  stopCallbacks.push(webApp.stop);
  // Ctrl-C reaches Expo too, which then exits with code 0.
  void webApp.succeeded.then((hasSucceeded) =>
    shutDown(hasSucceeded ? undefined : 'Expo stopped.'),
  );

  const server = await startDevServer({
    databaseUrl,
    host: addresses.host,
    port: addresses.port,
    allowedOrigins: addresses.webOrigins,
    mediaDir: fileURLToPath(new URL('.data/media', import.meta.url)),
    print: console.log,
  });
  stopCallbacks.push(server.close);

  await webApp.build();
  console.log(`\nFarhail is ready. Open ${addresses.webUrl}\n`);
  console.log(`Its API is on port ${addresses.port}. Sign-in codes show here. Ctrl-C stops both.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown());
// npm passes a signal only to its shell, which dies without passing it on.
const shell = process.ppid;
setInterval(() => process.ppid === shell || void shutDown(), ORPHAN_CHECK_MS);

await start().catch((error: unknown) =>
  shutDown(
    explainStartFailure(error) + (error instanceof DependencyError ? ` ${DATABASE_HINT}` : ''),
  ),
);
