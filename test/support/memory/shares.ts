import type { Transport } from '@farhail/core';
import { MINUTE, type AccountShare } from '@farhail/protocol';
import type { createMemoryLink } from './link';
import type { MemoryServer } from './server';

/** Makes a link grant every share, for tests of what a phone sends over minutes of fake time. */
export function grantShares(link: ReturnType<typeof createMemoryLink>, { clock }: MemoryServer) {
  const shareServer = {
    /** The account's shares, by conversation id. */
    shares: new Map<string, AccountShare>(),
    /** Delays each `POST …/shares`. */
    startDelayMs: 0,
  };
  const { shares } = shareServer;

  async function startShare(conversationId: string, minutes: number) {
    if (shareServer.startDelayMs)
      await new Promise<void>((resolve) => clock.setTimer(shareServer.startDelayMs, resolve));
    const expiresAt = new Date(clock.now() + minutes * MINUTE).toISOString();
    shares.set(conversationId, { conversationId, expiresAt, isCurrentSession: true });
    return { expiresAt };
  }

  const { request } = link.transport;
  link.transport.request = (async (call) => {
    if (!call.path.endsWith('/shares')) return request(call);
    if (call.path === '/me/shares') return { status: 200, data: { items: [...shares.values()] } };
    const conversationId = call.path.split('/')[2];
    if (call.method === 'POST')
      return { status: 200, data: await startShare(conversationId, call.body.minutes) };
    if (call.method === 'DELETE') shares.delete(conversationId);
    return { status: 200, data: {} };
  }) satisfies Transport['request'];

  return {
    shareServer,
    getSentFixes: () => link.emitted.filter(({ name }) => name === 'location.update'),
  };
}

/** Drops the server's `location` batches. Returns a function that emits one to the latest map. */
export function createPinEmitter(
  link: ReturnType<typeof createMemoryLink>,
  onAcknowledge = () => {},
) {
  link.getEventDelaysMs = (name) => (name === 'location' ? [] : [0]);
  const { openSocket } = link.transport;
  let socketHandlers;
  link.transport.openSocket = (token, handlers) => {
    socketHandlers = handlers;
    return openSocket(token, handlers);
  };

  return (batch) => {
    const { subscriptionId } = link.emitted.findLast(({ name }) => name === 'map.open').payload;
    const defaults = { subscriptionId, details: [], positions: [], removed: [], isComplete: true };
    socketHandlers.onEvent('location', { ...defaults, ...batch }, onAcknowledge);
  };
}
