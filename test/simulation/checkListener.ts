import { ok } from 'node:assert';
import { isUnheard } from '@farhail/core';
import { SECOND, type Message } from '@farhail/protocol';
import type { Stretch } from '../support/memory/sound';
import { within, type Evidence } from './checkTalker';
import type { Actor, Span } from './stage';

// A second, and what the player had not reported yet, which grows with the rate.
const computeMaxRewindMs = (rate = 1) => SECOND + 250 * rate;
// A phone on a slow link acts on an old mute for this long.
const SLOWEST_NEWS_MS = 30 * SECOND;

type Played = Stretch & { endedAt: number; clip: Message };

const sentAt = (clip: Message) => Date.parse(clip.createdAt);

/** Judges a phone by what its speaker played. */
export function checkListener(evidence: Evidence, actor: Actor) {
  const played = actor.phone.speaker.stretches.map((stretch) => {
    const clip = evidence.accepted.get(stretch.words);
    ok(clip && stretch.endedAt, `${stretch.words} was never accepted, or never ended`);
    return { ...stretch, clip } as Played;
  });
  played.forEach((stretch) => checkRightToPlay(evidence, actor, stretch));
  ok(!actor.showedTwice, 'a message was shown twice');
  checkSound(actor, played);
  // What happened just before a kill may happen again after it: sound and disk share no transaction.
  checkOrder(
    actor,
    played.filter(({ endedAt }) => !within(actor.unstored, endedAt)),
  );
  checkNothingLost(evidence, actor, played);
}

function checkRightToPlay({ stage, standing }: Evidence, actor: Actor, stretch: Played) {
  const { phone, staleSpans, knownAt } = actor;
  const { words, bytes, clip, startedAt } = stretch;
  const { out, muted, blocked } = standing(phone.id, clip);
  const allAlong =
    (until: number) =>
    ({ from, to }: Span) =>
      from < sentAt(clip) && until < to;
  ok(
    !Buffer.compare(bytes, stage.server.media.get(clip.mediaKey!)!),
    `${words} had the wrong bytes`,
  );
  ok(clip.senderId !== phone.id, `${words} was played to its sender`);
  ok(!out.some(allAlong(sentAt(clip))), `${words} was played to someone who was no member`);
  ok(!blocked.some(allAlong(startedAt)), `${words} was played though blocked`);
  ok(
    !muted.some(allAlong(startedAt)) || within(staleSpans, knownAt.get(clip.id)!),
    `${words} was played though muted`,
  );
}

function checkSound({ holds, unstored }: Actor, played: Played[]) {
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

function checkOrder({ knownAt, beganAt }: Actor, played: Played[]) {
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

function checkNothingLost({ stage, accepted, standing }: Evidence, actor: Actor, played: Played[]) {
  const { phone, skippedIds, unstored } = actor;
  const queue = phone.session.queue.state.getState();
  const unexplained = new Map<string, number>();

  for (const [words, clip] of accepted) {
    const { out, muted, blocked } = standing(phone.id, clip);
    const isHidden =
      stage.server.isDeleted(clip) || [...out, ...blocked].some(({ to }) => to >= sentAt(clip));
    if (clip.kind !== 'voice' || clip.senderId === phone.id || isHidden) continue;
    const wasUnwelcome = [...muted, ...blocked].some(
      ({ to }) => to >= sentAt(clip) - SLOWEST_NEWS_MS,
    );
    const ending = played.findLast((stretch) => stretch.clip === clip && stretch.reachedEnd);
    if (ending) {
      // An app that wakes may learn of a mute before it learns that the clip has ended.
      ok(
        !isUnheard(queue, clip) || wasUnwelcome || within(unstored, ending.endedAt),
        `${words} was heard but has a dot`,
      );
      continue;
    }
    ok(isUnheard(queue, clip), `${words} was lost: never played, and it has no dot`);
    if (wasUnwelcome || skippedIds.has(clip.id)) continue;
    const count = (unexplained.get(clip.conversationId) ?? 0) + 1;
    unexplained.set(clip.conversationId, count);
    ok(count <= queue.marks[clip.conversationId].overflowed, `${words} was skipped for no reason`);
  }
}
