import type { Uploader } from '@farhail/core';
import { File } from 'expo-file-system';

export const upload: Uploader = async ({ uri, url, contentType, signal, onProgress }) =>
  new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': contentType },
    // iOS's background transfer waits out a lost network by itself, unseen by the outbox.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
