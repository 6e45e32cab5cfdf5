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

// Bytes are forwarded in bursts of this transmission time, so a slow transfer makes steady progress.
const BURST_MS = 100;

interface Burst {
  size: number;
  queuedAt: number;
  deliver(): void;
}

/** One direction of the link. Connections are served round-robin, so a download slows the socket but never stops it. */
function createChannel(bitsPerSecond: number, delayMs: number) {
  const bytesPerMs = bitsPerSecond / 8000;
  // A Map keeps insertion order, so the first entry is served next.
  const burstQueues = new Map<Socket, Burst[]>();
  const inFlight: { dueAt: number; deliver(): void }[] = [];
  let freeAt = 0;
  let byteCount = 0;
  let transmitTimer: NodeJS.Timeout | undefined;

  function deliverDue() {
    while (inFlight.length && inFlight[0].dueAt <= performance.now() + 0.5)
      inFlight.shift()?.deliver();
    if (inFlight.length) setTimeout(deliverDue, inFlight[0].dueAt - performance.now()).unref();
  }

  /** Schedules one burst ahead, so that a late timer wastes no bandwidth. */
  function transmit() {
    clearTimeout(transmitTimer);
    for (const [from, bursts] of burstQueues) {
      const waitMs = freeAt - BURST_MS - performance.now();
      if (waitMs > 0) return void (transmitTimer = setTimeout(transmit, waitMs).unref());
      const { size, queuedAt, deliver } = bursts.shift()!;
      burstQueues.delete(from);
      if (bursts.length) burstQueues.set(from, bursts);
      freeAt = Math.max(freeAt, queuedAt) + size / bytesPerMs;
      if (inFlight.push({ dueAt: freeAt + delayMs, deliver }) === 1) deliverDue();
    }
  }

  function enqueueBurst(from: Socket, size: number, deliver: () => void) {
    byteCount += size;
    if (!burstQueues.has(from)) burstQueues.set(from, []);
    burstQueues.get(from)!.push({ size, queuedAt: performance.now(), deliver });
    transmit();
  }

  return {
    enqueueBurst,
    burstBytes: Math.ceil(bytesPerMs * BURST_MS),
    getByteCount: () => byteCount,
  };
}

/** One phone's link to a server on loopback: shaped like a mobile network, and able to fail. */
export async function startLinkProxy(serverUrl: string, shape: LinkShape = LINKS.loopback) {
  const up = createChannel(shape.upBitsPerSecond, shape.roundTripMs / 2);
  const down = createChannel(shape.downBitsPerSecond, shape.roundTripMs / 2);
  const sockets = new Set<Socket>();
  const silencedSockets = new WeakSet<Socket>();
  let condition: 'open' | 'cut' | 'silent' = 'open';

  function relayData(from: Socket, to: Socket, { enqueueBurst, burstBytes }: typeof up) {
    sockets.add(from);
    if (condition === 'silent') silencedSockets.add(from);
    from.on('error', () => {});
    from.on('data', (bytes) => {
      for (let start = 0; start < bytes.length; start += burstBytes) {
        const burst = bytes.subarray(start, start + burstBytes);
        enqueueBurst(
          from,
          burst.length,
          () => !silencedSockets.has(from) && to.writable && to.write(burst),
        );
      }
    });
    from.on('close', () => {
      sockets.delete(from);
      enqueueBurst(from, 0, () => !silencedSockets.has(from) && to.end());
    });
  }

  const proxy = createServer({ noDelay: true }, (phone) => {
    if (condition === 'cut') return phone.destroy();
    const server = connect({
      host: '127.0.0.1',
      port: Number(new URL(serverUrl).port),
      noDelay: true,
    });
    relayData(phone, server, up);
    relayData(server, phone, down);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Ends every connection and rejects new ones, like airplane mode. */
  function cut() {
    condition = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Returns how many bytes have entered the link in each direction. */
    getByteCounts: () => ({ up: up.getByteCount(), down: down.getByteCount() }),
    cut,
    /** Drops all traffic and closes nothing. Those connections never recover. */
    silence() {
      condition = 'silent';
      sockets.forEach((socket) => silencedSockets.add(socket));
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
