import { PLAYBACK_RATES, POST_ROLL_MS } from '@farhail/core';
import { CLIP, listSeqs, MINUTE, SECOND } from '@farhail/protocol';
import { decodeClip } from '../support/memory/sound';
import type { Actor, Stage, Utterance } from './stage';

type Act = (stage: Stage, actor: Actor, conversationId: string) => void;

const inHand =
  (act: Act): Act =>
  (stage, actor, conversationId) =>
    void (
      actor.app === 'inFront' &&
      actor.phone.isSignedIn() &&
      !actor.isTalking &&
      act(stage, actor, conversationId)
    );

// The person sees the error, and the server's record says what came of the request.
const mayFail = (request: Promise<unknown>) => void request.catch(() => {});

function utter({ actors }: Stage, actor: Actor, conversationId: string) {
  const words = `${actors.indexOf(actor)}.${actor.utterances.length}`;
  const utterance: Utterance = { words, conversationId };
  actor.utterances.push(utterance);
  return utterance;
}

/** Follows what the screens of a newly started app show. */
export function watchScreens({ time }: Stage, actor: Actor) {
  const { session, disk } = actor.phone;
  let goAheadAt = Infinity;
  const shownIds = new Set<string>();
  session.sessionEvents.on('messages', (_id, messages) => {
    for (const { id } of messages) {
      actor.showedTwice ||= shownIds.has(id);
      shownIds.add(id);
    }
  });
  session.queue.state.subscribe(({ waiting }, previous) => {
    const previousIds = new Set([previous.begun, ...previous.waiting].map((clip) => clip?.id));
    for (const { id } of waiting) if (!previousIds.has(id)) actor.knownAt.set(id, time.now());
  });
  const deletedKeys = new Set<string>();
  function checkPlayingClip() {
    const { clip } = session.playback.state.getState();
    actor.playedDeletedClip ||= deletedKeys.has(`${clip?.conversationId} ${clip?.seq}`);
  }
  session.sessionEvents.on('messagesDeleted', ({ conversationId, ranges }) => {
    for (const seq of listSeqs(ranges)) deletedKeys.add(`${conversationId} ${seq}`);
    checkPlayingClip();
  });
  session.playback.state.subscribe(checkPlayingClip);
  session.playback.state.subscribe(({ clip, phase }) => {
    if (phase === 'playing' && !actor.beganAt.has(clip!.id))
      actor.beganAt.set(clip!.id, time.now());
  });
  session.pushToTalk.state.subscribe(({ phase }) => {
    if (phase === 'idle') actor.holds.at(-1)!.to = time.now();
    if (phase === 'idle' && time.now() - goAheadAt >= CLIP.minMs)
      actor.utterances.at(-1)!.finishedAt = time.now();
    goAheadAt = phase === 'recording' ? time.now() : Infinity;
  });
  session.outbox.state.subscribe(({ items }) => {
    for (const { body, fileUri } of items
      .filter((item) => item.failure)
      .map(session.asLocalMessage)) {
      const words = body ?? decodeClip(disk.files.get(fileUri!)!)!.words;
      actor.utterances.find((utterance) => utterance.words === words)!.hasFailed = true;
    }
  });
}

function stopRunning({ time, storingTakesMs }: Stage, actor: Actor, app: 'suspended' | 'dead') {
  const settledAt = time.now() - storingTakesMs;
  if (actor.app !== 'suspended' && actor.awakeSince <= settledAt) actor.storedUpTo = settledAt;
  actor.app = app;
}

export function bringToFront(stage: Stage, actor: Actor) {
  if (actor.app === 'dead' || actor.app === 'suspended') actor.awakeSince = stage.time.now();
  if (actor.app === 'dead') void actor.phone.launch().then(() => watchScreens(stage, actor));
  else actor.phone.unlock();
  actor.app = 'inFront';
}

const later = ({ time, chance }: Stage, longestMs: number, run: () => void) =>
  void time.setTimer(chance.between(0, chance.pick([longestMs / 10, longestMs])), run);

const talk = inHand((stage, actor, conversationId) => {
  const { chance, time } = stage;
  const { microphone, session, client } = actor.phone;
  const utterance = utter(stage, actor, conversationId);
  const holdMs = chance.oneIn(8) ? chance.between(4000, 6000) : chance.between(300, 2000);
  actor.isTalking = true;
  actor.holds.push({ from: time.now(), to: time.now() });
  microphone.words = utterance.words;
  session.pushToTalk.press(conversationId);
  time.setTimer(holdMs + POST_ROLL_MS + 1, () => (actor.isTalking = false));
  time.setTimer(holdMs, () => {
    if (actor.app === 'dead' || actor.phone.client !== client) return;
    utterance.wasCancelled =
      session.pushToTalk.state.getState().phase !== 'idle' && chance.oneIn(10);
    session.pushToTalk[utterance.wasCancelled ? 'cancel' : 'release']();
  });
});

const write = inHand((stage, actor, conversationId) => {
  const utterance = utter(stage, actor, conversationId);
  void actor.phone.session.outbox
    .addText(conversationId, utterance.words)
    .then(() => (utterance.finishedAt = stage.time.now()));
});

/** Clips in such quick succession that they cross each other, and whatever is being fetched. */
const chatter: Act = (stage, _actor, conversationId) => {
  const { chance, dee, server } = stage;
  const say = () => server.say(conversationId, dee, `Dee.${server.media.size}`, CLIP.minMs);
  for (let left = chance.oneIn(200) ? 60 : chance.between(1, 4); left; left--)
    later(stage, 2 * SECOND, say);
};

export const redialAmidChatter: Act = (stage, actor, conversationId) => {
  chatter(stage, actor, conversationId);
  later(stage, SECOND, actor.phone.noticeNetworkChange);
};

const loseLink: Act = (stage, { phone }) => {
  phone.link[stage.chance.pick(['cut', 'cut', 'silence'] as const)]();
  later(stage, stage.chance.oneIn(50) ? 12 * MINUTE : 10 * SECOND, () => {
    phone.link.restore();
    if (!stage.chance.oneIn(3)) phone.noticeNetworkChange();
  });
};

const pocket: Act = (stage, actor) => {
  if (actor.app !== 'inFront') return;
  actor.app = 'locked';
  actor.phone.lock();
  if (stage.chance.oneIn(3)) {
    stopRunning(stage, actor, 'suspended');
    actor.phone.suspend();
  } else actor.phone.freezeTimers();
  later(stage, 40 * SECOND, () => bringToFront(stage, actor));
};

const kill: Act = (stage, actor) => {
  if (actor.app === 'dead') return;
  stopRunning(stage, actor, 'dead');
  actor.unstored.push({ from: actor.storedUpTo, to: stage.time.now() });
  actor.phone.kill();
  later(stage, 8 * SECOND, () => bringToFront(stage, actor));
};

const takeCall: Act = (stage, { phone: { speaker, microphone } }) => {
  speaker.fault = 'call';
  speaker.interrupt();
  microphone.interrupt();
  later(stage, 8 * SECOND, () => (speaker.fault = null));
};

const pause = inHand((stage, { phone }) => {
  phone.session.playback.pause();
  later(stage, 8 * SECOND, () => phone.isSignedIn() && phone.session.playback.resume());
});

const skip = inHand((_stage, { phone, skippedIds }) => {
  const { clip } = phone.session.playback.state.getState();
  if (clip) skippedIds.add(clip.id);
  phone.session.playback.skip();
});

const skipToNewest = inHand((_stage, { phone, skippedIds }) => {
  for (const { id } of phone.session.queue.listClips().slice(0, -1)) skippedIds.add(id);
  phone.session.playback.skipToNewest();
});

const changeRate = inHand(({ chance }, { phone }) =>
  phone.session.playback.setRate(chance.pick(PLAYBACK_RATES)),
);

const memberOf = ({ server }: Stage, { phone }: Actor, id: string) =>
  server.groups.get(id)!.members.get(phone.id);

const changeHere = inHand((stage, actor, id) => {
  const { memberships } = actor.phone.session;
  const member = memberOf(stage, actor, id);
  if (!member) mayFail(memberships.join(id));
  else
    mayFail(
      stage.chance.oneIn(3) ? memberships.leave(id) : memberships.setMuted(id, !member.muted),
    );
});

/** Done by an admin or on another phone, so it also happens while this one is away. Most are undone. */
const changeElsewhere: Act = (stage, actor, id) => {
  const { chance, server } = stage;
  const userId = actor.phone.id;
  const otherId = chance.pick([...server.accounts.keys()].filter((one) => one !== userId));
  const set = chance.pick([
    (on: boolean) => (on ? server.expel(id, userId) : server.admit(id, userId)),
    (on: boolean) => memberOf(stage, actor, id) && server.setMuted(id, userId, on),
    (on: boolean) => server.setBlocked(userId, on ? [otherId] : []),
  ]);
  set(true);
  if (!chance.oneIn(5)) later(stage, 10 * SECOND, () => set(false));
};

/** An admin deletes one of the newest messages, or every message of its sender. */
const deleteMessages: Act = ({ chance, server }, _actor, conversationId) => {
  const messages = server.messagesIn(conversationId).filter((one) => !server.isDeleted(one));
  if (!messages.length) return;
  const target = chance.pick(messages.slice(-3));
  const sendersMessages = messages.filter(({ senderId }) => senderId === target.senderId);
  server.deleteMessages(...(chance.oneIn(3) ? sendersMessages : [target]));
};

const weighted: [Act, number][] = [
  [talk, 16],
  [write, 3],
  [chatter, 2],
  [redialAmidChatter, 2],
  [loseLink, 5],
  [kill, 4],
  [pocket, 2],
  [changeElsewhere, 3],
  [changeHere, 2],
  [deleteMessages, 3],
  [takeCall, 1],
  [pause, 1],
  [skip, 1],
  [skipToNewest, 1],
  [changeRate, 1],
];
export const ACTS = weighted.flatMap(([act, weight]) => Array<Act>(weight).fill(act));
