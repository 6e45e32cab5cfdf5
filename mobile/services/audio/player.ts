import type { Player, PlayerEvents, PlaybackHandle } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import type { AudioStatus } from 'expo-audio';
import { isPaused, loadSound, type AudioSession } from './session';

const PROGRESS_INTERVAL_MS = 100;
const END_MARGIN_SECONDS = 0.05;

/**
 * Each clip gets a native player of its own. Events do not name their file, so a shared player's
 * late ones would pass for the next clip's, and iOS would restart it by itself after a phone call.
 */
export function createPlayer(session: AudioSession): Player {
  return { play: (uri, fromMs, events) => playFile(session, uri, fromMs, events) };
}

function playFile(
  session: AudioSession,
  uri: string,
  fromMs: number,
  events: PlayerEvents,
): PlaybackHandle {
  const { player, unload } = loadSound({ uri }, PROGRESS_INTERVAL_MS, onStatus);
  let phase: 'loading' | 'starting' | 'playing' | 'ended' = 'loading';
  let positionMs = fromMs;

  function stop() {
    if (phase !== 'ended') unload();
    phase = 'ended';
    return positionMs;
  }

  function end(outcome: Parameters<PlayerEvents['onEnd']>[0]) {
    if (phase === 'ended') return;
    stop();
    events.onEnd(outcome);
  }

  async function start() {
    phase = 'starting';
    try {
      // Without tolerances of zero, iOS may land anywhere in the file.
      await Promise.all([session.apply(), fromMs ? player.seekTo(fromMs / SECOND, 0, 0) : null]);
      if (phase === 'starting') player.play();
    } catch {
      // iOS refuses the audio session during a phone call.
      end('interrupted');
    }
  }

  function onStatus(status: AudioStatus) {
    if (status.error) return end('failed');
    if (status.didJustFinish) return end('finished');
    if (phase === 'loading') {
      if (status.isLoaded) void start();
    } else if (status.playing) {
      phase = 'playing';
      positionMs = status.currentTime * SECOND;
      events.onProgress(positionMs);
    } else if (phase === 'playing' && isPaused(status)) {
      // iOS reports the halt at the end of a file apart from the end itself.
      end(status.duration - status.currentTime < END_MARGIN_SECONDS ? 'finished' : 'interrupted');
    }
  }

  if (player.isLoaded) void start();
  return { stop };
}
