import { insertJoinRows, isJoinRow, listNewcomers } from './chatRows';
import { buildTimelineRows } from './timelineRows';

const toTimestamp = (minute, day = 6) => new Date(2027, 0, day, 12, minute).toISOString();
const createMember = (userId, minute, day) => ({ userId, joinedAt: toTimestamp(minute, day) });
const createMessage = (clientId, minute, status = 'sent') => ({
  clientId,
  senderId: 'ben',
  seq: minute,
  status,
  createdAt: toTimestamp(minute),
});

const buildRows = ({ messages = [], unsent = [], newcomers, hasOldest = true }) =>
  insertJoinRows(buildTimelineRows(messages, unsent, hasOldest), newcomers, hasOldest);
const getRowIds = (row) =>
  isJoinRow(row) ? row.newcomers.map(({ userId }) => userId) : row.message.clientId;

const messages = [createMessage('first', 10), createMessage('second', 14)];
const me = createMember('me', 5);

test('lists only the members who joined after the user, oldest first', () => {
  const members = [createMember('owner', 1), createMember('zoe', 9), me, createMember('nia', 7)];
  expect(listNewcomers(members, 'me', []).map(({ userId }) => userId)).toEqual(['nia', 'zoe']);
});

test('omits a blocked newcomer', () => {
  expect(listNewcomers([me, createMember('nia', 7)], 'me', ['nia'])).toEqual([]);
});

test('groups consecutive joins between the messages around them', () => {
  const newcomers = [createMember('nia', 11), createMember('zoe', 12), createMember('cy', 20)];
  const rows = buildRows({ messages, newcomers });
  expect(rows.map(getRowIds)).toEqual(['first', ['nia', 'zoe'], 'second', ['cy']]);
});

test('a join splits a run of messages', () => {
  const [first, , second] = buildRows({ messages, newcomers: [createMember('nia', 11)] });
  expect(first.endsRun).toBe(true);
  expect(second.startsRun).toBe(true);
});

test('omits a join that is older than the loaded messages', () => {
  const rows = buildRows({ messages, newcomers: [createMember('nia', 7)], hasOldest: false });
  expect(rows.map(getRowIds)).toEqual(['first', 'second']);
});

test('the day separator precedes the first join or message of each day', () => {
  const newcomers = [createMember('nia', 7), createMember('zoe', 20), createMember('cy', 0, 7)];
  const dayStarts = buildRows({ messages, newcomers }).filter(({ startsDay }) => startsDay);
  expect(dayStarts.map(getRowIds)).toEqual([['nia'], ['cy']]);
});

test('an unsent message stays below a later join', () => {
  const unsent = [createMessage('unsent', 10, 'failed')];
  const rows = buildRows({ unsent, newcomers: [createMember('nia', 20)] });
  expect(rows.map(getRowIds)).toEqual([['nia'], 'unsent']);
});
