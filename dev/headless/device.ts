import type { Device } from '@farhail/core';
import { commonDeviceAdapters } from '../commonDeviceAdapters';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  readFromDisk,
  type MemoryDisk,
} from './memoryStores';

const noop = () => {};
const noopSubscribe = () => noop;

/** A device that is always in the foreground and stores everything in memory. `overrides` supplies audio. */
export function createHeadlessDevice(
  disk: MemoryDisk,
  overrides: Pick<Device, 'microphone' | 'player'> & Partial<Device>,
): Device {
  return {
    ...commonDeviceAdapters,
    lifecycle: {
      isVisible: () => true,
      onVisibleChange: noopSubscribe,
      onNetworkChange: noopSubscribe,
    },
    secrets: createMemoryKeyValueStore(),
    storage: createMemoryKeyValueStore(),
    documents: createMemoryFileStore(disk, 'documents'),
    cache: createMemoryFileStore(disk, 'cache'),
    async upload({ uri, url, contentType, signal }) {
      const body = new Uint8Array(readFromDisk(disk, uri));
      const reply = await fetch(url, {
        method: 'PUT',
        headers: { 'Content-Type': contentType },
        body,
        signal,
      });
      return { status: reply.status, body: await reply.text() };
    },
    push: {
      register: async () => null,
      onTap: noopSubscribe,
      onReceive: noopSubscribe,
      show: noop,
      dismiss: noop,
    },
    locator: {
      getPermission: async () => 'denied',
      requestAccess: async () => 'denied',
      locate: () => Promise.reject(new Error('A headless device has no location.')),
      watch: noopSubscribe,
      startTask: async () => {},
      stopTask: async () => {},
      onFix: noopSubscribe,
    },
    ...overrides,
  };
}
