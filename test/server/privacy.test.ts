import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@farhail/protocol';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { connectPhone } from '../support/phone';
import { SHORT_CLIP } from './crew';
import { SECRET_WORDS, setStage, SIGNED_IN } from './surface/stage';
import { ACTORS, callRoute, OUTSIDE, ROWS } from './surface/table';

const stage = await setStage();
const { server, people, groups } = stage;
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const phones = {};

/** What each phone has heard since the last time, as text. Any that was hung up on connects again. */
function overhear() {
  const heardBy = async (name) => {
    if (phones[name]?.socket.connected) await phones[name].flushPendingEvents().catch(() => {});
    if (!phones[name]?.socket.connected) {
      phones[name] = await people[name].connect();
      if (name === 'owner' || name === 'member') await phones[name].waitFor('call');
    }
    return [name, JSON.stringify(phones[name].events.splice(0))];
  };
  return Promise.all(SIGNED_IN.map(heardBy));
}

async function attempt({ name, isEvent }, actor: string, { query, body, ...rest }) {
  const token = people[actor]?.token;
  if (!isEvent)
    return callRoute(server, name, token, {
      ...rest,
      search: new URLSearchParams(query),
      body: JSON.stringify(body),
    });
  const outcome = phones[actor]
    ? await phones[actor].emitWithAck(name, body)
    : await connectPhone(server.url, token).catch((refusal) => ({ error: refusal.toErrorBody() }));
  return { ...outcome, text: JSON.stringify(outcome) };
}

const secretsOf = (name: string) => [
  people[name].email,
  people[name].user.userCode,
  people[name].token,
  `push-token-of-${name}`,
];

function expectNoLeak(actor: string, text: string) {
  const others = Object.keys(people).filter((name) => name !== actor);
  const isInside = ACTORS.indexOf(actor) >= ACTORS.indexOf('blocked');
  const secrets = [...others.flatMap(secretsOf), ...(isInside ? [] : [groups.private])];
  expect(
    secrets.filter((secret) => text.includes(secret)),
    `told to ${actor}`,
  ).toEqual([]);
}

/** A refused attempt changes no row and reaches no other phone. */
async function expectRefused(row, id: string, refusals: [string, string][]) {
  const use = await row.use({ ...stage, id });
  const before = await stage.everyRow();
  await overhear();
  for (const [actor, code] of refusals) {
    const { error, text } = await attempt(row, actor, use);
    expect(error?.code, actor).toBe(code);
    expectNoLeak(actor, text);
  }
  for (const [, eventsJson] of await overhear())
    expect(JSON.parse(eventsJson).filter(({ name }) => name !== 'ack')).toEqual([]);
  expect(await stage.everyRow()).toEqual(before);
}

async function expectAccepted(row, id: string, actor: string) {
  const { error, text } = await attempt(row, actor, await row.use({ ...stage, id }));
  if (!row.name.startsWith('GET')) await stage.reset();
  expect(error, actor).toBeUndefined();
  // Signing in tells whoever holds the mailed code about that account.
  expectNoLeak(row.name === 'POST /auth/signin' ? 'signedOut' : actor, text);
  for (const [listener, eventsJson] of await overhear()) expectNoLeak(listener, eventsJson);
}

test('every route and socket event of the running server has a row in the table', () => {
  expect(new Set(ROWS.map(({ name }) => name))).toEqual(
    new Set([...server.routes, ...server.events]),
  );
});

test.each(ROWS)(
  '$name lets in only whom it should, and tells nobody another’s secrets',
  async (row) => {
    const places = [
      [groups.private, 'not_found'],
      [groups.public, 'not_a_member'],
    ];
    for (const [id, outside] of row.expected.includes(OUTSIDE) ? places : [places[0]]) {
      const fates = ACTORS.map((actor, at) => [actor, row.expected[at].replace(OUTSIDE, outside)]);
      await expectRefused(
        row,
        id,
        fates.filter(([, code]) => code !== 'accepted'),
      );
      for (const [actor, code] of fates)
        if (code === 'accepted') await expectAccepted(row, id, actor);
    }
  },
);

test('to an outsider, a private group answers exactly as one that does not exist', async () => {
  await overhear();
  for (const row of ROWS.filter(({ expected }) => expected.includes(OUTSIDE))) {
    const answerFor = async (id) => attempt(row, 'removed', await row.use({ ...stage, id }));
    expect(await answerFor(groups.private), row.name).toEqual(await answerFor(randomUUID()));
  }
});

test('nobody can discard another’s upload or lift another’s block', async () => {
  const { owner, blocked } = people;
  const mediaKey = await owner.upload('voice', SHORT_CLIP);
  const before = await stage.everyRow();
  await overhear();
  await phones.blocked.emitWithAck('discard', { mediaKey });
  for (const { id } of [owner, blocked]) await blocked.api.unblock(id);
  expect(await stage.everyRow()).toEqual(before);
});

test.each(ROWS.filter(({ name }) => name.includes('/media/')))(
  '$name refuses a link that is altered or over an hour old',
  async (row) => {
    const link = await row.use({ ...stage, id: groups.private });
    const { expires, signature } = link.query;
    const [[param, name]] = Object.entries(link.params);
    const codeFor = async (change) =>
      (await attempt(row, 'owner', { ...link, ...change })).error?.code;
    for (const change of [
      { query: {} },
      { query: { expires, signature: [...signature].reverse().join('') } },
      { query: { expires: Number(expires) + 1, signature } },
      { params: { [param]: name.replace(/^[\w-]+/, randomUUID()) } },
      { params: { [param]: name.replace(/(\.\w+)?$/, '.html') } },
    ])
      expect(await codeFor(change)).toBe('bad_link');

    vi.setSystemTime(Date.now() + HOUR + MINUTE);
    expect(await codeFor({})).toBe('bad_link');
    vi.useRealTimers();
    expect(await codeFor({})).toBeUndefined();
  },
);

test('no log line has carried an address, a code, a token, a signed link or anyone’s words', () => {
  const log = server.logLines.join('');
  const secrets = [...Object.keys(people).flatMap(secretsOf), SECRET_WORDS, 'signature'];
  expect(log).toContain('/auth/signin');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  const signInCodes = server.mails.flatMap(({ text }) => /code is (\d{6})/.exec(text)?.[1] ?? []);
  expect(log.match(`[" ](${signInCodes.join('|')})\\b`)?.[0]).toBeUndefined();
});
