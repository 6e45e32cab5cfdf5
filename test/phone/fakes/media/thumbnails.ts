import { cached, decode } from './album';

export async function getThumbnailAsync(uri: string) {
  const { width, height } = decode(uri);
  return { uri: cached({ type: 'image', width, height }), width, height };
}
