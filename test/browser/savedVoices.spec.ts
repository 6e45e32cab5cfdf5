import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { longPress } from './support/longPress';

test('acceptance check 9, save and replay: a saved clip plays with no cache, group or network', async ({
  server,
  link,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const bos = await createTestClient(bo, { via: link });
  const short = await sendTone(ann, group, 500);
  const long = await sendTone(ann, group, 1100, 2000);
  await bos.expectPlayedTones(short, long);

  await bos.button('Open chat').click();
  const bubble = (length: string) => bos.button(`Play clip from Ann, ${length}`);
  await bubble('1 second').locator('..').getByRole('button', { name: 'Save clip' }).click();
  await longPress(bos, bubble('2 seconds'));
  await bos.button('Save').click();
  await expect(bos.screen('Chat').getByLabel('Remove from saved voices')).toHaveCount(2);

  await ann.api.deleteGroup(group.id);
  await expect(bubble('1 second')).toBeHidden();
  link.cut();
  await bos.emptyCache();
  await bos.page.reload();
  await bos.openTab('Settings');
  await bos.button('Saved voices').click();
  await bos.button(/^Play clip from Ann, Fleet North, .*, 1 second$/).click();
  await bos.expectPlayedTones(short, long, short);

  for (const left of [1, 0]) {
    await bos
      .button(/^Delete clip/)
      .first()
      .click();
    await bos.button('Delete').click();
    await expect(bos.button(/^Delete clip/)).toHaveCount(left);
  }
  await expect(bos.page.getByText('No saved voices')).toBeVisible();
});
