import { PLAYBACK_RATES, POST_ROLL_MS } from '@farhail/core';
import { CLIP, listSeqs, MINUTE, SECOND } from '@farhail/protocol';
import { decodeClip } from '../support/memory/sound';
import type { SimulatedClient, Scenario, SentMessageRecord } from './scenario';

type Action = (scenario: Scenario, actor: SimulatedClient, conversationId: string) => void;

const requireForeground =
  (action: Action): Action =>
  (scenario, actor, conversationId) =>
    void (
      actor.app === 'foreground' &&
      actor.phone.isSignedIn() &&
      !actor.isTalking &&
      action(scenario, actor, conversationId)
    );

// The checks read the request's result from the server's state.
const ignoreRejection = (request: Promise<unknown>) => void request.catch(() => {});

function recordSentMessage({ actors }: Scenario, actor: SimulatedClient, conversationId: string) {
  const words = `${actors.indexOf(actor)}.${actor.sentMessages.length}`;
  const sentMessage: SentMessageRecord = { words, conversationId };
  actor.sentMessages.push(sentMessage);
  return sentMessage;
}

/** Records the state changes of a newly started session in `actor`. */
export function observeSession({ time }: Scenario, actor: SimulatedClient) {
  const { session, disk } = actor.phone;
  let recordingStartedAt = Infinity;
  const emittedIds = new Set<string>();
  session.sessionEvents.on('messages', (_id, messages) => {
    for (const { id } of messages) {
      actor.hasDuplicateMessage ||= emittedIds.has(id);
      emittedIds.add(id);
    }
  });
  session.queue.state.subscribe(({ waiting }, previous) => {
    const previousIds = new Set(
      [previous.startedClip, ...previous.waiting].map((clip) => clip?.id),
    );
    for (const { id } of waiting) if (!previousIds.has(id)) actor.queuedAt.set(id, time.now());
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
    if (phase === 'playing' && !actor.playbackStartedAt.has(clip!.id))
      actor.playbackStartedAt.set(clip!.id, time.now());
  });
  session.pushToTalk.state.subscribe(({ phase }) => {
    if (phase === 'idle') actor.holds.at(-1)!.to = time.now();
    if (phase === 'idle' && time.now() - recordingStartedAt >= CLIP.minMs)
      actor.sentMessages.at(-1)!.finishedAt = time.now();
    recordingStartedAt = phase === 'recording' ? time.now() : Infinity;
  });
  session.outbox.state.subscribe(({ items }) => {
    for (const { body, fileUri } of items
      .filter((item) => item.failure)
      .map(session.toLocalMessage)) {
      const words = body ?? decodeClip(disk.files.get(fileUri!)!)!.words;
      actor.sentMessages.find((sentMessage) => sentMessage.words === words)!.hasFailed = true;
    }
  });
}

function stopApp(
  { time, maxWriteDelayMs }: Scenario,
  actor: SimulatedClient,
  app: 'suspended' | 'killed',
) {
  const settledAt = time.now() - maxWriteDelayMs;
  if (actor.app !== 'suspended' && actor.runningSince <= settledAt)
    actor.persistedUntil = settledAt;
  actor.app = app;
}

export function bringToForeground(scenario: Scenario, actor: SimulatedClient) {
  if (actor.app === 'killed' || actor.app === 'suspended') actor.runningSince = scenario.time.now();
  if (actor.app === 'killed') void actor.phone.launch().then(() => observeSession(scenario, actor));
  else actor.phone.unlock();
  actor.app = 'foreground';
}

const scheduleRandomly = ({ time, random }: Scenario, maxDelayMs: number, run: () => void) =>
  void time.setTimer(random.between(0, random.pick([maxDelayMs / 10, maxDelayMs])), run);

const recordClip = requireForeground((scenario, actor, conversationId) => {
  const { random, time } = scenario;
  const { microphone, session, client } = actor.phone;
  const sentMessage = recordSentMessage(scenario, actor, conversationId);
  const holdMs = random.oneIn(8) ? random.between(4000, 6000) : random.between(300, 2000);
  actor.isTalking = true;
  actor.holds.push({ from: time.now(), to: time.now() });
  microphone.words = sentMessage.words;
  session.pushToTalk.press(conversationId);
  time.setTimer(holdMs + POST_ROLL_MS + 1, () => (actor.isTalking = false));
  time.setTimer(holdMs, () => {
    if (actor.app === 'killed' || actor.phone.client !== client) return;
    sentMessage.wasCancelled =
      session.pushToTalk.state.getState().phase !== 'idle' && random.oneIn(10);
    session.pushToTalk[sentMessage.wasCancelled ? 'cancel' : 'release']();
  });
});

const sendText = requireForeground((scenario, actor, conversationId) => {
  const sentMessage = recordSentMessage(scenario, actor, conversationId);
  void actor.phone.session.outbox
    .addText(conversationId, sentMessage.words)
    .then(() => (sentMessage.finishedAt = scenario.time.now()));
});

/** Sends clips that race with each other and with requests in flight. */
const sendClipBurst: Action = (scenario, _actor, conversationId) => {
  const { random, dee, server } = scenario;
  const sendClip = () =>
    server.sendClip(conversationId, dee, `Dee.${server.media.size}`, CLIP.minMs);
  for (
    let remainingCount = random.oneIn(200) ? 60 : random.between(1, 4);
    remainingCount;
    remainingCount--
  )
    scheduleRandomly(scenario, 2 * SECOND, sendClip);
};

export const reconnectDuringBurst: Action = (scenario, actor, conversationId) => {
  sendClipBurst(scenario, actor, conversationId);
  scheduleRandomly(scenario, SECOND, actor.phone.noticeNetworkChange);
};

const dropConnection: Action = (scenario, { phone }) => {
  phone.link[scenario.random.pick(['cut', 'cut', 'silence'] as const)]();
  scheduleRandomly(scenario, scenario.random.oneIn(50) ? 12 * MINUTE : 10 * SECOND, () => {
    phone.link.restore();
    if (!scenario.random.oneIn(3)) phone.noticeNetworkChange();
  });
};

const lockPhone: Action = (scenario, actor) => {
  if (actor.app !== 'foreground') return;
  actor.app = 'locked';
  actor.phone.lock();
  if (scenario.random.oneIn(3)) {
    stopApp(scenario, actor, 'suspended');
    actor.phone.suspend();
  } else actor.phone.freezeTimers();
  scheduleRandomly(scenario, 40 * SECOND, () => bringToForeground(scenario, actor));
};

const killApp: Action = (scenario, actor) => {
  if (actor.app === 'killed') return;
  stopApp(scenario, actor, 'killed');
  actor.unpersistedSpans.push({ from: actor.persistedUntil, to: scenario.time.now() });
  actor.phone.kill();
  scheduleRandomly(scenario, 8 * SECOND, () => bringToForeground(scenario, actor));
};

const startPhoneCall: Action = (scenario, { phone: { speaker, microphone } }) => {
  speaker.fault = 'call';
  speaker.interrupt();
  microphone.interrupt();
  scheduleRandomly(scenario, 8 * SECOND, () => (speaker.fault = null));
};

const pausePlayback = requireForeground((scenario, { phone }) => {
  phone.session.playback.pause();
  scheduleRandomly(
    scenario,
    8 * SECOND,
    () => phone.isSignedIn() && phone.session.playback.resume(),
  );
});

const skipClip = requireForeground((_scenario, { phone, skippedIds }) => {
  const { clip } = phone.session.playback.state.getState();
  if (clip) skippedIds.add(clip.id);
  phone.session.playback.skip();
});

const skipToNewest = requireForeground((_scenario, { phone, skippedIds }) => {
  // The started clip can be newer than a waiting one that arrived late.
  const clipsByTime = phone.session.queue
    .listClips()
    .toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
  for (const { id } of clipsByTime.slice(0, -1)) skippedIds.add(id);
  phone.session.playback.skipToNewest();
});

const changeRate = requireForeground(({ random }, { phone }) =>
  phone.session.playback.setRate(random.pick(PLAYBACK_RATES)),
);

const findMember = ({ server }: Scenario, { phone }: SimulatedClient, id: string) =>
  server.groups.get(id)!.members.get(phone.id);

const changeMembershipLocally = requireForeground((scenario, actor, id) => {
  const { memberships } = actor.phone.session;
  const member = findMember(scenario, actor, id);
  if (!member) ignoreRejection(memberships.join(id));
  else
    ignoreRejection(
      scenario.random.oneIn(3) ? memberships.leave(id) : memberships.setMuted(id, !member.muted),
    );
});

/** A change by an admin or another phone, which also happens while this one is offline. Most are reverted. */
const changeMembershipRemotely: Action = (scenario, actor, id) => {
  const { random, server } = scenario;
  const userId = actor.phone.id;
  const otherId = random.pick(
    [...server.accounts.keys()].filter((candidate) => candidate !== userId),
  );
  const setRestriction = random.pick([
    (isEnabled: boolean) =>
      isEnabled ? server.removeMembership(id, userId) : server.addMembership(id, userId),
    (isEnabled: boolean) =>
      findMember(scenario, actor, id) && server.setMuted(id, userId, isEnabled),
    (isEnabled: boolean) => server.setBlocked(userId, isEnabled ? [otherId] : []),
  ]);
  setRestriction(true);
  if (!random.oneIn(5)) scheduleRandomly(scenario, 10 * SECOND, () => setRestriction(false));
};

/** An admin deletes one of the newest messages, or every message of its sender. */
const deleteMessages: Action = ({ random, server }, _actor, conversationId) => {
  const messages = server
    .listMessages(conversationId)
    .filter((candidate) => !server.isDeleted(candidate));
  if (!messages.length) return;
  const target = random.pick(messages.slice(-3));
  const sendersMessages = messages.filter(({ senderId }) => senderId === target.senderId);
  server.deleteMessages(...(random.oneIn(3) ? sendersMessages : [target]));
};

const WEIGHTED_ACTIONS: [Action, number][] = [
  [recordClip, 16],
  [sendText, 3],
  [sendClipBurst, 2],
  [reconnectDuringBurst, 2],
  [dropConnection, 5],
  [killApp, 4],
  [lockPhone, 2],
  [changeMembershipRemotely, 3],
  [changeMembershipLocally, 2],
  [deleteMessages, 3],
  [startPhoneCall, 1],
  [pausePlayback, 1],
  [skipClip, 1],
  [skipToNewest, 1],
  [changeRate, 1],
];
export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
