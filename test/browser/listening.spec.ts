import { expect, createTestGroup, sendTone, signIn, test } from './support';
import { expectTransientText } from './support/transientText';

/** `expectPlayedTones` has a tolerance, so it can resolve just before the clip ends. */
const waitUntilQueueEnds = ({ page }) =>
  expect(page.getByRole('region', { name: 'Listening', exact: true })).toBeVisible();

test('acceptance check 4, ordered floor: two who talk at once are heard whole, one after the other, in server order', async ({
  server,
  createTestClient,
}) => {
  const people = await Promise.all(['Ann', 'Bo', 'Cy'].map((name) => signIn(server, name)));
  const [ann, bo, cy] = people;
  const group = await createTestGroup(ann, [bo, cy]);
  const [anns, bos, cys] = await Promise.all(people.map((person) => createTestClient(person)));

  await Promise.all([anns.press(), bos.press()]);
  const said = { [ann.id]: { hertz: 700, ms: 2000 }, [bo.id]: { hertz: 1100, ms: 2000 } };
  await Promise.all([anns.hum(said[ann.id]), bos.hum(said[bo.id])]);
  await Promise.all([anns.release(), bos.release()]);

  const history = async () => (await cy.api.history(group.id, {})).items;
  await expect.poll(history).toHaveLength(2);
  await cys.expectPlayedTones(...(await history()).map(({ senderId }) => said[senderId]));
  await anns.expectPlayedTones(said[bo.id]);
  await bos.expectPlayedTones(said[ann.id]);
  await anns.expectPlayedTones(said[bo.id], await sendTone(cy, group, 1700));
});

test('acceptance check 6, all-channel reception: another group plays under its own name, and once muted only counts', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const g2 = await createTestGroup(ann, [cy], { name: 'G2' });
  const g1 = await createTestGroup(ann, [cy], { name: 'G1' });
  const cys = await createTestClient(cy);
  await expect(cys.screen('Talk')).toContainText('G1');

  const banner = { selector: '[role=region][aria-label="Now playing"]', text: 'G2' };
  const fromG2 = await expectTransientText(cys.page, banner, () => sendTone(ann, g2, 700, 2500));
  await cys.expectPlayedTones(fromG2);
  await waitUntilQueueEnds(cys);

  await cys.openTab('Conversations');
  await cys.button('Mute G2').click();
  await expect(cys.button(/^G2, muted/)).toBeVisible();
  await sendTone(ann, g2, 1100);
  await cys.expectPlayedTones(fromG2, await sendTone(ann, g1, 1700));
  await expect(cys.button(/^G2, 1 unread, muted/)).toBeVisible();
});

test('Pause holds clips back, and Skip, Replay last and Skip all each do as they say', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const cys = await createTestClient(cy);

  await cys.button('Pause').click();
  await sendTone(ann, group, 700);
  const second = await sendTone(ann, group, 1100);
  await expect(cys.button('2 waiting')).toBeVisible();
  await cys.button('Skip').click();
  await cys.button('Resume').click();
  await cys.expectPlayedTones(second);
  await waitUntilQueueEnds(cys);

  await cys.button('Pause').click();
  await sendTone(ann, group, 500);
  await sendTone(ann, group, 900);
  await cys.button('2 waiting').click();
  await cys.button('Skip all').click();
  await cys.button('Resume').click();
  await cys.button('Replay last').click();
  await cys.expectPlayedTones(second, second, await sendTone(ann, group, 1700));

  await cys.button('Open chat').click();
  await expect(cys.button(/^Play clip from Ann.*unheard$/)).toHaveCount(3);
});

test('Reply sends the next clip to the group that was just heard', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const shared = await createTestGroup(ann, [cy], { name: 'Shared' });
  await createTestGroup(cy, [], { name: 'Alone' });
  const [anns, cys] = await Promise.all([createTestClient(ann), createTestClient(cy)]);

  await cys.talk(600, 500);
  await cys.expectPlayedTones(await sendTone(ann, shared, 700));
  await cys.button('Reply to Shared').click();
  await anns.expectPlayedTones(await cys.talk());
});

test('a clip that arrives during a hold waits for the release', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const cys = await createTestClient(cy);

  await cys.press();
  const note = await sendTone(ann, group, 1100);
  await cys.hum({ hertz: 700, ms: 1000 });
  await cys.expectPlayedTones();
  await cys.release();
  await cys.expectPlayedTones(note);
});

test('a hidden tab goes on playing, like a locked phone', async ({ server, createTestClient }) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const cys = await createTestClient(cy);

  await cys.setLocked(true);
  await cys.expectPlayedTones(await sendTone(ann, group, 700), await sendTone(ann, group, 1100));
});
