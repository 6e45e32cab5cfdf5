import { File, Paths } from 'expo-file-system';
import { encodeClip, padClip } from '../../support/memory/sound';
import { isIos, waitForNativeWork, os, SharedObject } from './os';

const FLUSH_INTERVAL_MS = 100;
const HEADER_BYTES = 32;
const ANDROID_10_API_LEVEL = 29;

/**
 * After expo-audio's AudioRecorder.swift and AudioRecorder.kt, at their least helpful: every
 * recording goes to one path, and its header is right only after a good stop.
 */
export class AudioRecorder extends SharedObject {
  uri = '';
  state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  private words = os.microphone.words;
  private isStopping = false;
  private recordedMs = 0;
  private limitSeconds = Infinity;
  private cancelFlush = () => {};

  constructor(readonly options) {
    super();
    os.recorders.add(this);
  }

  get isRecording() {
    this.assertUsable();
    return this.state === 'recording';
  }

  getStatus() {
    return this.isRecording && this.options.isMeteringEnabled ? { metering: -20 } : {};
  }

  async prepareToRecordAsync() {
    await waitForNativeWork(30);
    if (!isIos && this.state !== 'idle') throw new Error('AudioRecorder has already been prepared');
    const file = new File(Paths.cache, 'Audio', `recording${this.options.extension}`);
    file.create({ intermediates: true, overwrite: true });
    this.uri = file.uri;
    this.state = 'prepared';
  }

  record({ forDuration } = {}) {
    this.limitSeconds = forDuration ?? this.limitSeconds;
    if (!os.microphone.granted) throw new Error('Recording permission has not been granted');
    // iOS does not check the audio mode when `forDuration` is given.
    if (isIos && !forDuration && !os.audioModes.at(-1)?.allowsRecording)
      throw new Error('Recording not allowed');
    if (os.microphone.fault === 'start') {
      if (isIos) return;
      throw new Error('start failed');
    }
    this.state = 'recording';
    this.scheduleFlush();
  }

  pause() {
    if (this.isStopping) throw new Error('MediaRecorder: pause called in an invalid state');
    if (this.state === 'recording') this.state = 'paused';
    this.cancelFlush();
  }

  async stop() {
    this.assertUsable();
    // Android stops off the main thread, and `isRecording` stays true meanwhile.
    this.isStopping = !isIos;
    const canHang = !isIos && os.androidApiLevel < ANDROID_10_API_LEVEL;
    if (canHang && this.state === 'paused') await new Promise(() => {});
    await waitForNativeWork();
    this.isStopping = false;
    if (isIos && (this.state === 'prepared' || this.state === 'idle')) return;
    this.finalizeFile();
  }

  finalizeFile() {
    const emitsEvent = !(isIos && os.isInCall);
    const hasError = os.microphone.fault === 'stop';
    this.cancelFlush();
    this.state = 'idle';
    if (!hasError) new File(this.uri).write(this.encodeFile());
    if (emitsEvent) this.reportEnd(hasError);
  }

  reportEnd(hasError: boolean) {
    this.emit('recordingStatusUpdate', {
      isFinished: true,
      hasError,
      url: hasError ? null : this.uri,
    });
  }

  release() {
    this.cancelFlush();
    os.recorders.delete(this);
    super.release();
  }

  private encodeFile() {
    const bytes = encodeClip(this.words, this.recordedMs);
    return isIos ? padClip(bytes) : bytes;
  }

  private scheduleFlush() {
    this.cancelFlush = os.time.setTimer(FLUSH_INTERVAL_MS, () => {
      this.recordedMs += FLUSH_INTERVAL_MS;
      new File(this.uri).write(this.encodeFile().fill(0, 0, HEADER_BYTES));
      if (this.recordedMs < this.limitSeconds * 1000) this.scheduleFlush();
      else void this.stop();
    });
  }
}
