import { ok } from 'node:assert';
import { isUnheard } from '@farhail/core';
import { SECOND, type Message } from '@farhail/protocol';
import type { PlaybackSegment } from '../support/memory/sound';
import { isWithinSpans, type SimulationLog } from './checkTalker';
import type { SimulatedClient, Span } from './scenario';

// The 1 s rewind plus the player's unreported progress, which grows with `rate`.
const computeMaxRewindMs = (rate = 1) => SECOND + 250 * rate;
// A phone on a slow link acts on an old mute for this long.
const MAX_EVENT_LAG_MS = 30 * SECOND;

type PlayedSegment = PlaybackSegment & { endedAt: number; clip: Message };

const getSentAt = (clip: Message) => Date.parse(clip.createdAt);

/** Checks the playback invariants against the segments that the phone's speaker played. */
export function checkListener(log: SimulationLog, actor: SimulatedClient) {
  const segments = actor.phone.speaker.playbackSegments.map((segment) => {
    const clip = log.accepted.get(segment.words);
    ok(clip && segment.endedAt, `${segment.words} was never accepted, or never ended`);
    return { ...segment, clip } as PlayedSegment;
  });
  segments.forEach((segment) => checkPlaybackAllowed(log, actor, segment));
  ok(!actor.hasDuplicateMessage, 'a message was emitted twice');
  checkContinuity(actor, segments);
  // What happened just before a kill may happen again after it: sound and disk share no transaction.
  checkOrder(
    actor,
    segments.filter(({ endedAt }) => !isWithinSpans(actor.unpersistedSpans, endedAt)),
  );
  checkNothingLost(log, actor, segments);
}

function checkPlaybackAllowed(
  { scenario, getRestrictions }: SimulationLog,
  actor: SimulatedClient,
  segment: PlayedSegment,
) {
  const { phone, staleSpans, queuedAt } = actor;
  const { words, bytes, clip, startedAt } = segment;
  const { nonMember, muted, blocked } = getRestrictions(phone.id, clip);
  const createSpanMatcher =
    (endTime: number) =>
    ({ from, to }: Span) =>
      from < getSentAt(clip) && endTime < to;
  ok(
    !Buffer.compare(bytes, scenario.server.media.get(clip.mediaKey!)!),
    `${words} had the wrong bytes`,
  );
  ok(clip.senderId !== phone.id, `${words} was played to its sender`);
  ok(!nonMember.some(createSpanMatcher(getSentAt(clip))), `${words} was played to a non-member`);
  ok(!blocked.some(createSpanMatcher(startedAt)), `${words} was played though blocked`);
  ok(
    !muted.some(createSpanMatcher(startedAt)) || isWithinSpans(staleSpans, queuedAt.get(clip.id)!),
    `${words} was played though muted`,
  );
}

function checkContinuity({ holds, unpersistedSpans }: SimulatedClient, segments: PlayedSegment[]) {
  segments.forEach(({ words, fromMs, startedAt, endedAt }, index) => {
    const last: PlayedSegment | undefined = segments[index - 1];
    const isResumed = last?.words === words && !last.reachedEnd;
    const reachedMs = isResumed ? last.fromMs + last.rate * (last.endedAt - last.startedAt) : 0;
    const restarted = unpersistedSpans.some(({ to }) => last?.endedAt <= to && to <= startedAt);
    ok(!last || last.endedAt <= startedAt, `${words} overlapped ${last?.words}`);
    ok(
      !holds.some(({ from, to }) => startedAt < to && from < endedAt),
      `${words} played during a recording`,
    );
    ok(fromMs <= reachedMs, `a part of ${words} was not played`);
    ok(
      restarted || fromMs >= reachedMs - computeMaxRewindMs(last?.rate),
      `${words} was rewound too far`,
    );
  });
}

function checkOrder({ queuedAt, playbackStartedAt }: SimulatedClient, segments: PlayedSegment[]) {
  segments.forEach(({ words, clip, reachedEnd, wasUnreported }, index) => {
    for (const next of segments.slice(index + 1)) {
      if (next.clip === clip) {
        ok(!reachedEnd, `${words} was played twice`);
        if (wasUnreported) continue;
        ok(segments[index + 1].clip === clip, `${segments[index + 1].words} interrupted ${words}`);
      } else if (next.clip.conversationId === clip.conversationId) {
        ok(clip.seq < next.clip.seq, `${words} was played before ${next.words}`);
      } else if (queuedAt.get(next.clip.id)! < playbackStartedAt.get(clip.id)!) {
        ok(
          getSentAt(clip) <= getSentAt(next.clip),
          `${words} played before the older queued clip ${next.words}`,
        );
      }
    }
  });
}

function checkNothingLost(
  { scenario, accepted, getRestrictions }: SimulationLog,
  actor: SimulatedClient,
  segments: PlayedSegment[],
) {
  const { phone, skippedIds, unpersistedSpans } = actor;
  const queue = phone.session.queue.state.getState();
  const unplayedCounts = new Map<string, number>();

  for (const [words, clip] of accepted) {
    const { nonMember, muted, blocked } = getRestrictions(phone.id, clip);
    const isHidden =
      scenario.server.isDeleted(clip) ||
      [...nonMember, ...blocked].some(({ to }) => to >= getSentAt(clip));
    if (clip.kind !== 'voice' || clip.senderId === phone.id || isHidden) continue;
    const wasSuppressed = [...muted, ...blocked].some(
      ({ to }) => to >= getSentAt(clip) - MAX_EVENT_LAG_MS,
    );
    const finalSegment = segments.findLast(
      (segment) => segment.clip === clip && segment.reachedEnd,
    );
    if (finalSegment) {
      // A resumed app may process a mute before the clip's end event.
      ok(
        !isUnheard(queue, clip) ||
          wasSuppressed ||
          isWithinSpans(unpersistedSpans, finalSegment.endedAt),
        `${words} was played but is marked unheard`,
      );
      continue;
    }
    ok(isUnheard(queue, clip), `${words} was neither played nor marked unheard`);
    if (wasSuppressed || skippedIds.has(clip.id)) continue;
    const count = (unplayedCounts.get(clip.conversationId) ?? 0) + 1;
    unplayedCounts.set(clip.conversationId, count);
    ok(
      count <= queue.cursorStates[clip.conversationId].overflowed,
      `${words} was skipped without a user action or an overflow`,
    );
  }
}
