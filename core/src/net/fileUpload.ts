import type { Upload, Uploader } from '../device';
import { parseJson } from '../storage/parseJson';
import type { Api } from './api';
import { parseResponse } from './responses';
import { NetworkError } from './transport';

export type PutFile = (kind: 'photo' | 'video', file: Omit<Upload, 'url'>) => Promise<string>;

/** Sends one `PUT`. Throws `ApiError` if the server rejects it, and `NetworkError` without a reply. */
export async function uploadToUrl(upload: Uploader, request: Upload) {
  const { status, body } = await upload(request).catch((cause: unknown) => {
    throw Object.assign(new NetworkError(), { cause });
  });
  parseResponse({ status, data: parseJson(body) });
}

/** Returns a function that creates an upload slot, sends a file in one `PUT`, and returns its key. */
export function createPutFile(api: Api, upload: Uploader): PutFile {
  return async (kind, file) => {
    const slot = await api.createUploadSlot({ kind, contentType: file.contentType }, file.signal);
    await uploadToUrl(upload, { ...file, url: api.resolveUrl(slot.uploadUrl) });
    return slot.mediaKey;
  };
}
