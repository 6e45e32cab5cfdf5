import { ok } from 'node:assert';
import type { Message } from '@farhail/protocol';
import type { SimulatedClient, Span, Scenario } from './scenario';
import type { GetRestrictions } from './restrictions';

export interface SimulationLog {
  scenario: Scenario;
  getRestrictions: GetRestrictions;
  /** All that the server accepted, by its words. */
  accepted: Map<string, Message>;
}

export const within = (spans: Span[], at: number) =>
  spans.some(({ from, to }) => from <= at && at <= to);

/** Nothing said vanishes, changes or overtakes what was said before it, and nothing cancelled is sent. */
export function checkTalker(
  { scenario, getRestrictions, accepted }: SimulationLog,
  actor: SimulatedClient,
) {
  const { phone, sentMessages, unstored } = actor;
  const lastSeqs = new Map<string, number>();
  let refused = 0;

  for (const { words, conversationId, finishedAt, wasCancelled, hasFailed } of sentMessages) {
    const message = accepted.get(words);
    if (!message) {
      if (wasCancelled || !finishedAt || within(unstored, finishedAt)) continue;
      const { out } = getRestrictions(phone.id, { conversationId, senderId: null });
      ok(within(out, Infinity), `${words} was never sent`);
      refused++;
      continue;
    }
    ok(!wasCancelled, `${words} was sent though it was cancelled`);
    ok(message.conversationId === conversationId, `${words} went to the wrong group`);
    if (message.kind === 'voice') {
      const take = phone.microphone.takes.find((one) => one.words === words)!;
      ok(
        !Buffer.compare(take.bytes, scenario.server.media.get(message.mediaKey!)!),
        `${words} arrived changed`,
      );
    }
    // A failed message holds nothing up, so it goes later when it is retried.
    if (hasFailed) continue;
    ok(message.seq > (lastSeqs.get(conversationId) ?? 0), `${words} overtook an earlier message`);
    lastSeqs.set(conversationId, message.seq);
  }

  const { items } = phone.session.outbox.state.getState();
  ok(
    items.every(({ failure }) => failure),
    'a message is still sending',
  );
  ok(items.length >= refused, 'a refused message is not shown as failed');
}
