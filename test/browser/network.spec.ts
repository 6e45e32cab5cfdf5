import { expect, createTestGroup, sendTone, signIn, test } from './support';

const OFFLINE = 'No network – clips will send when connected';

test('acceptance check 8, offline outbox: a clip and a text survive a restart, and are sent exactly once', async ({
  server,
  link,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const [annPhone, boPhone] = await Promise.all([
    createTestClient(ann, { via: link }),
    createTestClient(bo),
  ]);
  const getStatusIcons = (name: string) =>
    annPhone.screen('Chat').getByRole('img', { name, exact: true });

  link.cut();
  await expect(annPhone.screen('Talk').getByText(OFFLINE)).toBeVisible();
  const tone = await annPhone.talk();
  await annPhone.button('Open chat').click();
  await expect(getStatusIcons('Sending')).toHaveCount(1);
  await annPhone.page.getByRole('textbox', { name: 'Message' }).fill('In the tunnel');
  await annPhone.button('Send').click();
  await expect(getStatusIcons('Sending')).toHaveCount(2);

  await annPhone.clearCache();
  await annPhone.page.reload();
  await annPhone.button('Open chat').click();
  await expect(getStatusIcons('Sending')).toHaveCount(2);

  link.restore();
  await annPhone.dispatchOnlineEvent();
  await expect(getStatusIcons('Sent')).toHaveCount(2);
  await expect(getStatusIcons('Sending')).toHaveCount(0);
  await boPhone.expectPlayedTones(tone, await annPhone.talk(600, 1300));
  const { items } = await bo.api.getHistory(group.id, {});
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
  const boPhone = await createTestClient(bo, { via: link });
  const before = await sendTone(ann, north, 500);
  await expect(boPhone.button('Replay last')).toBeEnabled();
  await boPhone.expectPlayedTones(before);

  link.cut();
  const missed = [
    await sendTone(ann, south, 700),
    await sendTone(ann, north, 1100),
    await sendTone(ann, south, 1700),
  ];
  await boPhone.page.reload();
  await expect(boPhone.screen('Talk').getByText(OFFLINE)).toBeVisible();
  link.restore();
  await boPhone.dispatchOnlineEvent();
  await boPhone.expectPlayedTones(before, ...missed);
});
