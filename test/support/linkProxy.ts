import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LinkShape {
  roundTripMs: number;
  upBitsPerSecond: number;
  downBitsPerSecond: number;
}

export const LINKS = {
  loopback: { roundTripMs: 0, upBitsPerSecond: Infinity, downBitsPerSecond: Infinity },
  mobile: { roundTripMs: 100, upBitsPerSecond: 1e6, downBitsPerSecond: 5e6 },
  twoG: { roundTripMs: 500, upBitsPerSecond: 50e3, downBitsPerSecond: 50e3 },
} satisfies Record<string, LinkShape>;

// Bytes are passed on in bursts of this much airtime, so a slow transfer trickles and is not silent.
const BURST_MS = 100;

interface Burst {
  size: number;
  queuedAt: number;
  deliver(): void;
}

/** One direction of the link. Connections take turns, so a download slows the socket but never stops it. */
function direction(bitsPerSecond: number, delayMs: number) {
  const bytesPerMs = bitsPerSecond / 8000;
  // A Map keeps insertion order, so the first entry has the next turn.
  const waiting = new Map<Socket, Burst[]>();
  const onTheWay: { dueAt: number; deliver(): void }[] = [];
  let freeAt = 0;
  let byteCount = 0;
  let nextTurn: NodeJS.Timeout | undefined;

  function deliverDue() {
    while (onTheWay.length && onTheWay[0].dueAt <= performance.now() + 0.5)
      onTheWay.shift()?.deliver();
    if (onTheWay.length) setTimeout(deliverDue, onTheWay[0].dueAt - performance.now()).unref();
  }

  /** Books airtime a burst ahead, so that a late timer wastes none. */
  function transmit() {
    clearTimeout(nextTurn);
    for (const [from, bursts] of waiting) {
      const waitMs = freeAt - BURST_MS - performance.now();
      if (waitMs > 0) return void (nextTurn = setTimeout(transmit, waitMs).unref());
      const { size, queuedAt, deliver } = bursts.shift()!;
      waiting.delete(from);
      if (bursts.length) waiting.set(from, bursts);
      freeAt = Math.max(freeAt, queuedAt) + size / bytesPerMs;
      if (onTheWay.push({ dueAt: freeAt + delayMs, deliver }) === 1) deliverDue();
    }
  }

  function carry(from: Socket, size: number, deliver: () => void) {
    byteCount += size;
    if (!waiting.has(from)) waiting.set(from, []);
    waiting.get(from)!.push({ size, queuedAt: performance.now(), deliver });
    transmit();
  }

  return { carry, burstBytes: Math.ceil(bytesPerMs * BURST_MS), getByteCount: () => byteCount };
}

/** One phone's link to a server on loopback: shaped like a mobile network, and able to fail. */
export async function startLinkProxy(serverUrl: string, shape: LinkShape = LINKS.loopback) {
  const up = direction(shape.upBitsPerSecond, shape.roundTripMs / 2);
  const down = direction(shape.downBitsPerSecond, shape.roundTripMs / 2);
  const sockets = new Set<Socket>();
  const deaf = new WeakSet<Socket>();
  let condition: 'open' | 'cut' | 'silent' = 'open';

  function relay(from: Socket, to: Socket, { carry, burstBytes }: typeof up) {
    sockets.add(from);
    if (condition === 'silent') deaf.add(from);
    from.on('error', () => {});
    from.on('data', (bytes) => {
      for (let start = 0; start < bytes.length; start += burstBytes) {
        const burst = bytes.subarray(start, start + burstBytes);
        carry(from, burst.length, () => !deaf.has(from) && to.writable && to.write(burst));
      }
    });
    from.on('close', () => {
      sockets.delete(from);
      carry(from, 0, () => !deaf.has(from) && to.end());
    });
  }

  const proxy = createServer({ noDelay: true }, (phone) => {
    if (condition === 'cut') return phone.destroy();
    const server = connect({
      host: '127.0.0.1',
      port: Number(new URL(serverUrl).port),
      noDelay: true,
    });
    relay(phone, server, up);
    relay(server, phone, down);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Ends every connection and refuses new ones, like airplane mode. */
  function cut() {
    condition = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Returns how many bytes have entered the link in each direction. */
    getByteCounts: () => ({ up: up.getByteCount(), down: down.getByteCount() }),
    cut,
    /** Drops all traffic and closes nothing, like a tunnel. Those connections never recover. */
    silence() {
      condition = 'silent';
      sockets.forEach((socket) => deaf.add(socket));
    },
    restore() {
      condition = 'open';
    },
    async close() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}
