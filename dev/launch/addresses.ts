import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { z } from 'zod';

const LOOPBACK = ['localhost', '127.0.0.1'];
const EVERY_INTERFACE = ['0.0.0.0', '::'];

const originOf = (host: string, port: number) =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

async function freePort(setting: 'PORT' | 'WEB_PORT', usual: number, host: string) {
  const { data: port } = z.coerce
    .number()
    .int()
    .min(1)
    .max(65_535)
    .safeParse(process.env[setting] || usual);
  if (!port) throw new Error(`${setting} must be a port number, such as ${usual}.`);

  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${setting} to a free port.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check HOST and ${setting}.`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}

export type Addresses = Awaited<ReturnType<typeof readAddresses>>;

/** Where the API and the app will listen, from HOST, PORT and WEB_PORT. */
export async function readAddresses() {
  const host = process.env.HOST || '127.0.0.1';
  const port = await freePort('PORT', 4000, host);
  const webPort = await freePort('WEB_PORT', 8081, host);
  if (port === webPort) throw new Error('PORT and WEB_PORT must differ.');

  const publicHost = EVERY_INTERFACE.includes(host) ? (lanAddress() ?? '127.0.0.1') : host;
  return {
    host,
    port,
    webPort,
    isLoopback: LOOPBACK.includes(host),
    serverUrl: originOf(publicHost, port),
    // A browser lets a plain HTTP page record only on loopback, so no other origin is needed.
    webUrl: originOf('localhost', webPort),
    webOrigins: LOOPBACK.map((name) => originOf(name, webPort)),
  };
}
