import type { Account, Message } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createCalls } from './calls/calls';
import { ringForCalls } from './calls/ringer';
import type { Device } from './device';
import { openDrafts } from './drafts';
import type { Happenings } from './happenings';
import { openClipCache } from './listening/clipCache';
import { createClipSource } from './listening/clipSource';
import { fetchAhead } from './listening/fetchAhead';
import { listenWhileLocked } from './listening/lockedPhone';
import { createPlayback } from './listening/playback';
import { openQueue } from './listening/queue';
import type { Listener } from './listening/rules';
import { openSavedVoices } from './listening/savedVoices';
import { createPins } from './location/pins';
import { openSharing } from './location/sharing';
import { openWhereabouts } from './location/whereabouts';
import { createApi, type Credentials } from './net/api';
import { createConnection } from './net/connection';
import { createPutFile } from './net/fileUpload';
import { withFreshLinks } from './net/mediaLinks';
import type { Transport } from './net/transport';
import { createClipStreams } from './outbox/clipStreams';
import { createCourier } from './outbox/courier';
import { openOutbox } from './outbox/outbox';
import { asLocalMessage, type Outgoing } from './outbox/outgoing';
import { createProfile } from './profile';
import { openSettings } from './settings';
import { createShelf } from './storage/records';
import { openDirectory } from './sync/directory';
import { createMemberships } from './sync/memberships';
import { createReading } from './sync/reading';
import { createSync } from './sync/sync';
import { createTimelines } from './sync/timeline';
import { createHold } from './talk/hold';
import { trackSpeakers } from './talk/speakers';
import { createScheduler } from './time/scheduler';

/** Everything that one signed-in account does on one phone. Each part has a zustand `state`. */
export type Radio = Awaited<ReturnType<typeof openRadio>>;

/** Builds the parts from what the phone has stored, and switches on. It never waits for the network. */
export async function openRadio(
  device: Device,
  transport: Transport,
  credentials: Credentials,
  account: Account,
) {
  const userId = account.id;
  const folders = {
    outbox: `${userId}/outbox`,
    saved: `${userId}/saved`,
    clips: `${userId}/clips`,
  };
  const shelf = createShelf(device, `farhail.${userId}`);
  const scheduler = createScheduler(device.clock);
  const happenings: Happenings = createNanoEvents();
  const api = createApi(transport, credentials);
  const connection = createConnection({ device, transport, scheduler, credentials });
  const putFile = createPutFile(api, device.upload);
  const settings = await openSettings(shelf);
  const directory = await openDirectory({ shelf, scheduler, userId });
  const base = {
    device,
    userId,
    shelf,
    scheduler,
    happenings,
    api,
    connection,
    putFile,
    settings,
    directory,
  };

  const listener = (): Listener => ({
    ...settings.state.getState(),
    userId,
    blockedIds: directory.state.getState().blockedIds,
    hasMuted: (conversationId) => directory.find(conversationId)?.muted ?? false,
  });
  const queue = await openQueue({ ...base, listener });
  const source = createClipSource({
    ...base,
    cache: await openClipCache(device.cache, folders.clips),
  });
  const playback = createPlayback({ ...base, queue, source });
  const listening = { ...base, queue, source, playback };
  const savedVoices = await openSavedVoices({ ...listening, folder: folders.saved });
  const reading = createReading(listening);
  const sync = createSync({ ...listening, reading });

  const streams = createClipStreams(base);
  const outbox = await openOutbox({
    ...base,
    folder: folders.outbox,
    courier: createCourier({ ...base, streams }),
  });
  const hold = createHold({ ...listening, streams, outbox });
  const speakers = trackSpeakers(base);
  const profile = createProfile(base, account);
  const drafts = await openDrafts(shelf);
  await hold.checkPermission();
  const calls = createCalls(base);
  const whereabouts = await openWhereabouts(base);
  const sharing = await openSharing({ ...base, whereabouts });

  fetchAhead(listening);
  settings.state.subscribe(queue.prune);
  directory.state.subscribe(({ conversations: [mostRecent] }) => {
    if (mostRecent && !settings.state.getState().tunedTo) settings.tuneTo(mostRecent.id);
    queue.prune();
  });

  function wake() {
    scheduler.tick();
    connection.connect();
    outbox.tryNow();
    playback.nudge();
  }

  const attachments = [
    speakers.stop,
    listenWhileLocked(listening),
    ringForCalls({ ...base, calls, hold }),
    whereabouts.close,
    device.lifecycle.onNetworkChange(connection.redial),
    device.lifecycle.onVisibleChange((visible) => {
      if (visible) wake();
      void (visible ? hold.checkPermission() : hold.cutShort());
    }),
    device.push.onReceive(wake),
    device.push.onTap(wake),
  ];
  wake();

  return {
    userId,
    api,
    scheduler,
    happenings,
    connection,
    profile,
    settings,
    directory,
    memberships: createMemberships({ ...base, sync }),
    reading,
    drafts,
    timelineOf: createTimelines(base),
    speakers: speakers.state,
    hold,
    outbox,
    queue,
    playback,
    savedVoices,
    calls,
    whereabouts,
    sharing,
    pinsOf: (conversationId: string) => createPins(base, conversationId),
    /** Tries now whatever is waiting for a retry. */
    wake,
    withFreshLinks: (message: Pick<Message, 'id' | 'conversationId' | 'seq'>) =>
      withFreshLinks(api, message),
    asLocalMessage: (item: Outgoing) =>
      asLocalMessage(item, profile.state.getState(), device.documents),

    async close() {
      playback.silence();
      attachments.forEach((detach) => detach());
      connection.close();
      await hold.cutShort();
      await sharing.close();
      scheduler.stop();
      await shelf.close();
    },

    /** After `close`: removes the account's data from the phone. */
    async erase({ keepSaved }: { keepSaved: boolean }) {
      await shelf.erase({ keep: keepSaved ? ['saved', 'settings'] : [] });
      await device.cache.remove(userId);
      await device.documents.remove(keepSaved ? folders.outbox : userId);
    },
  };
}
