import type { Account, Message } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createCalls } from './calls/calls';
import { ringForCalls } from './calls/ringer';
import { startCues } from './cues';
import type { Device } from './device';
import { openDrafts } from './drafts';
import { createPlayFromChat } from './history/playFromChat';
import { openReadTracker } from './history/readTracker';
import { openTimelines } from './history/timelines';
import type { SessionEventEmitter } from './sessionEvents';
import { openBypassedClips } from './listening/bypassedClips';
import { openClipSource } from './listening/clipSource';
import { prefetchClips } from './listening/prefetchClips';
import { manageBackgroundPlayback } from './listening/backgroundPlayback';
import { createPlayback } from './listening/playback';
import { openQueue } from './listening/queue';
import type { AutoplayContext } from './listening/rules';
import { openSavedVoices } from './listening/savedVoices';
import { createPins } from './location/pins';
import { openSharing } from './location/sharing';
import { openLocationTracker } from './location/locationTracker';
import { createApi, type Credentials } from './net/api';
import { createConnection } from './net/connection';
import { createPutFile } from './net/fileUpload';
import { refreshSignedUrls } from './net/mediaLinks';
import type { Transport } from './net/transport';
import { createClipStreams } from './outbox/clipStreams';
import { createMessageSender } from './outbox/messageSender';
import { openOutbox } from './outbox/outbox';
import { asLocalMessage, type Outgoing } from './outbox/outgoing';
import { createPresence } from './presence/presence';
import { createProfile } from './profile';
import { subscribeToProfileChanges } from './profileChanges';
import { openHeardReporter } from './receipts/heardReporter';
import { openLastOwnClips } from './receipts/lastOwnClips';
import { openSettings } from './settings';
import { createRecordStore } from './storage/records';
import { openConversationStore } from './conversations/conversationStore';
import { createMessageDeletions } from './sync/messageDeletions';
import { createMemberships } from './sync/memberships';
import { createSync } from './sync/sync';
import { manageDefaultDestination } from './talk/defaultDestination';
import { createPushToTalk } from './talk/pushToTalk';
import { trackReplyTarget } from './talk/replyTarget';
import { trackSpeakers } from './talk/speakers';
import { createScheduler } from './time/scheduler';

/** Everything that one signed-in account does on one phone. Each part has a zustand `state`. */
export type ClientSession = Awaited<ReturnType<typeof openClientSession>>;

/** Builds the parts from what the phone has stored, and switches on. It never waits for the network. */
export async function openClientSession(
  device: Device,
  transport: Transport,
  credentials: Credentials,
  account: Account,
) {
  const userId = account.id;
  const directories = {
    outbox: `${userId}/outbox`,
    saved: `${userId}/saved`,
    clips: `${userId}/clips`,
  };
  const recordStore = createRecordStore(device, `farhail.${userId}`);
  const scheduler = createScheduler(device.clock);
  const sessionEvents: SessionEventEmitter = createNanoEvents();
  const api = createApi(transport, credentials);
  const connection = createConnection({ device, transport, scheduler, credentials });
  const putFile = createPutFile(api, device.upload);
  const settings = await openSettings(recordStore);
  const conversationStore = await openConversationStore({ recordStore, scheduler, userId });
  const base = {
    device,
    userId,
    recordStore,
    scheduler,
    sessionEvents,
    api,
    connection,
    putFile,
    settings,
    conversationStore,
  };

  const getAutoplayContext = (): AutoplayContext => ({
    ...settings.state.getState(),
    userId,
    blockedIds: conversationStore.state.getState().blockedIds,
    hasMuted: (conversationId) => conversationStore.find(conversationId)?.muted ?? false,
  });
  const queue = await openQueue({ ...base, getAutoplayContext });
  const source = await openClipSource({ ...base, queue, directory: directories.clips });
  const bypassedClips = await openBypassedClips({ recordStore, queue });
  const playback = createPlayback({ ...base, queue, source, bypassedClips });
  const listening = { ...base, queue, source, playback };
  const savedVoices = await openSavedVoices({ ...listening, directory: directories.saved });
  const timelines = await openTimelines(listening);
  const readTracker = await openReadTracker({ ...listening, timelines });
  const heardReporter = await openHeardReporter(base);
  const lastOwnClips = await openLastOwnClips(base);
  const presence = createPresence(base);

  const streams = createClipStreams(base);
  const outbox = await openOutbox({
    ...base,
    directory: directories.outbox,
    messageSender: createMessageSender({ ...base, streams }),
  });
  const sync = createSync({ ...listening, readTracker, outbox });
  const pushToTalk = createPushToTalk({ ...listening, streams, outbox });
  const replyTarget = trackReplyTarget(listening);
  const speakers = trackSpeakers(base);
  const profile = createProfile(base, account);
  const drafts = await openDrafts(recordStore);
  await pushToTalk.checkPermission();
  const calls = createCalls(base);
  const locationTracker = await openLocationTracker(base);
  const sharing = await openSharing({ ...base, locationTracker });

  const stopPrefetching = prefetchClips(listening);
  subscribeToProfileChanges(sessionEvents, [
    conversationStore.mapLastMessages,
    timelines.mapMessages,
    queue.mapClips,
    playback.mapClips,
  ]);
  pushToTalk.state.subscribe(({ phase }) => {
    if (phase === 'opening') connection.connect();
  });
  calls.onConnected(({ conversationId }) => queue.prioritizeConversation(conversationId));
  settings.state.subscribe(queue.prune);
  manageDefaultDestination({ ...base, pushToTalk, outbox });
  conversationStore.state.subscribe(queue.prune);
  startCues({ ...listening, outbox, readTracker, calls });

  function retryPendingWork() {
    scheduler.tick();
    connection.connect();
    outbox.flushQueue();
    playback.retryIfStalled();
  }

  const attachments = [
    stopPrefetching,
    speakers.stop,
    presence.stop,
    manageBackgroundPlayback(listening),
    ringForCalls({ ...base, calls, pushToTalk }),
    locationTracker.close,
    device.lifecycle.onNetworkChange(connection.reconnect),
    device.lifecycle.onVisibleChange((visible) => {
      if (visible) retryPendingWork();
      void (visible ? pushToTalk.checkPermission() : pushToTalk.interruptRecording());
    }),
    device.push.onReceive(retryPendingWork),
    device.push.onTap(retryPendingWork),
  ];
  retryPendingWork();

  return {
    userId,
    api,
    scheduler,
    sessionEvents,
    connection,
    profile,
    settings,
    conversationStore,
    memberships: createMemberships({ ...base, sync }),
    messageDeletions: createMessageDeletions({ ...listening, sync, timelines }),
    readTracker,
    heardReporter,
    lastOwnClips,
    presence,
    drafts,
    getTimeline: timelines.getTimeline,
    speakers: speakers.state,
    pushToTalk,
    replyTarget,
    outbox,
    queue,
    playback,
    playFromChat: createPlayFromChat({ ...listening, timelines }),
    bypassedClips,
    savedVoices,
    calls,
    locationTracker,
    sharing,
    createPinStore: (conversationId: string) => createPins(base, conversationId),
    /** Tries now whatever is waiting for a retry. */
    retryPendingWork,
    refreshSignedUrls: (message: Pick<Message, 'id' | 'conversationId' | 'seq'>) =>
      refreshSignedUrls(api, message),
    asLocalMessage: (item: Outgoing) =>
      asLocalMessage(item, profile.state.getState(), device.documents),

    async close() {
      playback.silence();
      attachments.forEach((detach) => detach());
      connection.close();
      await pushToTalk.interruptRecording();
      await sharing.close();
      scheduler.stop();
      await recordStore.close();
    },

    /** After `close`: removes the account's data from the phone. */
    async erase({ keepSaved }: { keepSaved: boolean }) {
      await recordStore.erase({ keep: keepSaved ? ['saved', 'settings'] : [] });
      await device.cache.remove(userId);
      await device.documents.remove(keepSaved ? directories.outbox : userId);
    },
  };
}
