import { Component } from 'react';
import { isIos, waitForNativeWork, os } from '../os';
import { createCachedFile, createAlbumPermissionCalls } from './album';

const [getCameraPermissionsAsync, requestCameraPermissionsAsync] =
  createAlbumPermissionCalls('camera');
export const Camera = { getCameraPermissionsAsync, requestCameraPermissionsAsync };

const OVERSHOOT_MS = 70;

export class CameraView extends Component {
  stopRecording = () => {};
  private onUnmount = () => {};

  componentDidMount() {
    void waitForNativeWork().then(this.props.onCameraReady);
  }

  componentWillUnmount() {
    this.onUnmount();
  }

  /** Fifty megapixels. */
  takePictureAsync = async () => ({
    uri: createCachedFile({
      type: 'image',
      width: 8160,
      height: 6120,
      isTurned: true,
      bytes: 14e6,
    }),
  });

  async recordAsync({ maxDuration }) {
    const { mode, mute } = this.props;
    if (mode !== 'video') throw new Error('Camera is not ready yet.');
    if (!mute && !os.microphone.granted) throw new Error('Missing permissions: RECORD_AUDIO');
    const startedAt = os.time.now();
    const audioModeCount = os.audioModes.length;
    await new Promise((resolve, reject) => {
      this.stopRecording = resolve;
      this.onUnmount = isIos ? () => reject(new Error('Camera unmounted')) : resolve;
      void waitForNativeWork(maxDuration * 1000 + OVERSHOOT_MS).then(resolve);
    });
    const seconds = (os.time.now() - startedAt) / 1000;
    // On iOS the camera shares the app's audio session, and a playback-only category has no input.
    const lostInput =
      isIos && os.audioModes.slice(audioModeCount).some((audioMode) => !audioMode.allowsRecording);
    const hasSound = !mute && !lostInput;
    return {
      uri: createCachedFile({
        type: 'video',
        width: 1280,
        height: 720,
        isTurned: true,
        seconds,
        hasSound,
      }),
    };
  }

  render() {
    return null;
  }
}
