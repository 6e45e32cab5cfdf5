import type { Player, PlayerEvents, PlaybackHandle } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import type { Speaker } from './speaker';

const PROGRESS_EVERY_MS = 100;

function startSound(
  context: AudioContext,
  buffer: AudioBuffer,
  fromMs: number,
  events: PlayerEvents,
): PlaybackHandle {
  const source = new AudioBufferSourceNode(context, { buffer });
  const startedAt = context.currentTime;
  const position = () => fromMs + (context.currentTime - startedAt) * SECOND;
  const progress = setInterval(() => events.onProgress(position()), PROGRESS_EVERY_MS);

  function stop() {
    clearInterval(progress);
    source.onended = null;
    source.stop();
    return position();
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

export function browserPlayer({ context, turnOn }: Speaker): Player {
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

    play(uri, fromMs, events) {
      let sound: PlaybackHandle | null = null;
      let stopped = false;
      void Promise.all([decode(uri), turnOn()]).then(([buffer, isOn]) => {
        if (stopped) return;
        if (!buffer) events.onEnd('failed');
        else if (!isOn) events.onEnd('interrupted');
        else sound = startSound(context, buffer, fromMs, events);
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
