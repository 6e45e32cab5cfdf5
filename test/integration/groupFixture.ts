import { onTestFinished } from 'vitest';
import { createTestGroup, signIn } from '../support/people';
import { createLiveClient } from './liveClient';

/** Creates a group on `server`, with a phone for each member until the test ends. */
export async function createGroupWithClients(
  server: Parameters<typeof signIn>[0],
  ...names: string[]
) {
  const [owner, ...others] = await Promise.all(names.map((name) => signIn(server, name)));
  const { id } = await createTestGroup(owner, others);
  const phones = await Promise.all(
    [owner, ...others].map((person) => createLiveClient(server, person)),
  );
  phones.forEach((phone) => onTestFinished(phone.shutDown));

  async function listStoredMessages(after = 0) {
    const { items, next } = await owner.api.getHistory(id, { after });
    return next === null ? items : [...items, ...(await listStoredMessages(next))];
  }
  return { id, owner, phones, listStoredMessages };
}
