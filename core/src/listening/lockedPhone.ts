import type { Cancel, Device } from '../device';
import type { Settings } from '../settings';
import { titleOf, type Directory } from '../sync/directory';
import type { Scheduler } from '../time/scheduler';
import type { Playback } from './playback';
import type { Queue } from './queue';

interface Parts {
  device: Device;
  scheduler: Scheduler;
  settings: Settings;
  directory: Directory;
  queue: Queue;
  playback: Playback;
}

/** With autoPlayLocked on, keeps the app awake and playing. With it off, clips wait behind one tone. */
export function listenWhileLocked({
  device,
  scheduler,
  settings,
  directory,
  queue,
  playback,
}: Parts): Cancel {
  const { lifecycle, standby, push } = device;
  let releaseQueue: Cancel | null = null;
  let toneSounded = false;
  let pausedFromLockScreen = false;

  function setLockScreenPause(paused: boolean) {
    const wasPaused = pausedFromLockScreen;
    pausedFromLockScreen = paused;
    if (paused) playback.pause();
    else if (wasPaused) playback.resume();
  }

  function describe() {
    const { clip, paused } = playback.state.getState();
    const conversation = clip && directory.find(clip.conversationId);
    if (paused) standby.describe('Farhail', 'Listening is paused');
    else if (conversation) standby.describe(titleOf(conversation), clip.senderName);
    else standby.describe('Farhail', 'Listening');
  }

  function announceWaitingClips() {
    const clip = queue.head();
    if (!releaseQueue || !clip || toneSounded) return;
    toneSounded = true;
    push.show({ kind: 'clip', conversationId: clip.conversationId });
  }

  function settle() {
    const visible = lifecycle.isVisible();
    const { autoPlayLocked } = settings.state.getState();
    if (!autoPlayLocked) standby.stop();
    // Android lets the media service start only from the foreground.
    else if (visible)
      standby.start({ onPulse: scheduler.tick, onPausedChange: setLockScreenPause });

    if (visible) {
      toneSounded = false;
      push.dismiss('clip');
      setLockScreenPause(false);
    }
    if (visible || autoPlayLocked) {
      releaseQueue?.();
      releaseQueue = null;
    } else {
      releaseQueue ??= playback.holdQueue();
      announceWaitingClips();
    }
    describe();
  }

  const subscriptions = [
    lifecycle.onVisibleChange(settle),
    settings.state.subscribe(
      (now, before) => now.autoPlayLocked !== before.autoPlayLocked && settle(),
    ),
    queue.state.subscribe(announceWaitingClips),
    playback.state.subscribe((now, before) => {
      // Android's notification shade can pause the standby while the app stays in front.
      if (pausedFromLockScreen && !now.paused) settle();
      else if (now.clip !== before.clip || now.paused !== before.paused) describe();
    }),
    push.onReceive(({ kind }) => (toneSounded ||= kind === 'clip' && !lifecycle.isVisible())),
    push.onTap(({ kind }) => kind === 'clip' && playback.resume()),
  ];
  settle();

  return () => {
    subscriptions.forEach((cancel) => cancel());
    standby.stop();
    push.dismiss('clip');
  };
}
