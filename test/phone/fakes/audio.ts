import { AudioPlayer } from './audioPlayer';
import { AudioRecorder } from './audioRecorder';
import { isIos, waitForNativeWork, os } from './os';
import { createPermissionCalls } from './permission';

export const AudioModule = { AudioRecorder };
export const AudioQuality = { MAX: 0x7f };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export const createAudioPlayer = (source, options) => new AudioPlayer(source, options);

export async function setAudioModeAsync(mode) {
  await waitForNativeWork();
  os.audioModes.push(mode);
  if (!isIos || mode.allowsRecording) return;
  for (const recorder of os.recorders) if (recorder.isRecording) recorder.finalizeFile();
}

export const [getRecordingPermissionsAsync, requestRecordingPermissionsAsync] =
  createPermissionCalls(() => os.microphone);
