import type { Transport } from '@farhail/core';
import { MINUTE } from '@farhail/protocol';
import type { createMemoryLink } from './link';
import type { MemoryServer } from './server';

/** Makes a link grant every share, for tests of what a phone sends over minutes of fake time. */
export function grantShares(link: ReturnType<typeof createMemoryLink>, { clock }: MemoryServer) {
  const { request } = link.transport;
  link.transport.request = (async (call) => {
    if (!call.path.endsWith('/shares')) return request(call);
    const endsAt = clock.now() + (call.body?.minutes ?? 0) * MINUTE;
    return { status: 200, data: { items: [], expiresAt: new Date(endsAt).toISOString() } };
  }) satisfies Transport['request'];

  return { sentFixes: () => link.emitted.filter(({ name }) => name === 'location.update') };
}
