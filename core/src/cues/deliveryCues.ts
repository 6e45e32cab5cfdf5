import { SECOND, type Message } from '@farhail/protocol';
import { getConversationTitle, type ConversationStore } from '../conversations/conversationStore';
import type { Disposer } from '../device';
import type { Connection } from '../net/connection';
import type { Outbox } from '../outbox/outbox';
import type { Outgoing } from '../outbox/outgoing';
import type { SessionEventEmitter, UserNotice } from '../sessionEvents';
import type { AudioCue, CuePlayer, CuePlayerDependencies } from './cuePlayer';
import type { DrivingMode } from './drivingMode';

/** A clip that is still unconfirmed after this long is reported as waiting. */
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND;
const NOT_SENT_NOTICES: UserNotice['kind'][] = ['tooShort', 'recorderFailed', 'clipNotStored'];

export interface DeliveryCueDependencies extends CuePlayerDependencies {
  connection: Connection;
  conversationStore: ConversationStore;
  outbox: Outbox;
  sessionEvents: SessionEventEmitter;
}

const isPendingClip = ({ content, failure }: Outgoing) => content.kind === 'voice' && !failure;

/** Reports whether each of the user's clips was sent, is waiting or has failed. */
export function watchDeliveries(
  dependencies: DeliveryCueDependencies,
  cuePlayer: CuePlayer,
  drivingMode: DrivingMode,
) {
  const { scheduler, settings, playback, connection, conversationStore, outbox, sessionEvents } =
    dependencies;
  const confirmationWaits = new Map<string, Disposer>();

  const getItems = (conversationId: string) =>
    outbox.state.getState().items.filter((item) => item.conversationId === conversationId);

  function enqueueStatus(conversationId: string, status: string, cue: AudioCue) {
    const conversation = conversationStore.find(conversationId);
    cuePlayer.enqueueCue({
      ...cue,
      key: `${cue.key}:${conversationId}`,
      getSpeech: () =>
        conversation ? `${status} to ${getConversationTitle(conversation)}` : status,
      onEnd(outcome) {
        drivingMode.resetAnnouncedUnless(conversationId);
        // The user must not assume that the clip was sent, so this cue is repeated.
        if (outcome === 'cut' && cue.tone === 'notSent') enqueueStatus(conversationId, status, cue);
      },
    });
  }

  function endConfirmationWait(clientId: string) {
    confirmationWaits.get(clientId)?.();
    confirmationWaits.delete(clientId);
  }

  function reportSent({ clientId, conversationId }: Message) {
    const isLastClip = !getItems(conversationId).some(
      (item) => item.clientId !== clientId && isPendingClip(item),
    );
    if (isLastClip) enqueueStatus(conversationId, 'Sent', { key: 'delivery', tone: 'sent' });
    endConfirmationWait(clientId);
  }

  function reportWaiting({ clientId, conversationId }: Outgoing) {
    enqueueStatus(conversationId, 'Waiting to send', {
      key: 'delivery',
      tone: 'notSent',
      isRelevant: () => getItems(conversationId).some(isPendingClip),
    });
    endConfirmationWait(clientId);
  }

  function reportFailure({ clientId, conversationId }: Outgoing) {
    enqueueStatus(conversationId, 'Not sent', {
      key: 'failure',
      tone: 'notSent',
      isRelevant: () => getItems(conversationId).some(({ failure }) => failure),
    });
    endConfirmationWait(clientId);
  }

  /** In driving mode the queue waits too, so that the result is spoken before the next clip. */
  function waitForConfirmation(item: Outgoing) {
    if (connection.state.getState().status === 'offline') return reportWaiting(item);
    const releaseQueue = settings.state.getState().isDriving ? playback.acquireQueueLock() : null;
    const cancelTimeout = scheduler.runAfter(CONFIRMATION_TIMEOUT_MS, () => reportWaiting(item));
    confirmationWaits.set(item.clientId, () => {
      cancelTimeout();
      releaseQueue?.();
    });
  }

  outbox.state.subscribe((current, previous) => {
    const previousItems = new Map(previous.items.map((item) => [item.clientId, item]));
    for (const item of current.items) {
      const previousItem = previousItems.get(item.clientId);
      if (item.failure && !previousItem?.failure) reportFailure(item);
      else if (!previousItem && isPendingClip(item)) waitForConfirmation(item);
    }
  });
  sessionEvents.on('sent', (message) => {
    if (message.kind === 'voice') reportSent(message);
  });
  sessionEvents.on('notice', ({ kind }) => {
    if (NOT_SENT_NOTICES.includes(kind))
      cuePlayer.enqueueCue({ key: 'notRecorded', tone: 'notSent', getSpeech: () => 'Not sent' });
  });
}
