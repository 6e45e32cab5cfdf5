import { MINUTE } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { NO_LIMITS, startTestServer } from '../support/server';
import { createConnectedGroup, SHORT_CLIP } from './groupHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(server.close);

test('a listener receives spokenAt as createdAt minus ageMs', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  const sent = await ana.talk(id, SHORT_CLIP, { ageMs: 9 * MINUTE });
  const { createdAt, spokenAt } = await ben.receive(sent);
  expect(Date.parse(createdAt) - Date.parse(spokenAt)).toBe(9 * MINUTE);
});

test('history keeps spokenAt, and is not ordered by it', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.talk(id, SHORT_CLIP);
  await ana.talk(id, SHORT_CLIP, { ageMs: MINUTE });
  const { items } = await ben.api.getHistory(id, {});
  expect(items.map(({ spokenAt }) => spokenAt)).toEqual([undefined, expect.any(String)]);
});

test.each([-1, 1e300, 'soon', null])('a clip with ageMs %s is stored without it', async (ageMs) => {
  const { id, ana } = await createConnectedGroup(server);
  const { kind, spokenAt } = await ana.talk(id, SHORT_CLIP, { ageMs });
  expect({ kind, spokenAt }).toEqual({ kind: 'voice', spokenAt: undefined });
});
