import { ERROR_STATUS, ApiErrorBody } from '@farhail/protocol';
import * as fc from 'fast-check';
import { afterAll, afterEach, expect, test } from 'vitest';
import { setStage } from './surface/stage';
import { callRoute, ROWS } from './surface/table';

const stage = await setStage();
const { server, people, groups } = stage;
let phone = await people.owner.connect();
const bystander = await people.bystander.connect();
afterEach(() => stage.reset());
afterAll(() => server.close());

// Values are JSON text, since some of them are too deep for JSON.stringify or cannot come out of it.
const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
/** Wrong in any field, so always refused. */
const POISON = [
  '"ab\\u0000cd"',
  '"ab\\ud83d"',
  '1e999',
  '-1e308',
  DEEP,
  '{"length":1e9,"toString":1}',
  `"${'9'.repeat(33_000)}"`,
];
const URL_POISON = ['ab%00cd', '9'.repeat(3000)];
/** May happen to be right for a field, but must never do harm. */
const oddJson = fc.oneof(
  fc.json({ stringUnit: 'binary' }),
  fc.string({ unit: 'binary' }).map((text) => JSON.stringify(text)),
  fc.constantFrom(
    'null',
    '""',
    '[]',
    '[null]',
    '0.5',
    '-0',
    '5e-324',
    '2147483648',
    '9007199254740991',
    '1e308',
    '{"__proto__":{"id":1}}',
  ),
);
const oddUrlPart = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent),
  fc.constantFrom(
    '%',
    '%ED%A0%BD',
    '%FF',
    '-1',
    '1e9',
    '2147483647',
    '2147483648',
    'a&q=b&q[]=c',
    'search.2147483647.AAAAAAAAAAAAAAAAAAAAAA',
  ),
);

const HOLE = '<hole>';
let nextAckId = 1e6;

/** Writes the packet by hand: the client would refuse or repair much of what is tried here. */
async function emitText(name: string, json: string, bytes?: Buffer) {
  if (!phone.socket.connected) phone = await people.owner.connect();
  const { io } = phone.socket;
  const id = nextAckId++;
  return new Promise((resolve, reject) => {
    const onClose = () => reject(new Error(`The socket closed at ${json.slice(0, 200)}`));
    io.on('close', onClose).on('packet', function onPacket(packet) {
      if (packet.id !== id) return;
      io.off('close', onClose).off('packet', onPacket);
      resolve(packet.data[0]);
    });
    io.engine.write(`${bytes ? '51-' : '2'}${id}["${name}",${json}]`);
    if (bytes) io.engine.write(bytes);
  });
}

/** Sends a use of a route or an event with `value` where its hole is. */
async function submit({ name, isEvent }, { params = {}, query = {}, body, file }, value: string) {
  const jsonOf = (data) => JSON.stringify(data)?.replace(`"${HOLE}"`, () => value);
  if (isEvent && Buffer.isBuffer(body.bytes) && value !== DEEP)
    return emitText(name, jsonOf({ ...body, bytes: { _placeholder: true, num: 0 } }), body.bytes);
  if (isEvent) return emitText(name, jsonOf(body));
  const filled = (fields) =>
    Object.entries(fields).map(([key, given]) => [key, given === HOLE ? value : given]);
  const search = filled(query)
    .map((pair) => pair.join('='))
    .join('&');
  const reply = await callRoute(server, name, people.owner.token, {
    params: Object.fromEntries(filled(params)),
    search,
    body: jsonOf(body),
    file,
  });
  if (reply.error) expect(reply.status).toBe(ERROR_STATUS[reply.error.code]);
  return reply;
}

/** A copy of the use for each place that a value can go: a field, a list's item, or the whole body. */
function holesIn(use) {
  const holes = use.body ? [{ part: 'body', key: '', use: { ...use, body: HOLE } }] : [];
  for (const part of ['params', 'query', 'body'])
    for (const [key, given] of Object.entries(use[part] ?? {}))
      for (const hole of Array.isArray(given) ? [HOLE, given.with(0, HOLE)] : [HOLE])
        holes.push({ part, key, use: { ...use, [part]: { ...use[part], [key]: hole } } });
  return holes;
}

function expectClearRefusal(error, what = '') {
  expect(error, `${what} was accepted`).toBeDefined();
  const { code, message } = ApiErrorBody.parse(error);
  expect(ERROR_STATUS[code], `${what}: ${message}`).toBeLessThan(500);
  expect(message, what).toMatch(/^\p{Lu}.{8,120}\.$/u);
}

const uses = await Promise.all(ROWS.map((row) => row.use({ ...stage, id: groups.private })));

test.each(ROWS.filter((_, at) => holesIn(uses[at]).length))(
  '$name refuses malformed values clearly',
  async (row) => {
    const holes = holesIn(await row.use({ ...stage, id: groups.private }));
    for (const { part, key, use } of holes)
      for (const value of part === 'body' ? POISON : URL_POISON) {
        // Unknown fields are ignored, so any object is a fair body for a PATCH.
        if (!key && value.startsWith('{')) continue;
        expectClearRefusal(
          (await submit(row, use, value)).error,
          `${part}.${key} = ${value.slice(0, 30)}`,
        );
      }

    const isHarmless = fc.asyncProperty(
      fc.nat(holes.length - 1),
      oddJson,
      oddUrlPart,
      async (at, json, urlPart) => {
        const { error } = await submit(
          row,
          holes[at].use,
          holes[at].part === 'body' ? json : urlPart,
        );
        if (error) expectClearRefusal(error, holes[at].key);
      },
    );
    await fc.assert(isHarmless, {
      seed: Number(process.env.FUZZ_SEED ?? 7),
      numRuns: Number(process.env.FUZZ_RUNS ?? 6) * holes.length,
    });
  },
);

test('broken JSON, strange tokens and unknown events are refused clearly too', async () => {
  for (const body of ['{"name":', '', '\0', Buffer.from([0xff, 0xfe])])
    expectClearRefusal(
      (await callRoute(server, 'POST /conversations', people.owner.token, { body })).error,
    );
  for (const token of ['%00', 'ÿ'.repeat(5000), 'a b'])
    expectClearRefusal((await callRoute(server, 'GET /me', token, {})).error);
  for (const name of ['__proto__', 'constructor', 'error', ''])
    expectClearRefusal((await emitText(name, DEEP)).error, name);
});

test('a binary frame too deep for Socket.IO to read ends only its own socket', async () => {
  await expect(emitText('piece', DEEP, Buffer.from('clip'))).rejects.toThrow('The socket closed');
  expect(await bystander.flushPendingEvents()).toEqual({});
});

test('after all that others still talk, and the server has logged no failure', async () => {
  expect(await bystander.sendText(groups.private, 'Still here')).toMatchObject({
    body: 'Still here',
  });
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
