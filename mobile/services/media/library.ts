import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { toPermission } from '../permission';
import type { MediaTools } from './types';

const MEDIA_TYPES = { photo: 'images', video: 'videos' } as const;

export const library: MediaTools['library'] = {
  getPermission: () => getMediaLibraryPermissionsAsync().then(toPermission),
  requestAccess: () => requestMediaLibraryPermissionsAsync().then(toPermission),

  async pick(kinds) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]),
      // Otherwise a video that iOS has moved to iCloud fails.
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // Android gives the user's own file, and not a copy, when it cannot tell the type.
    if (!asset.type) throw new Error('The file is neither a photo nor a video.');
    return {
      kind: asset.type === 'video' ? 'video' : 'photo',
      uri: asset.uri,
      source: 'library',
      mimeType: asset.mimeType,
    };
  },
};
