import { album, createCachedFile, createAlbumPermissionCalls } from './album';

export const [getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync] =
  createAlbumPermissionCalls('library');

export async function launchImageLibraryAsync({ mediaTypes }) {
  const { choice } = album;
  if (choice?.type === null)
    return { canceled: false, assets: [{ type: null, uri: 'content://1' }] };
  if (!mediaTypes.includes(`${choice?.type}s`)) return { canceled: true, assets: null };
  return { canceled: false, assets: [{ type: choice.type, uri: createCachedFile(choice) }] };
}
