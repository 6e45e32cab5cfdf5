import type { Player, PlayerEvents, PlaybackHandle } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import type { Speaker } from './speaker';

const PROGRESS_INTERVAL_MS = 100;

function startSound(
  context: AudioContext,
  buffer: AudioBuffer,
  fromMs: number,
  events: PlayerEvents,
): PlaybackHandle {
  const source = new AudioBufferSourceNode(context, { buffer });
  const startedAt = context.currentTime;
  const getPositionMs = () => fromMs + (context.currentTime - startedAt) * SECOND;
  const progressTimer = setInterval(() => events.onProgress(getPositionMs()), PROGRESS_INTERVAL_MS);

  function stop() {
    clearInterval(progressTimer);
    source.onended = null;
    source.stop();
    return getPositionMs();
  }

  // An event and not a timer, because a hidden tab's timers run late.
  source.onended = () => {
    stop();
    events.onEnd('finished');
  };
  source.connect(context.destination);
  source.start(0, fromMs / SECOND);
  return { stop };
}

/** Plays through a media element, which keeps the pitch at any rate. A buffer source does not. */
function startTimeStretchedSound(
  context: AudioContext,
  { uri, fromMs, rate }: { uri: string; fromMs: number; rate: number },
  events: PlayerEvents,
): PlaybackHandle {
  const audio = new Audio(uri);
  const source = context.createMediaElementSource(audio);
  const getPositionMs = () => audio.currentTime * SECOND;
  const progressTimer = setInterval(() => events.onProgress(getPositionMs()), PROGRESS_INTERVAL_MS);

  function stop() {
    const positionMs = getPositionMs();
    clearInterval(progressTimer);
    audio.onended = audio.onerror = null;
    source.disconnect();
    audio.removeAttribute('src');
    audio.load();
    return positionMs;
  }

  function end(outcome: 'finished' | 'failed') {
    stop();
    events.onEnd(outcome);
  }

  audio.onended = () => end('finished');
  audio.onerror = () => end('failed');
  audio.currentTime = fromMs / SECOND;
  audio.defaultPlaybackRate = audio.playbackRate = rate;
  audio.autoplay = true;
  source.connect(context.destination);
  return { stop };
}

export function createBrowserPlayer({ context, turnOn }: Speaker): Player {
  // Only one is kept: a decoded minute takes over 11 MB.
  let prepared: { uri: string; buffer: Promise<AudioBuffer | null> } | null = null;

  function decode(uri: string) {
    if (prepared?.uri === uri) return prepared.buffer;
    const buffer = fetch(uri)
      .then(async (file) => context.decodeAudioData(await file.arrayBuffer()))
      .catch(() => null);
    prepared = { uri, buffer };
    return buffer;
  }

  return {
    prepare(uri) {
      if (uri) void decode(uri);
      else prepared = null;
    },

    play(uri, fromMs, events, rate = 1) {
      let sound: PlaybackHandle | null = null;
      let stopped = false;
      void Promise.all([decode(uri), turnOn()]).then(([buffer, isOn]) => {
        if (stopped) return;
        if (!buffer) events.onEnd('failed');
        else if (!isOn) events.onEnd('interrupted');
        else if (rate === 1) sound = startSound(context, buffer, fromMs, events);
        else sound = startTimeStretchedSound(context, { uri, fromMs, rate }, events);
      });
      return {
        stop() {
          stopped = true;
          return sound?.stop() ?? fromMs;
        },
      };
    },
  };
}
