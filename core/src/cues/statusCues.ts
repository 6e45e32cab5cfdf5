import { MINUTE, SECOND, type Message } from '@farhail/protocol';
import type { ConversationStore } from '../conversations/conversationStore';
import type { ReadTracker } from '../history/readTracker';
import type { Connection } from '../net/connection';
import type { SessionEventEmitter } from '../sessionEvents';
import type { AudioCue, CuePlayer, CuePlayerDependencies } from './cuePlayer';
import type { DrivingMode } from './drivingMode';

const DISCONNECTED_DELAY_MS = 10 * SECOND;
const MESSAGE_TONE_INTERVAL_MS = MINUTE;
const RECORDING_TONE_EXPIRY_MS = 5 * SECOND;

export interface StatusCueDependencies extends CuePlayerDependencies {
  userId: string;
  connection: Connection;
  conversationStore: ConversationStore;
  readTracker: ReadTracker;
  sessionEvents: SessionEventEmitter;
}

export function watchRecordings(
  { scheduler, sessionEvents }: StatusCueDependencies,
  cuePlayer: CuePlayer,
) {
  sessionEvents.on('recordingInterrupted', () => {
    const expiresAt = scheduler.now() + RECORDING_TONE_EXPIRY_MS;
    cuePlayer.enqueueCue({
      key: 'recording',
      tone: 'recordingStopped',
      isRelevant: () => scheduler.now() < expiresAt,
    });
  });
}

/** In driving mode, names the destination if an answer would not go to the last clip's conversation. */
export function watchQueueEnd(
  { settings, playback }: StatusCueDependencies,
  cuePlayer: CuePlayer,
  drivingMode: DrivingMode,
) {
  const isQueueEmpty = () => playback.state.getState().clip === null;
  const toneCue: AudioCue = { key: 'queue', tone: 'queueEnded', isRelevant: isQueueEmpty };
  const speechCue: AudioCue = {
    ...toneCue,
    getSpeech: () => drivingMode.formatDestination('Still talking to'),
    onEnd: () => drivingMode.resetAnnouncedUnless(settings.state.getState().tunedTo),
  };

  playback.state.subscribe(({ last }, previous) => {
    // A clip that a mute or a block removed does not become `last`.
    const hasClipEnded = previous.clip && previous.isFirstListen && previous.clip.id === last?.id;
    if (hasClipEnded && isQueueEmpty())
      cuePlayer.enqueueCue(drivingMode.isDestinationAnnounced() ? toneCue : speechCue);
  });
}

export function watchConnection(
  { scheduler, connection }: StatusCueDependencies,
  cuePlayer: CuePlayer,
) {
  let wasLossReported = false;

  function reportRecovery() {
    if (!wasLossReported || !connection.isOnline()) return;
    wasLossReported = false;
    cuePlayer.enqueueCue({
      key: 'connection',
      tone: 'reconnected',
      isRelevant: connection.isOnline,
    });
  }

  function reportLoss() {
    cuePlayer.enqueueCue({
      key: 'connection',
      tone: 'disconnected',
      isRelevant: () => !connection.isOnline(),
      onEnd(outcome) {
        wasLossReported = outcome !== 'dropped';
        reportRecovery();
      },
    });
  }

  const lossTimer = scheduler.createTimer(reportLoss);
  lossTimer.set(DISCONNECTED_DELAY_MS);
  connection.state.subscribe((current, previous) => {
    if (current.status === 'online') lossTimer.clear();
    else if (previous.status === 'online') lossTimer.set(DISCONNECTED_DELAY_MS);
    reportRecovery();
  });
}

/** Sounds for other people's messages that do not play: texts, photos, videos and locations. */
export function watchMessages(dependencies: StatusCueDependencies, cuePlayer: CuePlayer) {
  const { userId, scheduler, conversationStore, readTracker, sessionEvents } = dependencies;
  const sessionStartedAt = scheduler.now();
  let lastToneAt = -Infinity;

  const shouldSound = ({ kind, senderId, conversationId }: Message) =>
    kind !== 'voice' &&
    senderId !== userId &&
    conversationStore.find(conversationId)?.muted === false &&
    !readTracker.isOnScreen(conversationId) &&
    scheduler.now() - lastToneAt >= MESSAGE_TONE_INTERVAL_MS;

  function reportMessage(message: Message) {
    if (!shouldSound(message)) return;
    cuePlayer.enqueueCue({
      key: `message:${message.conversationId}`,
      tone: 'message',
      isRelevant: () => shouldSound(message),
      onEnd(outcome) {
        if (outcome !== 'dropped') lastToneAt = scheduler.now();
      },
    });
  }

  sessionEvents.on('messages', (_conversationId, messages) => messages.forEach(reportMessage));
  // Of the messages that arrived while offline, a sync returns only the last.
  sessionEvents.on('messagesMissed', (conversationId) => {
    const conversation = conversationStore.find(conversationId);
    if (!conversation?.lastMessage || conversation.unreadCount === 0) return;
    const ageMs = scheduler.serverNow() - Date.parse(conversation.lastMessage.createdAt);
    if (ageMs < scheduler.now() - sessionStartedAt) reportMessage(conversation.lastMessage);
  });
}
