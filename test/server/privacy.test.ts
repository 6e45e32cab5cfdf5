import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@farhail/protocol';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { connectPhone } from '../support/phone';
import { SHORT_CLIP } from './groupHelpers';
import { SECRET_TEXT, createScenario, SIGNED_IN } from './apiMatrix/scenario';
import { ACTORS, callRoute, OUTSIDE, ROWS } from './apiMatrix/table';

const scenario = await createScenario();
const { server, people, groups } = scenario;
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const phones = {};

/** Returns each phone's events since the last call, as JSON. Reconnects any disconnected phone. */
function drainEvents() {
  const drainUserEvents = async (name) => {
    if (phones[name]?.socket.connected) await phones[name].flushPendingEvents().catch(() => {});
    if (!phones[name]?.socket.connected) {
      phones[name] = await people[name].connect();
      if (name === 'owner' || name === 'member') await phones[name].waitFor('call');
    }
    return [name, JSON.stringify(phones[name].events.splice(0))];
  };
  return Promise.all(SIGNED_IN.map(drainUserEvents));
}

async function sendRequest({ name, isEvent }, actor: string, { query, body, ...rest }) {
  const token = people[actor]?.token;
  if (!isEvent)
    return callRoute(server, name, token, {
      ...rest,
      search: new URLSearchParams(query),
      body: JSON.stringify(body),
    });
  const outcome = phones[actor]
    ? await phones[actor].emitWithAck(name, body)
    : await connectPhone(server.url, token).catch((rejection) => ({
        error: rejection.toErrorBody(),
      }));
  return { ...outcome, text: JSON.stringify(outcome) };
}

const getSecrets = (name: string) => [
  people[name].email,
  people[name].user.userCode,
  people[name].token,
  `push-token-of-${name}`,
];

function expectNoLeak(actor: string, text: string) {
  const others = Object.keys(people).filter((name) => name !== actor);
  const isMember = ACTORS.indexOf(actor) >= ACTORS.indexOf('blocked');
  const secrets = [...others.flatMap(getSecrets), ...(isMember ? [] : [groups.private])];
  expect(
    secrets.filter((secret) => text.includes(secret)),
    `told to ${actor}`,
  ).toEqual([]);
}

/** A rejected attempt changes no row and reaches no other phone. */
async function expectRejected(row, id: string, rejections: [string, string][]) {
  const request = await row.createRequest({ ...scenario, id });
  const before = await scenario.listAllRows();
  await drainEvents();
  for (const [actor, code] of rejections) {
    const { error, text } = await sendRequest(row, actor, request);
    expect(error?.code, actor).toBe(code);
    expectNoLeak(actor, text);
  }
  for (const [, eventsJson] of await drainEvents())
    expect(JSON.parse(eventsJson).filter(({ name }) => name !== 'ack')).toEqual([]);
  expect(await scenario.listAllRows()).toEqual(before);
}

async function expectAccepted(row, id: string, actor: string) {
  const { error, text } = await sendRequest(
    row,
    actor,
    await row.createRequest({ ...scenario, id }),
  );
  if (!row.name.startsWith('GET')) await scenario.reset();
  expect(error, actor).toBeUndefined();
  // Signing in tells whoever holds the mailed code about that account.
  expectNoLeak(row.name === 'POST /auth/signin' ? 'signedOut' : actor, text);
  for (const [listener, eventsJson] of await drainEvents()) expectNoLeak(listener, eventsJson);
}

test('every route and socket event of the running server has a row in the table', () => {
  expect(new Set(ROWS.map(({ name }) => name))).toEqual(
    new Set([...server.routes, ...server.events]),
  );
});

test.each(ROWS)(
  '$name accepts only the expected actors, and leaks no other user’s secrets',
  async (row) => {
    const groupCases = [
      [groups.private, 'not_found'],
      [groups.public, 'not_a_member'],
    ];
    for (const [id, outsiderCode] of row.expected.includes(OUTSIDE)
      ? groupCases
      : [groupCases[0]]) {
      const expectedCodes = ACTORS.map((actor, index) => [
        actor,
        row.expected[index].replace(OUTSIDE, outsiderCode),
      ]);
      await expectRejected(
        row,
        id,
        expectedCodes.filter(([, code]) => code !== 'accepted'),
      );
      for (const [actor, code] of expectedCodes)
        if (code === 'accepted') await expectAccepted(row, id, actor);
    }
  },
);

test('to an outsider, a private group answers exactly as one that does not exist', async () => {
  await drainEvents();
  for (const row of ROWS.filter(({ expected }) => expected.includes(OUTSIDE))) {
    const getResponse = async (id) =>
      sendRequest(row, 'removed', await row.createRequest({ ...scenario, id }));
    expect(await getResponse(groups.private), row.name).toEqual(await getResponse(randomUUID()));
  }
});

test('nobody can discard another’s upload or remove another’s block', async () => {
  const { owner, blocked } = people;
  const mediaKey = await owner.upload('voice', SHORT_CLIP);
  const before = await scenario.listAllRows();
  await drainEvents();
  await phones.blocked.emitWithAck('discard', { mediaKey });
  for (const { id } of [owner, blocked]) await blocked.api.unblockUser(id);
  expect(await scenario.listAllRows()).toEqual(before);
});

test.each(ROWS.filter(({ name }) => name.includes('/media/')))(
  '$name rejects a link that is altered or over an hour old',
  async (row) => {
    const link = await row.createRequest({ ...scenario, id: groups.private });
    const { expires, signature } = link.query;
    const [[param, name]] = Object.entries(link.params);
    const getResponseCode = async (change) =>
      (await sendRequest(row, 'owner', { ...link, ...change })).error?.code;
    for (const change of [
      { query: {} },
      { query: { expires, signature: [...signature].reverse().join('') } },
      { query: { expires: Number(expires) + 1, signature } },
      { params: { [param]: name.replace(/^[\w-]+/, randomUUID()) } },
      { params: { [param]: name.replace(/(\.\w+)?$/, '.html') } },
    ])
      expect(await getResponseCode(change)).toBe('bad_link');

    vi.setSystemTime(Date.now() + HOUR + MINUTE);
    expect(await getResponseCode({})).toBe('bad_link');
    vi.useRealTimers();
    expect(await getResponseCode({})).toBeUndefined();
  },
);

test('no log line has carried an address, a code, a token, a signed link or anyone’s words', () => {
  const log = server.logLines.join('');
  const secrets = [...Object.keys(people).flatMap(getSecrets), SECRET_TEXT, 'signature'];
  expect(log).toContain('/auth/signin');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  const signInCodes = server.mails.flatMap(({ text }) => /code is (\d{6})/.exec(text)?.[1] ?? []);
  expect(log.match(`[" ](${signInCodes.join('|')})\\b`)?.[0]).toBeUndefined();
});
