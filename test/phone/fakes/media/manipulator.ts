import { album, createCachedFile, decode } from './album';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function shared(members: object) {
  const object = { ...members, release: () => album.inMemory.delete(object) };
  album.inMemory.add(object);
  return object;
}

function manipulate(uri: string) {
  let size = {};
  return shared({
    resize: (wanted) => (size = wanted),
    async renderAsync() {
      const { width, height, isTransparent } = { ...decode(uri), ...size };
      async function saveAsync({ format = SaveFormat.JPEG }) {
        const keepsAlpha = isTransparent && format !== SaveFormat.JPEG;
        return {
          uri: createCachedFile({ type: 'image', width, height, isTransparent: keepsAlpha }),
          width,
          height,
        };
      }
      return shared({ width, height, saveAsync });
    },
  });
}

export const ImageManipulator = { manipulate };
