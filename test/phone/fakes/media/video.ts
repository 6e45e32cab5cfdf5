import { useEffect, useState } from 'react';
import { waitForNativeWork, SharedObject } from '../os';
import { album } from './album';

class VideoPlayer extends SharedObject {
  status = 'loading';
  playing = false;
  audioMixingMode = 'doNotMix';

  constructor() {
    super();
    album.inMemory.add(this);
    void waitForNativeWork().then(() => this.setStatus('readyToPlay'));
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);

  setStatus(status: string, error?: { message: string }) {
    this.status = status;
    this.emit('statusChange', { status, error });
  }

  release() {
    super.release();
    album.inMemory.delete(this);
  }

  private setPlaying(isPlaying: boolean) {
    this.assertUsable();
    if (isPlaying !== this.playing) this.emit('playingChange', { isPlaying });
    this.playing = isPlaying;
  }
}

export function useVideoPlayer(_uri: string, setup) {
  const [player] = useState(() => {
    const created = new VideoPlayer();
    setup(created);
    return created;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = () => null;
