import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, sendTone, signIn, test } from './support';
import { getLabelsInScreenOrder } from './support/social';
import { installToneVoice } from './support/toneVoice';
import { expectToast } from './support/transientText';

const PITCHES = { Sent: 1900, Waiting: 2300, 'Fleet North': 500, Depot: 900, Hikers: 1300 };
const CLIP_HERTZ = 700;
const ANSWER_HERTZ = 1100;

async function createPrivateGroup(owner, member, name: string) {
  await createAcceptedContact(owner, member);
  const group = await createTestGroup(owner, [], { name, isPublic: false });
  await owner.api.inviteMembers(group.id, [member.id]);
  return group;
}

/** Returns assertions on the audio output of `phone`. */
async function observeAudioOutput({ page, getPlayedTones }) {
  const getPhrase = ({ hertz }) =>
    hertz === CLIP_HERTZ ? 'clip' : Object.keys(PITCHES).find((key) => PITCHES[key] === hertz);
  const restartMeter = () => page.evaluate(() => window.outputMeter.start());
  let checkedCount = 0;
  await installToneVoice(page, PITCHES);

  return {
    /** Waits until the new sounds end with `phrases`, and then for half a second of silence. */
    async expectPhrases(...phrases: string[]) {
      const getLastPhrases = () =>
        getPlayedTones().slice(checkedCount).slice(-phrases.length).map(getPhrase);
      await expect.poll(getLastPhrases).toEqual(phrases);
      checkedCount = getPlayedTones().length;
      await restartMeter();
      await page.waitForFunction(() => {
        const { blocks } = window.outputMeter;
        return blocks.length - blocks.findLastIndex(({ peak }) => peak > 0.001) > 50;
      });
    },

    async waitForTone() {
      await restartMeter();
      await page.waitForFunction(() => window.outputMeter.blocks.some(({ peak }) => peak > 0.1));
    },
  };
}

test('a driver in three groups answers each by audio cues alone, also through a loss of network', async ({
  server,
  link,
  createTestClient,
}) => {
  test.slow();
  const [dee, ann, bo, cy] = await Promise.all(
    ['Dee', 'Ann', 'Bo', 'Cy'].map((name) => signIn(server, name)),
  );
  const depot = await createPrivateGroup(bo, dee, 'Depot');
  const fleet = await createPrivateGroup(ann, dee, 'Fleet North');
  const hikers = await createTestGroup(cy, [dee], { name: 'Hikers' });
  const [driver, fleetPhone, depotPhone, hikersPhone] = await Promise.all([
    createTestClient(dee, { via: link }),
    ...[ann, bo, cy].map((person) => createTestClient(person)),
  ]);
  const { expectPhrases, waitForTone } = await observeAudioOutput(driver);
  await driver.button('Driving mode').click();

  await sendTone(ann, fleet, CLIP_HERTZ, 2000);
  await expectPhrases('Fleet North', 'clip');
  const fleetAnswer = await driver.talk(600, ANSWER_HERTZ);
  await expectPhrases('Sent', 'Fleet North');

  // The button does not move to a public group until the driver taps Reply.
  await sendTone(cy, hikers, CLIP_HERTZ, 2000);
  await expectPhrases('Hikers', 'clip', 'Fleet North');
  const fleetRemark = await driver.talk(900, ANSWER_HERTZ);
  await expectPhrases('Sent', 'Fleet North');
  await driver.button(/^Reply/).click();
  const hikersAnswer = await driver.talk(1200, ANSWER_HERTZ);
  await expectPhrases('Sent', 'Hikers');

  link.cut();
  await waitForTone();
  await sendTone(bo, depot, CLIP_HERTZ, 2000);
  link.restore();
  await driver.dispatchOnlineEvent();
  await expectPhrases('Depot', 'clip');

  link.cut();
  const depotAnswer = await driver.talk(1500, ANSWER_HERTZ);
  await expectPhrases('Waiting', 'Depot');
  link.restore();
  await driver.dispatchOnlineEvent();
  await expectPhrases('Sent', 'Depot');

  await depotPhone.expectPlayedTones(depotAnswer);
  await fleetPhone.expectPlayedTones(fleetAnswer, fleetRemark);
  await hikersPhone.expectPlayedTones(hikersAnswer);
});

test('the driving button fills the lower half of a small phone', async ({
  server,
  createTestClient,
}) => {
  const dee = await signIn(server, 'Dee');
  await createTestGroup(dee);
  const driver = await createTestClient(dee, { viewport: { width: 320, height: 568 } });
  await driver.button('Driving mode').click();
  await expect(driver.button('Exit driving mode')).toBeVisible();

  const { y, width, height } = await driver.talkButton.boundingBox();
  const tabBox = await driver.page.getByRole('tab', { name: 'Talk' }).boundingBox();
  expect(y).toBeCloseTo(568 / 2, -1);
  expect(width).toBeGreaterThan(300);
  expect(tabBox.y - (y + height)).toBeLessThan(16);
});

test('a new member’s button moves from the inviter to the group', async ({
  server,
  createTestClient,
}) => {
  const [dee, ann] = await Promise.all([signIn(server, 'Dee'), signIn(server, 'Ann')]);
  await createAcceptedContact(ann, dee);
  const group = await createTestGroup(ann, [], { isPublic: false });
  const phone = await createTestClient(dee);
  await expect(phone.talkButton).toHaveAccessibleName('Hold to talk to Ann');

  await expectToast(phone.page, 'You were added to Fleet North', () =>
    ann.api.inviteMembers(group.id, [dee.id]),
  );
  await expect(phone.talkButton).toHaveAccessibleName('Hold to talk to Fleet North');
});

test.describe('a switcher with many empty direct chats', () => {
  async function openSwitcher(server, createTestClient) {
    const dee = await signIn(server, 'Dee');
    await sendTone(dee, await createTestGroup(dee), CLIP_HERTZ);
    await createTestGroup(dee, [], { name: 'Dépôt' });
    for (let index = 1; index <= 8; index++)
      await createAcceptedContact(await signIn(server, `Driver ${index}`), dee);
    const phone = await createTestClient(dee);
    await phone.button(/Switch conversation/).click();
    const rows = phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /^(Fleet|Dépôt|Driver)/ });
    return { phone, rows };
  }

  test('lists conversations with messages first, then groups', async ({
    server,
    createTestClient,
  }) => {
    const { rows } = await openSwitcher(server, createTestClient);
    const getFirstLabels = async () => (await getLabelsInScreenOrder(rows)).slice(0, 2);
    await expect.poll(getFirstLabels).toEqual(['Fleet North', 'Dépôt']);
  });

  test('can be searched', async ({ server, createTestClient }) => {
    const { phone, rows } = await openSwitcher(server, createTestClient);
    await phone.page.getByRole('searchbox', { name: 'Search conversations' }).fill(' DEPOT');
    await expect(rows).toHaveCount(1);
    await rows.click();
    await expect(phone.talkButton).toHaveAccessibleName('Hold to talk to Dépôt');
  });
});
