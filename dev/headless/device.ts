import type { Device } from '@farhail/core';
import { commonDeviceAdapters } from '../commonDeviceAdapters';
import { memoryFiles, memoryKeyValues, readFromDisk, type MemoryDisk } from './memoryStores';

const nothing = () => {};
const never = () => nothing;

/** A phone with no screen, always awake, that keeps everything in memory. The caller brings the sound. */
export function headlessDevice(
  disk: MemoryDisk,
  parts: Pick<Device, 'microphone' | 'player'> & Partial<Device>,
): Device {
  return {
    ...commonDeviceAdapters,
    lifecycle: { isVisible: () => true, onVisibleChange: never, onNetworkChange: never },
    secrets: memoryKeyValues(),
    storage: memoryKeyValues(),
    documents: memoryFiles(disk, 'documents'),
    cache: memoryFiles(disk, 'cache'),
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
      onTap: never,
      onReceive: never,
      show: nothing,
      dismiss: nothing,
    },
    locator: {
      permission: async () => 'denied',
      requestAccess: async () => 'denied',
      locate: () => Promise.reject(new Error('A headless phone is nowhere.')),
      watch: never,
      startTask: async () => {},
      stopTask: async () => {},
      onFix: never,
    },
    ...parts,
  };
}
