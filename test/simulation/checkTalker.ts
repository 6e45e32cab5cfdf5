import { ok } from 'node:assert';
import type { Message } from '@farhail/protocol';
import type { Actor, Span, Stage } from './stage';
import type { Standing } from './standing';

export interface Evidence {
  stage: Stage;
  standing: Standing;
  /** All that the server accepted, by its words. */
  accepted: Map<string, Message>;
}

export const within = (spans: Span[], at: number) =>
  spans.some(({ from, to }) => from <= at && at <= to);

/** Nothing said vanishes, changes or overtakes what was said before it, and nothing cancelled is sent. */
export function checkTalker({ stage, standing, accepted }: Evidence, actor: Actor) {
  const { phone, utterances, unstored } = actor;
  const lastSeqs = new Map<string, number>();
  let refused = 0;

  for (const { words, conversationId, finishedAt, wasCancelled, hasFailed } of utterances) {
    const message = accepted.get(words);
    if (!message) {
      if (wasCancelled || !finishedAt || within(unstored, finishedAt)) continue;
      const { out } = standing(phone.id, { conversationId, senderId: null });
      ok(within(out, Infinity), `${words} was never sent`);
      refused++;
      continue;
    }
    ok(!wasCancelled, `${words} was sent though it was cancelled`);
    ok(message.conversationId === conversationId, `${words} went to the wrong group`);
    if (message.kind === 'voice') {
      const take = phone.microphone.takes.find((one) => one.words === words)!;
      ok(
        !Buffer.compare(take.bytes, stage.server.media.get(message.mediaKey!)!),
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
