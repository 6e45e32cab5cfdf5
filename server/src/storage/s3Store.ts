import http from 'node:http';
import https from 'node:https';
import { MIB, SECOND } from '@farhail/protocol';
import pLimit from 'p-limit';
import { describeError, DependencyError } from '../errors';
import type { MediaStore } from './mediaStore';

const IDLE_TIMEOUT_MS = 25 * SECOND;

export interface S3Settings {
  endpoint: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
  region?: string;
}

/** The client has no timeout of its own, and an unresponsive store would block a send indefinitely. */
const addRequestTimeout = (transport: typeof http | typeof https) => ({
  request: ((options: http.RequestOptions, onResponse: () => void) => {
    const request = transport.request({ ...options, timeout: IDLE_TIMEOUT_MS }, onResponse);
    return request.on('timeout', () => request.destroy(new Error('The S3 request timed out.')));
  }) as typeof http.request,
});

export async function openS3Store({
  endpoint,
  bucket,
  ...account
}: S3Settings): Promise<MediaStore> {
  // Loaded on demand: a server that stores on disk does not need this module.
  const { Client } = await import('minio');
  const { hostname, port, protocol } = new URL(endpoint);
  const useSSL = protocol === 'https:';
  const client = new Client({
    ...account,
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL,
    transport: addRequestTimeout(useSSL ? https : http),
    // The smallest that S3 allows.
    partSize: 5 * MIB,
  });
  const exists = await client
    .bucketExists(bucket)
    .catch(DependencyError.createRethrower('media store'));
  if (!exists) throw new DependencyError('media store', `there is no bucket named ${bucket}`);

  // Each file upload holds a few parts in memory. Clips bypass this limit.
  const limitConcurrency = pLimit(2);

  return {
    async put(key, content) {
      if (Buffer.isBuffer(content)) await client.putObject(bucket, key, content);
      else await limitConcurrency(() => client.fPutObject(bucket, key, content.path));
    },

    async size(key) {
      try {
        return (await client.statObject(bucket, key)).size;
      } catch (error) {
        if (describeError(error).code === 'NotFound') return null;
        throw error;
      }
    },

    read: (key, range) =>
      range
        ? client.getPartialObject(bucket, key, range.start, range.end - range.start + 1)
        : client.getObject(bucket, key),
    remove: (key) => client.removeObject(bucket, key),
  };
}
