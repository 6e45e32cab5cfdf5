import { library } from '@farhail/mobile/services/media/library';
import type { MediaTools, MediaAssetKind } from '@farhail/mobile/services/media/types';

const ACCEPTED_TYPES = { photo: 'image/*,.heic,.heif', video: 'video/*,.mov' };

function chooseFile(kinds: MediaAssetKind[]): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = kinds.map((kind) => ACCEPTED_TYPES[kind]).join();
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

function getKind({ name, type }: File): MediaAssetKind {
  if (type.startsWith('image/') || /\.hei[cf]$/i.test(name)) return 'photo';
  if (type.startsWith('video/') || /\.mov$/i.test(name)) return 'video';
  throw new Error(`Unsupported file type: ${type}`);
}

/** Expo's web picker rejects a file without a MIME type, as `.HEIC` and `.MOV` can be in Chromium. */
export const browserLibrary: MediaTools['library'] = {
  ...library,

  async pick(kinds) {
    const file = await chooseFile(kinds);
    if (!file) return null;
    return {
      kind: getKind(file),
      uri: URL.createObjectURL(file),
      source: 'library',
      mimeType: file.type,
    };
  },
};
