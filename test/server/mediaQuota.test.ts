import { KIB } from '@farhail/protocol';
import { DEFAULT_LIMITS } from '@farhail/server';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createConnectedGroup, getErrorCode } from './groupHelpers';

const BYTES_PER_HOUR_OF_TALK = 60 * 500 * KIB;

const server = await startTestServer();
afterAll(server.close);

/** Records uploads of `dailyBytes` on each of the last `dayCount` days, today included. */
const seedUploads = (owner, { kind, dailyBytes, dayCount }) =>
  server.database.query(
    `insert into slots (owner_id, kind, size, avatar_of, created_at)
     select $1, $2, $3, $1, now() - age * interval '24 hours' from generate_series(0, $4 - 1) age`,
    [owner.id, kind, dailyBytes, dayCount],
  );

const TWO_HOURS_A_DAY = { kind: 'voice', dailyBytes: 2 * BYTES_PER_HOUR_OF_TALK, dayCount: 90 };
const FULL_VIDEO_STORAGE = {
  kind: 'video',
  dailyBytes: DEFAULT_LIMITS.storedBytes / 10,
  dayCount: 10,
};

const createPhotoSlot = ({ api }) =>
  api.createUploadSlot({ kind: 'photo', contentType: 'image/jpeg' });

test.each([
  ['two hours of talk a day for 90 days', TWO_HOURS_A_DAY],
  [
    'nonstop talk for 180 days',
    { kind: 'voice', dailyBytes: 24 * BYTES_PER_HOUR_OF_TALK, dayCount: 180 },
  ],
  ['videos have filled the storage', FULL_VIDEO_STORAGE],
])('a clip is accepted after %s', async (_, uploads) => {
  const { id, ana } = await createConnectedGroup(server);
  await seedUploads(ana, uploads);
  expect(await getErrorCode(ana.talk(id))).toBe('accepted');
});

test('clips take no storage from photos', async () => {
  const { ana } = await createConnectedGroup(server);
  await seedUploads(ana, TWO_HOURS_A_DAY);
  expect(await getErrorCode(createPhotoSlot(ana))).toBe('accepted');
});

test('a photo is rejected once videos have filled the storage', async () => {
  const { ana } = await createConnectedGroup(server);
  await seedUploads(ana, FULL_VIDEO_STORAGE);
  await expect(createPhotoSlot(ana)).rejects.toThrow('storage for photos and videos is full');
});

test('a clip past the daily limit is rejected with that reason', async () => {
  const { id, ana } = await createConnectedGroup(server);
  await seedUploads(ana, {
    kind: 'voice',
    dailyBytes: DEFAULT_LIMITS.dailyVoiceBytes,
    dayCount: 1,
  });
  await expect(ana.talk(id)).rejects.toThrow('daily limit');
});
