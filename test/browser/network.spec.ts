import { expect, createTestGroup, sendTone, signIn, test } from './support';

const OFFLINE = 'No network – clips will send when connected';

test('acceptance check 8, offline outbox: a clip and a text outlast a restart, and are sent exactly once', async ({
  server,
  link,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const [anns, bos] = await Promise.all([
    createTestClient(ann, { via: link }),
    createTestClient(bo),
  ]);
  const marks = (name: string) => anns.screen('Chat').getByRole('img', { name, exact: true });

  link.cut();
  await expect(anns.screen('Talk').getByText(OFFLINE)).toBeVisible();
  const note = await anns.talk();
  await anns.button('Open chat').click();
  await expect(marks('Sending')).toHaveCount(1);
  await anns.page.getByRole('textbox', { name: 'Message' }).fill('In the tunnel');
  await anns.button('Send').click();
  await expect(marks('Sending')).toHaveCount(2);

  await anns.emptyCache();
  await anns.page.reload();
  await anns.button('Open chat').click();
  await expect(marks('Sending')).toHaveCount(2);

  link.restore();
  await anns.noticeNetwork();
  await expect(marks('Sent')).toHaveCount(2);
  await expect(marks('Sending')).toHaveCount(0);
  await bos.expectPlayedTones(note, await anns.talk(600, 1300));
  const { items } = await bo.api.history(group.id, {});
  expect(items.map(({ kind, body }) => body ?? kind)).toEqual(['voice', 'In the tunnel', 'voice']);
});

test('clips missed in two groups play once and in order after a restart', async ({
  server,
  link,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const north = await createTestGroup(ann, [bo], { name: 'North' });
  const south = await createTestGroup(ann, [bo], { name: 'South' });
  const bos = await createTestClient(bo, { via: link });
  const before = await sendTone(ann, north, 500);
  await expect(bos.button('Replay last')).toBeEnabled();
  await bos.expectPlayedTones(before);

  link.cut();
  const missed = [
    await sendTone(ann, south, 700),
    await sendTone(ann, north, 1100),
    await sendTone(ann, south, 1700),
  ];
  await bos.page.reload();
  await expect(bos.screen('Talk').getByText(OFFLINE)).toBeVisible();
  link.restore();
  await bos.noticeNetwork();
  await bos.expectPlayedTones(before, ...missed);
});
