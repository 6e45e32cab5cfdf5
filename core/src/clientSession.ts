import type { Account, Message } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createCalls } from './calls/calls';
import { startRinger } from './calls/ringer';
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
import { toLocalMessage, type Outgoing } from './outbox/outgoing';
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

/** Everything that one signed-in account does on one phone. Each module has a zustand `state`. */
export type ClientSession = Awaited<ReturnType<typeof openClientSession>>;

/** Creates the modules from stored data and starts them. Never waits for the network. */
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
  const baseDependencies = {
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
  const queue = await openQueue({ ...baseDependencies, getAutoplayContext });
  const source = await openClipSource({ ...baseDependencies, queue, directory: directories.clips });
  const bypassedClips = await openBypassedClips({ recordStore, queue });
  const playback = createPlayback({ ...baseDependencies, queue, source, bypassedClips });
  const playbackDependencies = { ...baseDependencies, queue, source, playback };
  const savedVoices = await openSavedVoices({
    ...playbackDependencies,
    directory: directories.saved,
  });
  const timelines = await openTimelines(playbackDependencies);
  const readTracker = await openReadTracker({ ...playbackDependencies, timelines });
  const heardReporter = await openHeardReporter(baseDependencies);
  const lastOwnClips = await openLastOwnClips(baseDependencies);
  const presence = createPresence(baseDependencies);

  const streams = createClipStreams(baseDependencies);
  const outbox = await openOutbox({
    ...baseDependencies,
    directory: directories.outbox,
    messageSender: createMessageSender({ ...baseDependencies, streams }),
  });
  const sync = createSync({ ...playbackDependencies, readTracker, outbox });
  const pushToTalk = createPushToTalk({ ...playbackDependencies, streams, outbox });
  const replyTarget = trackReplyTarget(playbackDependencies);
  const speakers = trackSpeakers(baseDependencies);
  const profile = createProfile(baseDependencies, account);
  const drafts = await openDrafts(recordStore);
  await pushToTalk.checkPermission();
  const calls = createCalls(baseDependencies);
  const locationTracker = await openLocationTracker(baseDependencies);
  const sharing = await openSharing({ ...baseDependencies, locationTracker });

  const stopPrefetching = prefetchClips(playbackDependencies);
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
  manageDefaultDestination({ ...baseDependencies, pushToTalk, outbox });
  conversationStore.state.subscribe(queue.prune);
  startCues({ ...playbackDependencies, outbox, readTracker, calls });

  function retryPendingWork() {
    scheduler.tick();
    connection.connect();
    outbox.flushQueue();
    playback.retryIfStalled();
  }

  const disposers = [
    stopPrefetching,
    speakers.stop,
    presence.stop,
    manageBackgroundPlayback(playbackDependencies),
    startRinger({ ...baseDependencies, calls, pushToTalk }),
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
    memberships: createMemberships({ ...baseDependencies, sync }),
    messageDeletions: createMessageDeletions({ ...playbackDependencies, sync, timelines }),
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
    playFromChat: createPlayFromChat({ ...playbackDependencies, timelines }),
    bypassedClips,
    savedVoices,
    calls,
    locationTracker,
    sharing,
    createPinStore: (conversationId: string) => createPins(baseDependencies, conversationId),
    /** Runs every scheduled retry immediately. */
    retryPendingWork,
    refreshSignedUrls: (message: Pick<Message, 'id' | 'conversationId' | 'seq'>) =>
      refreshSignedUrls(api, message),
    toLocalMessage: (item: Outgoing) =>
      toLocalMessage(item, profile.state.getState(), device.documents),

    async close() {
      playback.acquireMuteLock();
      disposers.forEach((dispose) => dispose());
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
