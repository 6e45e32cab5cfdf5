import { createCachedFile, decode } from './album';

export async function getThumbnailAsync(uri: string) {
  const { width, height } = decode(uri);
  return { uri: createCachedFile({ type: 'image', width, height }), width, height };
}
