import { createLog, openDiskStore, startServer, type ServerDependencies } from '@farhail/server';
import { startEcho } from '../demo/echo';
import { seedOnce } from '../demo/seed';
import { createInbox } from './inbox';

// Every click on a test login asks for a code.
const MAX_CODE_COUNT = 10_000;

interface Settings extends Pick<
  ServerDependencies,
  'databaseUrl' | 'host' | 'port' | 'allowedOrigins'
> {
  mediaDir: string;
  print: (line: string) => void;
}

/** The real server, with an inbox for mail, the terminal for pushes, the demo data and Echo. */
export async function startDevServer({ mediaDir, print, ...dependencies }: Settings) {
  let isSeeded = false;
  const inbox = createInbox((line) => isSeeded && print(line));
  const server = await startServer({
    ...dependencies,
    secret: 'no-secret-at-all-since-anyone-can-read-the-dev-inbox',
    mailer: inbox.mailer,
    supportEmail: 'support@example.com',
    extraRoutes: inbox.routes,
    pushSender: { send: async (token, { kind }) => print(`Push for a ${kind}, to ${token}`) },
    store: await openDiskStore(mediaDir),
    log: createLog({ level: 'warn' }),
    limits: {
      codesPerEmail: MAX_CODE_COUNT,
      dailyCodesPerEmail: MAX_CODE_COUNT,
      codesPerEmailAndAddress: MAX_CODE_COUNT,
      dailyCodesPerEmailAndAddress: MAX_CODE_COUNT,
    },
  });

  const echo = await startEcho(server.url);
  await seedOnce(server.url, echo);
  inbox.clearLatest();
  isSeeded = true;

  return {
    url: server.url,
    async close() {
      await echo.close();
      await server.close();
    },
  };
}
