import type { Uploader } from '@farhail/core';
import axios from 'axios';
import { fetchBlob } from './stores';

export const browserUpload: Uploader = async ({ uri, url, contentType, signal, onProgress }) => {
  const { status, data } = await axios.put<string>(url, await fetchBlob(uri), {
    headers: { 'Content-Type': contentType },
    responseType: 'text',
    validateStatus: null,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status, body: data };
};
