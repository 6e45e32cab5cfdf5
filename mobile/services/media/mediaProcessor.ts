import { SECOND } from '@farhail/protocol';
import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { deleteIfExists } from '../files';
import { reencodeImage } from './reencodeImage';
import type { MediaProcessor } from './types';

const VIDEO_LONG_EDGE_PX = 1280;
const PROGRESS_STEP_PERCENT = 2;

export const mediaProcessor: MediaProcessor = {
  reencodeImage,
  getSizeInBytes: async (uri) => new File(uri).size,
  extractPosterFrame: (uri) => getThumbnailAsync(uri, { quality: 0.7 }),
  getDurationMs: async (uri) => (await getVideoMetaData(uri)).duration * SECOND,
  discard: (uri) => deleteIfExists(new File(uri)),

  async compress(uri, { signal, onProgress }) {
    let id = '';
    const cancel = () => Video.cancelCompression(id);
    const options = {
      maxSize: VIDEO_LONG_EDGE_PX,
      progressDivider: PROGRESS_STEP_PERCENT,
      getCancellationId: (cancellationId: string) => (id = cancellationId),
    };
    signal.addEventListener('abort', cancel);
    const compressed = await Video.compress(uri, options, onProgress).finally(() =>
      signal.removeEventListener('abort', cancel),
    );
    // This is how iOS reports a failure, and the original still says where it was filmed.
    if (compressed === uri) throw new Error('The video could not be compressed.');
    return compressed;
  },
};
