import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { NetworkError } from '../net/transport';

const getSavedVoices = (phone) => phone.session.savedVoices.state.getState().voices;

async function createHeardClipFixture() {
  const fixture = await createGroupFixture();
  const clip = fixture.sendClip(fixture.north, 'keep');
  await fixture.advanceTime(2 * SECOND);
  return {
    ...fixture,
    clip,
    save: () => fixture.awaitWithFakeTime(fixture.ben.session.savedVoices.save(clip)),
  };
}

test('a saved voice outlives the cache, the group and a restart, and plays offline', async () => {
  const { ben, north, advanceTime, save, server } = await createHeardClipFixture();
  await save();
  server.removeMembership(north, ben.id);
  await advanceTime();
  ben.disk.clearCache();
  ben.link.cut();
  await ben.restart();
  expect(getSavedVoices(ben)).toMatchObject([
    { conversationTitle: 'North', message: { senderName: 'Cy' } },
  ]);

  ben.session.savedVoices.play(getSavedVoices(ben)[0]);
  await advanceTime(2 * SECOND);
  expect(ben.speaker.getPlayedClips()).toEqual(['keep', 'keep']);
});

test('saving a voice again keeps the one copy, even on a full disk', async () => {
  const { ben, save } = await createHeardClipFixture();
  await Promise.all([save(), save()]);
  ben.disk.isFull = true;
  await save();
  expect(getSavedVoices(ben)).toHaveLength(1);
  expect(ben.disk.listFiles('saved')).toHaveLength(1);
});

test('a save rejects and stores nothing when the phone is offline or its storage is full', async () => {
  const { ben, save } = await createHeardClipFixture();
  ben.disk.isFull = true;
  await expect(save()).rejects.toThrow('No space');
  ben.disk.clearCache();
  ben.link.cut();
  await expect(save()).rejects.toThrow(NetworkError);
  expect([...getSavedVoices(ben), ...ben.disk.listFiles('saved')]).toEqual([]);
});

test('deleting a saved voice stops it and frees its file', async () => {
  const { ben, advanceTime, save } = await createHeardClipFixture();
  await save();
  ben.session.savedVoices.play(getSavedVoices(ben)[0]);
  await advanceTime();
  await ben.session.savedVoices.remove(getSavedVoices(ben)[0]);
  expect(ben.speaker.getPlayingClips()).toEqual([]);

  await ben.restart();
  expect([...getSavedVoices(ben), ...ben.disk.listFiles('saved')]).toEqual([]);
});
