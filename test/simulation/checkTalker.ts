import { ok } from 'node:assert';
import type { Message } from '@farhail/protocol';
import type { SimulatedClient, Span, Scenario } from './scenario';
import type { GetRestrictions } from './restrictions';

export interface SimulationLog {
  scenario: Scenario;
  getRestrictions: GetRestrictions;
  /** The messages that the server stored, keyed by their words. */
  accepted: Map<string, Message>;
}

export const isWithinSpans = (spans: Span[], time: number) =>
  spans.some(({ from, to }) => from <= time && time <= to);

/** Checks that no message is lost, altered or reordered, and that no cancelled clip is sent. */
export function checkTalker(
  { scenario, getRestrictions, accepted }: SimulationLog,
  actor: SimulatedClient,
) {
  const { phone, sentMessages, unpersistedSpans } = actor;
  const lastSeqs = new Map<string, number>();
  let rejectedCount = 0;

  for (const { words, conversationId, finishedAt, wasCancelled, hasFailed } of sentMessages) {
    const message = accepted.get(words);
    if (!message) {
      if (wasCancelled || !finishedAt || isWithinSpans(unpersistedSpans, finishedAt)) continue;
      const { nonMember } = getRestrictions(phone.id, { conversationId, senderId: null });
      ok(isWithinSpans(nonMember, Infinity), `${words} was never sent`);
      rejectedCount++;
      continue;
    }
    ok(!wasCancelled, `${words} was sent though it was cancelled`);
    ok(message.conversationId === conversationId, `${words} went to the wrong group`);
    if (message.kind === 'voice') {
      const recording = phone.microphone.recordings.find((candidate) => candidate.words === words)!;
      ok(
        !Buffer.compare(recording.bytes, scenario.server.media.get(message.mediaKey!)!),
        `${words} was stored with different bytes`,
      );
    }
    // A failed message does not block later ones, so its retry may be out of order.
    if (hasFailed) continue;
    ok(
      message.seq > (lastSeqs.get(conversationId) ?? 0),
      `${words} was stored before an earlier message`,
    );
    lastSeqs.set(conversationId, message.seq);
  }

  const { items } = phone.session.outbox.state.getState();
  ok(
    items.every(({ failure }) => failure),
    'a message is still sending',
  );
  ok(items.length >= rejectedCount, 'a rejected message is not marked as failed');
}
