import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** Stands between a server and PostgreSQL, Redis or S3, so that a test can break that link alone. */
export async function startFaultyProxy(targetUrl: string, defaultPort = 5432) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  let trap: { text: string; after: string; armedOn?: Socket } | null = null;

  const proxy = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect({
      host: target.hostname,
      port: Number(target.port || defaultPort),
      noDelay: true,
    });
    sockets.add(near);
    near.on('error', () => {}).on('close', () => sockets.delete(near) && far.end().resume());
    far.on('error', () => {}).on('close', () => near.destroy());
    near.pipe(far).pipe(near);
    near.on('data', (bytes) => {
      if (trap && bytes.includes(trap.after)) trap.armedOn = near;
      if (trap?.armedOn !== near || !bytes.includes(trap.text)) return;
      trap = null;
      near.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  function cut() {
    isCut = true;
    dropConnections();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    dropConnections,
    /** Drops every connection and refuses new ones until `restore`. */
    cut,
    /** The open connections stay open but carry nothing more. New ones work. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    restore: () => void (isCut = false),
    /** On the connection that carries `after`, the next `text` arrives but its answer never does. */
    loseAnswerTo: (text: string, after: string) => void (trap = { text, after }),
    async close() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}
