import { PLAYBACK_RATES, POST_ROLL_MS } from '@farhail/core';
import { CLIP, listSeqs, MINUTE, SECOND } from '@farhail/protocol';
import { decodeClip } from '../support/memory/sound';
import type { SimulatedClient, Scenario, SentMessageRecord } from './scenario';

type Action = (scenario: Scenario, actor: SimulatedClient, conversationId: string) => void;

const requireForeground =
  (act: Action): Action =>
  (scenario, actor, conversationId) =>
    void (
      actor.app === 'inFront' &&
      actor.phone.isSignedIn() &&
      !actor.isTalking &&
      act(scenario, actor, conversationId)
    );

// The person sees the error, and the server's record says what came of the request.
const ignoreRejection = (request: Promise<unknown>) => void request.catch(() => {});

function recordSentMessage({ actors }: Scenario, actor: SimulatedClient, conversationId: string) {
  const words = `${actors.indexOf(actor)}.${actor.sentMessages.length}`;
  const sentMessage: SentMessageRecord = { words, conversationId };
  actor.sentMessages.push(sentMessage);
  return sentMessage;
}

/** Follows what the screens of a newly started app show. */
export function watchScreens({ time }: Scenario, actor: SimulatedClient) {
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
      actor.sentMessages.at(-1)!.finishedAt = time.now();
    goAheadAt = phase === 'recording' ? time.now() : Infinity;
  });
  session.outbox.state.subscribe(({ items }) => {
    for (const { body, fileUri } of items
      .filter((item) => item.failure)
      .map(session.asLocalMessage)) {
      const words = body ?? decodeClip(disk.files.get(fileUri!)!)!.words;
      actor.sentMessages.find((sentMessage) => sentMessage.words === words)!.hasFailed = true;
    }
  });
}

function stopRunning(
  { time, storingTakesMs }: Scenario,
  actor: SimulatedClient,
  app: 'suspended' | 'dead',
) {
  const settledAt = time.now() - storingTakesMs;
  if (actor.app !== 'suspended' && actor.awakeSince <= settledAt) actor.storedUpTo = settledAt;
  actor.app = app;
}

export function bringToFront(scenario: Scenario, actor: SimulatedClient) {
  if (actor.app === 'dead' || actor.app === 'suspended') actor.awakeSince = scenario.time.now();
  if (actor.app === 'dead') void actor.phone.launch().then(() => watchScreens(scenario, actor));
  else actor.phone.unlock();
  actor.app = 'inFront';
}

const scheduleRandomly = ({ time, chance }: Scenario, longestMs: number, run: () => void) =>
  void time.setTimer(chance.between(0, chance.pick([longestMs / 10, longestMs])), run);

const talk = requireForeground((scenario, actor, conversationId) => {
  const { chance, time } = scenario;
  const { microphone, session, client } = actor.phone;
  const sentMessage = recordSentMessage(scenario, actor, conversationId);
  const holdMs = chance.oneIn(8) ? chance.between(4000, 6000) : chance.between(300, 2000);
  actor.isTalking = true;
  actor.holds.push({ from: time.now(), to: time.now() });
  microphone.words = sentMessage.words;
  session.pushToTalk.press(conversationId);
  time.setTimer(holdMs + POST_ROLL_MS + 1, () => (actor.isTalking = false));
  time.setTimer(holdMs, () => {
    if (actor.app === 'dead' || actor.phone.client !== client) return;
    sentMessage.wasCancelled =
      session.pushToTalk.state.getState().phase !== 'idle' && chance.oneIn(10);
    session.pushToTalk[sentMessage.wasCancelled ? 'cancel' : 'release']();
  });
});

const write = requireForeground((scenario, actor, conversationId) => {
  const sentMessage = recordSentMessage(scenario, actor, conversationId);
  void actor.phone.session.outbox
    .addText(conversationId, sentMessage.words)
    .then(() => (sentMessage.finishedAt = scenario.time.now()));
});

/** Clips in such quick succession that they cross each other, and whatever is being fetched. */
const sendClipBurst: Action = (scenario, _actor, conversationId) => {
  const { chance, dee, server } = scenario;
  const say = () => server.say(conversationId, dee, `Dee.${server.media.size}`, CLIP.minMs);
  for (let left = chance.oneIn(200) ? 60 : chance.between(1, 4); left; left--)
    scheduleRandomly(scenario, 2 * SECOND, say);
};

export const reconnectDuringBurst: Action = (scenario, actor, conversationId) => {
  sendClipBurst(scenario, actor, conversationId);
  scheduleRandomly(scenario, SECOND, actor.phone.noticeNetworkChange);
};

const loseLink: Action = (scenario, { phone }) => {
  phone.link[scenario.chance.pick(['cut', 'cut', 'silence'] as const)]();
  scheduleRandomly(scenario, scenario.chance.oneIn(50) ? 12 * MINUTE : 10 * SECOND, () => {
    phone.link.restore();
    if (!scenario.chance.oneIn(3)) phone.noticeNetworkChange();
  });
};

const lockPhone: Action = (scenario, actor) => {
  if (actor.app !== 'inFront') return;
  actor.app = 'locked';
  actor.phone.lock();
  if (scenario.chance.oneIn(3)) {
    stopRunning(scenario, actor, 'suspended');
    actor.phone.suspend();
  } else actor.phone.freezeTimers();
  scheduleRandomly(scenario, 40 * SECOND, () => bringToFront(scenario, actor));
};

const kill: Action = (scenario, actor) => {
  if (actor.app === 'dead') return;
  stopRunning(scenario, actor, 'dead');
  actor.unstored.push({ from: actor.storedUpTo, to: scenario.time.now() });
  actor.phone.kill();
  scheduleRandomly(scenario, 8 * SECOND, () => bringToFront(scenario, actor));
};

const takeCall: Action = (scenario, { phone: { speaker, microphone } }) => {
  speaker.fault = 'call';
  speaker.interrupt();
  microphone.interrupt();
  scheduleRandomly(scenario, 8 * SECOND, () => (speaker.fault = null));
};

const pause = requireForeground((scenario, { phone }) => {
  phone.session.playback.pause();
  scheduleRandomly(
    scenario,
    8 * SECOND,
    () => phone.isSignedIn() && phone.session.playback.resume(),
  );
});

const skip = requireForeground((_scenario, { phone, skippedIds }) => {
  const { clip } = phone.session.playback.state.getState();
  if (clip) skippedIds.add(clip.id);
  phone.session.playback.skip();
});

const skipToNewest = requireForeground((_scenario, { phone, skippedIds }) => {
  for (const { id } of phone.session.queue.listClips().slice(0, -1)) skippedIds.add(id);
  phone.session.playback.skipToNewest();
});

const changeRate = requireForeground(({ chance }, { phone }) =>
  phone.session.playback.setRate(chance.pick(PLAYBACK_RATES)),
);

const findMember = ({ server }: Scenario, { phone }: SimulatedClient, id: string) =>
  server.groups.get(id)!.members.get(phone.id);

const changeHere = requireForeground((scenario, actor, id) => {
  const { memberships } = actor.phone.session;
  const member = findMember(scenario, actor, id);
  if (!member) ignoreRejection(memberships.join(id));
  else
    ignoreRejection(
      scenario.chance.oneIn(3) ? memberships.leave(id) : memberships.setMuted(id, !member.muted),
    );
});

/** Done by an admin or on another phone, so it also happens while this one is away. Most are undone. */
const changeElsewhere: Action = (scenario, actor, id) => {
  const { chance, server } = scenario;
  const userId = actor.phone.id;
  const otherId = chance.pick([...server.accounts.keys()].filter((one) => one !== userId));
  const set = chance.pick([
    (on: boolean) => (on ? server.expel(id, userId) : server.admit(id, userId)),
    (on: boolean) => findMember(scenario, actor, id) && server.setMuted(id, userId, on),
    (on: boolean) => server.setBlocked(userId, on ? [otherId] : []),
  ]);
  set(true);
  if (!chance.oneIn(5)) scheduleRandomly(scenario, 10 * SECOND, () => set(false));
};

/** An admin deletes one of the newest messages, or every message of its sender. */
const deleteMessages: Action = ({ chance, server }, _actor, conversationId) => {
  const messages = server.messagesIn(conversationId).filter((one) => !server.isDeleted(one));
  if (!messages.length) return;
  const target = chance.pick(messages.slice(-3));
  const sendersMessages = messages.filter(({ senderId }) => senderId === target.senderId);
  server.deleteMessages(...(chance.oneIn(3) ? sendersMessages : [target]));
};

const weighted: [Action, number][] = [
  [talk, 16],
  [write, 3],
  [sendClipBurst, 2],
  [reconnectDuringBurst, 2],
  [loseLink, 5],
  [kill, 4],
  [lockPhone, 2],
  [changeElsewhere, 3],
  [changeHere, 2],
  [deleteMessages, 3],
  [takeCall, 1],
  [pause, 1],
  [skip, 1],
  [skipToNewest, 1],
  [changeRate, 1],
];
export const ACTIONS = weighted.flatMap(([act, weight]) => Array<Action>(weight).fill(act));
