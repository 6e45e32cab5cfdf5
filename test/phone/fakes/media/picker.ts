import { album, cached, permissionCalls } from './album';

export const [getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync] =
  permissionCalls('library');

export async function launchImageLibraryAsync({ mediaTypes }) {
  const { choice } = album;
  if (choice?.type === null)
    return { canceled: false, assets: [{ type: null, uri: 'content://1' }] };
  if (!mediaTypes.includes(`${choice?.type}s`)) return { canceled: true, assets: null };
  return { canceled: false, assets: [{ type: choice.type, uri: cached(choice) }] };
}
