import type { Client } from '@farhail/core';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Starts the client, and keeps the splash up until it knows which screen comes first. */
export async function startClientWithSplash(client: Client): Promise<void> {
  void preventAutoHideAsync();
  await client.start().finally(hide);
}
