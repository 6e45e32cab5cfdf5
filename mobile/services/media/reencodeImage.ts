import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { MediaProcessor } from './types';

// As small as JPEG, which would turn transparency black. The server makes a JPEG or PNG of it.
const AS_WEBP = { format: SaveFormat.WEBP, compress: 0.88 };

export const reencodeImage: MediaProcessor['reencodeImage'] = async (uri, fit) => {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes tens of megabytes that the garbage collector cannot see.
  const inMemory: { release(): void }[] = [context];
  async function render() {
    const image = await context.renderAsync();
    inMemory.push(image);
    return image;
  }

  try {
    const { width, height } = await render();
    context.resize(fit({ width, height }));
    const saved = await (await render()).saveAsync(AS_WEBP);
    return { uri: saved.uri, width: saved.width, height: saved.height, contentType: 'image/webp' };
  } finally {
    inMemory.forEach((object) => object.release());
  }
};
