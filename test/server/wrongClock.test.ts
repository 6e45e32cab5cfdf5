import { DAY, HOUR, MINUTE } from '@farhail/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestGroup } from '../support/people';
import { createServerStorage, startTestServer } from '../support/server';
import { createConnectedGroup, SHORT_CLIP, listStoredKeys, getFullHistory } from './groupHelpers';

const YEAR = 365 * DAY;

/** Fakes the wall clock and the monotonic clock. Timers stay real. */
async function createFixture() {
  vi.useFakeTimers({ toFake: ['Date', 'performance'] });
  onTestFinished(() => vi.useRealTimers());
  const serverStorage = await createServerStorage();
  onTestFinished(serverStorage.remove);
  const { query } = serverStorage.database;
  return {
    query,
    getCutoffTime: async () =>
      (await query('select value from retention_cutoff'))[0].value.getTime(),
    async startServer() {
      const server = await startTestServer({ serverStorage });
      onTestFinished(server.close);
      await server.runCleanup();
      return server;
    },
    /** Changes the stored times as if the database clock had been `offsetMs` off until now. */
    shiftMessageTimes: (conversationId, offsetMs) =>
      query(
        `with shifted as (update messages set created_at = created_at + $2 where conversation_id = $1)
         update conversations set last_message_at = last_message_at + $2 where id = $1`,
        [conversationId, `${offsetMs / 1000} seconds`],
      ),
  };
}

const shiftWallClock = (offsetMs) => vi.setSystemTime(Date.now() + offsetMs);

test('a start with the clock a year ahead deletes no message or file', async () => {
  const { startServer } = await createFixture();
  const { id, ana } = await createConnectedGroup(await startServer());
  const clip = await ana.talk(id);
  shiftWallClock(YEAR);
  const server = await startServer();
  expect(await getFullHistory(ana, id)).toMatchObject([{ id: clip.id }]);
  expect(listStoredKeys(server)).toEqual([clip.mediaKey]);
});

test('a start with the clock a year ahead deletes no unsent upload', async () => {
  const { startServer } = await createFixture();
  const { ana } = await createConnectedGroup(await startServer());
  const mediaKey = await ana.upload('voice', SHORT_CLIP);
  shiftWallClock(YEAR);
  expect(listStoredKeys(await startServer())).toEqual([mediaKey]);
});

test('an upgrade with the clock a year ahead deletes no message', async () => {
  const { startServer, query, shiftMessageTimes } = await createFixture();
  const { id, ana } = await createConnectedGroup(await startServer());
  const clip = await ana.talk(id);
  await query('delete from retention_cutoff');
  await shiftMessageTimes(id, -YEAR);
  await startServer();
  expect(await getFullHistory(ana, id)).toMatchObject([{ id: clip.id }]);
});

test('two servers together advance the cutoff by one hour per ten minutes', async () => {
  const { startServer, getCutoffTime } = await createFixture();
  const first = await startServer();
  const second = await startServer();
  const initialCutoffTime = await getCutoffTime();
  shiftWallClock(YEAR);
  vi.advanceTimersByTime(10 * MINUTE);
  await first.runCleanup();
  await second.runCleanup();
  expect((await getCutoffTime()) - initialCutoffTime).toBe(HOUR);
});

test('the cutoff follows a correct clock', async () => {
  const { startServer, getCutoffTime } = await createFixture();
  const server = await startServer();
  const initialCutoffTime = await getCutoffTime();
  vi.advanceTimersByTime(10 * MINUTE);
  await server.runCleanup();
  expect((await getCutoffTime()) - initialCutoffTime).toBe(10 * MINUTE);
});

test('a clock a year behind moves the cutoff back by one hour per ten minutes', async () => {
  const { startServer, getCutoffTime } = await createFixture();
  const server = await startServer();
  const initialCutoffTime = await getCutoffTime();
  shiftWallClock(-YEAR);
  vi.advanceTimersByTime(10 * MINUTE);
  await server.runCleanup();
  expect((await getCutoffTime()) - initialCutoffTime).toBe(-HOUR);
});

test('a message dated a year back does not expire the messages before it', async () => {
  const { startServer, query } = await createFixture();
  const server = await startServer();
  const { id, ana } = await createConnectedGroup(server);
  await ana.talk(id);
  await ana.talk(id);
  await query(`update messages set created_at = created_at - interval '1 year' where seq = 2`);
  await server.runCleanup();
  expect(await getFullHistory(ana, id)).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});

test('clips sort in sending order after the database clock was a day ahead', async () => {
  const { startServer, shiftMessageTimes } = await createFixture();
  const { id, ana } = await createConnectedGroup(await startServer());
  const otherGroup = await createTestGroup(ana);
  await ana.talk(id);
  await shiftMessageTimes(id, DAY);
  const first = await ana.talk(id);
  const second = await ana.talk(otherGroup.id);
  expect(Date.parse(first.createdAt)).toBeLessThan(Date.parse(second.createdAt));
});
