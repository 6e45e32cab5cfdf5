import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { longPress } from './support/longPress';

test('acceptance check 9, save and replay: a saved clip plays with no cache, group or network', async ({
  server,
  link,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const boPhone = await createTestClient(bo, { via: link });
  const short = await sendTone(ann, group, 500);
  const long = await sendTone(ann, group, 1100, 2000);
  await boPhone.expectPlayedTones(short, long);

  await boPhone.button('Open chat').click();
  const getBubble = (length: string) => boPhone.button(`Play clip from Ann, ${length}`);
  await getBubble('1 second').locator('..').getByRole('button', { name: 'Save clip' }).click();
  await longPress(boPhone, getBubble('2 seconds'));
  await boPhone.button('Save').click();
  await expect(boPhone.screen('Chat').getByLabel('Remove from saved voices')).toHaveCount(2);

  await ann.api.deleteGroup(group.id);
  await expect(getBubble('1 second')).toBeHidden();
  link.cut();
  await boPhone.clearCache();
  await boPhone.page.reload();
  await boPhone.openTab('Settings');
  await boPhone.button('Saved voices').click();
  await boPhone.button(/^Play clip from Ann, Fleet North, .*, 1 second$/).click();
  await boPhone.expectPlayedTones(short, long, short);

  for (const remainingCount of [1, 0]) {
    await boPhone
      .button(/^Delete clip/)
      .first()
      .click();
    await boPhone.button('Delete').click();
    await expect(boPhone.button(/^Delete clip/)).toHaveCount(remainingCount);
  }
  await expect(boPhone.page.getByText('No saved voices')).toBeVisible();
});
