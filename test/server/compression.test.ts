import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startLinkProxy } from '../support/linkProxy';
import { createTestPerson } from '../support/people';
import { startTestServer } from '../support/server';
import { createConnectedGroup, downloadMedia } from './groupHelpers';

const server = await startTestServer();
afterAll(() => server.close());

test('the app’s HTTP client receives a JSON reply compressed', async () => {
  const { id: groupId, ana } = await createConnectedGroup(server);
  for (let index = 0; index < 40; index++) await ana.sendText(groupId, `Message ${index}`);
  const link = await startLinkProxy(server.url);
  onTestFinished(link.close);

  const page = await createTestPerson(link.url, ana).api.getHistory(groupId, {});

  expect(link.getByteCounts().down).toBeLessThan(JSON.stringify(page).length / 3);
});

test('a clip download is not compressed', async () => {
  const { id: groupId, ana } = await createConnectedGroup(server);
  const { mediaUrl } = await ana.talk(groupId);

  const { headers } = await downloadMedia(server, mediaUrl, { 'Accept-Encoding': 'gzip' });

  expect(headers.get('Content-Encoding')).toBeNull();
});
