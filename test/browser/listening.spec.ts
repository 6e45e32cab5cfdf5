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
  const [annPhone, boPhone, cyPhone] = await Promise.all(
    people.map((person) => createTestClient(person)),
  );

  await Promise.all([annPhone.press(), boPhone.press()]);
  const tonesBySender = { [ann.id]: { hertz: 700, ms: 2000 }, [bo.id]: { hertz: 1100, ms: 2000 } };
  await Promise.all([
    annPhone.playInputTones(tonesBySender[ann.id]),
    boPhone.playInputTones(tonesBySender[bo.id]),
  ]);
  await Promise.all([annPhone.release(), boPhone.release()]);

  const listMessages = async () => (await cy.api.getHistory(group.id, {})).items;
  await expect.poll(listMessages).toHaveLength(2);
  await cyPhone.expectPlayedTones(
    ...(await listMessages()).map(({ senderId }) => tonesBySender[senderId]),
  );
  await annPhone.expectPlayedTones(tonesBySender[bo.id]);
  await boPhone.expectPlayedTones(tonesBySender[ann.id]);
  await annPhone.expectPlayedTones(tonesBySender[bo.id], await sendTone(cy, group, 1700));
});

test('acceptance check 6, all-channel reception: another group plays under its own name, and once muted only counts', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const g2 = await createTestGroup(ann, [cy], { name: 'G2' });
  const g1 = await createTestGroup(ann, [cy], { name: 'G1' });
  const cyPhone = await createTestClient(cy);
  await expect(cyPhone.screen('Talk')).toContainText('G1');

  const banner = { selector: '[role=region][aria-label="Now playing"]', text: 'G2' };
  const fromG2 = await expectTransientText(cyPhone.page, banner, () =>
    sendTone(ann, g2, 700, 2500),
  );
  await cyPhone.expectPlayedTones(fromG2);
  await waitUntilQueueEnds(cyPhone);

  await cyPhone.openTab('Conversations');
  await cyPhone.button('Mute G2').click();
  await expect(cyPhone.button(/^G2, muted/)).toBeVisible();
  await sendTone(ann, g2, 1100);
  await cyPhone.expectPlayedTones(fromG2, await sendTone(ann, g1, 1700));
  await expect(cyPhone.button(/^G2, 1 unread, muted/)).toBeVisible();
});

test('Pause holds clips back, and Skip, Replay last and Skip all each do as they say', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const cyPhone = await createTestClient(cy);

  await cyPhone.button('Pause').click();
  await sendTone(ann, group, 700);
  const second = await sendTone(ann, group, 1100);
  await expect(cyPhone.button('2 waiting')).toBeVisible();
  await cyPhone.button('Skip').click();
  await cyPhone.button('Resume').click();
  await cyPhone.expectPlayedTones(second);
  await waitUntilQueueEnds(cyPhone);

  await cyPhone.button('Pause').click();
  await sendTone(ann, group, 500);
  await sendTone(ann, group, 900);
  await cyPhone.button('2 waiting').click();
  await cyPhone.button('Skip all').click();
  await cyPhone.button('Resume').click();
  await cyPhone.button('Replay last').click();
  await cyPhone.expectPlayedTones(second, second, await sendTone(ann, group, 1700));

  await cyPhone.button('Open chat').click();
  await expect(cyPhone.button(/^Play clip from Ann.*unheard$/)).toHaveCount(3);
});

test('Reply sends the next clip to the group that was just heard', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const shared = await createTestGroup(ann, [cy], { name: 'Shared' });
  await createTestGroup(cy, [], { name: 'Alone' });
  const [annPhone, cyPhone] = await Promise.all([createTestClient(ann), createTestClient(cy)]);

  await cyPhone.talk(600, 500);
  await cyPhone.expectPlayedTones(await sendTone(ann, shared, 700));
  await cyPhone.button('Reply to Shared').click();
  await annPhone.expectPlayedTones(await cyPhone.talk());
});

test('a clip that arrives during a hold waits for the release', async ({
  server,
  createTestClient,
}) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const cyPhone = await createTestClient(cy);

  await cyPhone.press();
  const tone = await sendTone(ann, group, 1100);
  await cyPhone.playInputTones({ hertz: 700, ms: 1000 });
  await cyPhone.expectPlayedTones();
  await cyPhone.release();
  await cyPhone.expectPlayedTones(tone);
});

test('a hidden tab goes on playing, like a locked phone', async ({ server, createTestClient }) => {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const cyPhone = await createTestClient(cy);

  await cyPhone.setLocked(true);
  await cyPhone.expectPlayedTones(
    await sendTone(ann, group, 700),
    await sendTone(ann, group, 1100),
  );
});
