import { File } from 'expo-file-system';
import { decodeClip } from '../../support/memory/sound';
import { isIos, waitForNativeWork, os, SharedObject } from './os';

export const LOAD_DELAY_MS = 20;
const BUNDLED_SILENCE = { words: null, durationMs: 30_000 };
const TONE_DURATION_MS = 300;

function decode(source) {
  if (source.tone) return { words: null, tone: source.tone, durationMs: TONE_DURATION_MS };
  if (!source.uri) return BUNDLED_SILENCE;
  const file = new File(source.uri);
  if (!file.exists || (isIos && file.extension !== '.m4a')) return null;
  return decodeClip(file.bytesSync());
}

/** After expo-audio's AudioPlayer.swift, AudioPlayer.kt and BaseAudioPlayer.kt. */
export class AudioPlayer extends SharedObject {
  loop = false;
  playing = false;
  isLoaded = false;
  content = null;
  /** Android gives every player a media session, which headset buttons can reach. */
  readonly mediaSession = isIos ? null : { play: () => this.play(), pause: () => this.pause() };
  private isIdle = false;
  private positionMs = 0;
  private rate = 1;
  private sound = null;
  private cancelStep = () => {};

  constructor(
    source,
    private options,
  ) {
    super();
    os.players.add(this);
    this.replace(source);
  }

  replace(source) {
    this.isIdle = false;
    os.time.setTimer(LOAD_DELAY_MS, () => {
      this.content = decode(source);
      this.isLoaded = !!this.content;
      // An error comes once, and no end follows it.
      this.report({ error: this.content ? null : 'Source error' });
      if (this.content && this.playing) this.begin();
    });
  }

  play() {
    this.assertUsable();
    if (isIos && os.isInCall) throw new Error('Session activation failed');
    if (this.playing) return;
    this.playing = true;
    if (this.isLoaded) this.begin();
  }

  pause() {
    this.assertUsable();
    if (!this.playing) return;
    this.halt();
    this.report();
  }

  /** Takes effect whether it is called before or after `play`. */
  setPlaybackRate(rate: number) {
    this.assertUsable();
    this.rate = Math.min(rate, 2);
  }

  /** Android's media Stop, as from a car. Only a new source makes the player sound again. */
  stopFromOutside() {
    this.halt();
    this.isLoaded = false;
    this.isIdle = true;
    this.report();
  }

  async seekTo(seconds: number, before?: number, after?: number) {
    if (isIos && !this.isLoaded) throw new Error('The item is not ready to seek.');
    await waitForNativeWork();
    this.positionMs = isIos && (before !== 0 || after !== 0) ? 0 : seconds * 1000;
    this.report();
  }

  setActiveForLockScreen(_active: true, metadata) {
    if (os.isLocked) throw new Error('Not allowed to start a service from the background');
    os.mediaService = { player: this, metadata, starts: (os.mediaService?.starts ?? 0) + 1 };
  }

  updateLockScreenMetadata(metadata) {
    if (os.mediaService?.player === this) os.mediaService.metadata = metadata;
  }

  clearLockScreenControls() {
    if (os.mediaService?.player === this) os.mediaService = null;
  }

  remove() {
    this.assertUsable();
    os.players.delete(this);
  }

  private begin() {
    this.sound = { words: this.content.words, fromMs: this.positionMs, reachedEnd: false };
    if (this.sound.words) os.sounds.push(this.sound);
    this.tick();
  }

  /** Ticks come only while it plays. */
  private tick() {
    this.report();
    const { durationMs } = this.content;
    const stepMs = Math.min(this.options.updateInterval * this.rate, durationMs - this.positionMs);
    this.cancelStep = os.time.setTimer(stepMs / this.rate, () => {
      this.positionMs += stepMs;
      if (this.loop) this.positionMs %= durationMs;
      if (this.positionMs < durationMs) return this.tick();
      this.sound.reachedEnd = true;
      os.completedAudio.push(this.content.tone ? `tone: ${this.content.tone}` : this.content.words);
      this.halt();
      // The time observer also fires when the rate drops to zero.
      if (isIos) this.report();
      this.report({ didJustFinish: true });
    });
  }

  private halt() {
    this.playing = false;
    this.cancelStep();
    if (isIos && !this.options.keepAudioSessionActive)
      os.time.setTimer(100, () => os.recorders.forEach((recorder) => recorder.pause()));
  }

  private report(overrides = {}) {
    const playing = this.playing && this.isLoaded;
    this.emit('playbackStatusUpdate', {
      playing,
      timeControlStatus: playing ? 'playing' : 'paused',
      isLoaded: this.isLoaded,
      playbackState: this.isIdle ? 'idle' : 'ready',
      currentTime: this.positionMs / 1000,
      duration: (this.content?.durationMs ?? 0) / 1000,
      didJustFinish: false,
      error: null,
      ...overrides,
    });
  }
}
