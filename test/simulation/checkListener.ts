import { ok } from 'node:assert';
import { isUnheard } from '@farhail/core';
import { SECOND, type Message } from '@farhail/protocol';
import type { Stretch } from '../support/memory/sound';
import { within, type SimulationLog } from './checkTalker';
import type { SimulatedClient, Span } from './scenario';

// A second, and what the player had not reported yet, which grows with the rate.
const computeMaxRewindMs = (rate = 1) => SECOND + 250 * rate;
// A phone on a slow link acts on an old mute for this long.
const MAX_EVENT_LAG_MS = 30 * SECOND;

type Played = Stretch & { endedAt: number; clip: Message };

const sentAt = (clip: Message) => Date.parse(clip.createdAt);

/** Judges a phone by what its speaker played. */
export function checkListener(log: SimulationLog, actor: SimulatedClient) {
  const played = actor.phone.speaker.stretches.map((stretch) => {
    const clip = log.accepted.get(stretch.words);
    ok(clip && stretch.endedAt, `${stretch.words} was never accepted, or never ended`);
    return { ...stretch, clip } as Played;
  });
  played.forEach((stretch) => checkPlaybackAllowed(log, actor, stretch));
  ok(!actor.showedTwice, 'a message was shown twice');
  checkSound(actor, played);
  // What happened just before a kill may happen again after it: sound and disk share no transaction.
  checkOrder(
    actor,
    played.filter(({ endedAt }) => !within(actor.unstored, endedAt)),
  );
  checkNothingLost(log, actor, played);
}

function checkPlaybackAllowed(
  { scenario, getRestrictions }: SimulationLog,
  actor: SimulatedClient,
  stretch: Played,
) {
  const { phone, staleSpans, knownAt } = actor;
  const { words, bytes, clip, startedAt } = stretch;
  const { out, muted, blocked } = getRestrictions(phone.id, clip);
  const coversUntil =
    (until: number) =>
    ({ from, to }: Span) =>
      from < sentAt(clip) && until < to;
  ok(
    !Buffer.compare(bytes, scenario.server.media.get(clip.mediaKey!)!),
    `${words} had the wrong bytes`,
  );
  ok(clip.senderId !== phone.id, `${words} was played to its sender`);
  ok(!out.some(coversUntil(sentAt(clip))), `${words} was played to someone who was no member`);
  ok(!blocked.some(coversUntil(startedAt)), `${words} was played though blocked`);
  ok(
    !muted.some(coversUntil(startedAt)) || within(staleSpans, knownAt.get(clip.id)!),
    `${words} was played though muted`,
  );
}

function checkSound({ holds, unstored }: SimulatedClient, played: Played[]) {
  played.forEach(({ words, fromMs, startedAt, endedAt }, index) => {
    const last: Played | undefined = played[index - 1];
    const goesOn = last?.words === words && !last.reachedEnd;
    const reachedMs = goesOn ? last.fromMs + last.rate * (last.endedAt - last.startedAt) : 0;
    const restarted = unstored.some(({ to }) => last?.endedAt <= to && to <= startedAt);
    ok(!last || last.endedAt <= startedAt, `${words} was mixed with ${last?.words}`);
    ok(
      !holds.some(({ from, to }) => startedAt < to && from < endedAt),
      `${words} played into a hold`,
    );
    ok(fromMs <= reachedMs, `a part of ${words} was left out`);
    ok(restarted || fromMs >= reachedMs - computeMaxRewindMs(last?.rate), `${words} began again`);
  });
}

function checkOrder({ knownAt, beganAt }: SimulatedClient, played: Played[]) {
  played.forEach(({ words, clip, reachedEnd, wasUnreported }, index) => {
    for (const next of played.slice(index + 1)) {
      if (next.clip === clip) {
        ok(!reachedEnd, `${words} was played twice`);
        if (wasUnreported) continue;
        ok(played[index + 1].clip === clip, `${played[index + 1].words} cut into ${words}`);
      } else if (next.clip.conversationId === clip.conversationId) {
        ok(clip.seq < next.clip.seq, `${words} was played before ${next.words}`);
      } else if (knownAt.get(next.clip.id)! < beganAt.get(clip.id)!) {
        ok(sentAt(clip) <= sentAt(next.clip), `${words} went ahead of ${next.words}, which waited`);
      }
    }
  });
}

function checkNothingLost(
  { scenario, accepted, getRestrictions }: SimulationLog,
  actor: SimulatedClient,
  played: Played[],
) {
  const { phone, skippedIds, unstored } = actor;
  const queue = phone.session.queue.state.getState();
  const unexplained = new Map<string, number>();

  for (const [words, clip] of accepted) {
    const { out, muted, blocked } = getRestrictions(phone.id, clip);
    const isHidden =
      scenario.server.isDeleted(clip) || [...out, ...blocked].some(({ to }) => to >= sentAt(clip));
    if (clip.kind !== 'voice' || clip.senderId === phone.id || isHidden) continue;
    const wasSuppressed = [...muted, ...blocked].some(
      ({ to }) => to >= sentAt(clip) - MAX_EVENT_LAG_MS,
    );
    const ending = played.findLast((stretch) => stretch.clip === clip && stretch.reachedEnd);
    if (ending) {
      // An app that wakes may learn of a mute before it learns that the clip has ended.
      ok(
        !isUnheard(queue, clip) || wasSuppressed || within(unstored, ending.endedAt),
        `${words} was heard but has a dot`,
      );
      continue;
    }
    ok(isUnheard(queue, clip), `${words} was lost: never played, and it has no dot`);
    if (wasSuppressed || skippedIds.has(clip.id)) continue;
    const count = (unexplained.get(clip.conversationId) ?? 0) + 1;
    unexplained.set(clip.conversationId, count);
    ok(count <= queue.marks[clip.conversationId].overflowed, `${words} was skipped for no reason`);
  }
}
