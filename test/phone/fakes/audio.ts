import { AudioPlayer } from './audioPlayer';
import { AudioRecorder } from './audioRecorder';
import { isIos, natively, os } from './os';

export const AudioModule = { AudioRecorder };
export const AudioQuality = { MAX: 0x7f };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export const createAudioPlayer = (source, options) => new AudioPlayer(source, options);

export async function setAudioModeAsync(mode) {
  await natively();
  os.audioModes.push(mode);
  if (isIos && !mode.allowsRecording) os.recorders.forEach((recorder) => recorder.pause());
}

const canAskAgain = () => os.microphone.denials < (isIos ? 1 : 2);

export async function getRecordingPermissionsAsync() {
  return { granted: os.microphone.granted, canAskAgain: canAskAgain() };
}

export async function requestRecordingPermissionsAsync() {
  if (canAskAgain() && os.allowsPrompts) os.microphone.granted = true;
  else os.microphone.denials++;
  return getRecordingPermissionsAsync();
}
