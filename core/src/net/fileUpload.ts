import type { Upload, Uploader } from '../device';
import { parseJson } from '../storage/parseJson';
import type { Api } from './api';
import { parseResponse } from './responses';
import { NetworkError } from './transport';

export type PutFile = (kind: 'photo' | 'video', file: Omit<Upload, 'url'>) => Promise<string>;

/** The plain flow, for photos, videos and avatars: take a slot, `PUT` the file, return its key. */
export function createPutFile(api: Api, upload: Uploader): PutFile {
  return async (kind, file) => {
    const slot = await api.createUploadSlot({ kind, contentType: file.contentType }, file.signal);
    const { status, body } = await upload({ ...file, url: api.resolve(slot.uploadUrl) }).catch(
      () => {
        throw new NetworkError();
      },
    );
    parseResponse({ status, data: parseJson(body) });
    return slot.mediaKey;
  };
}
