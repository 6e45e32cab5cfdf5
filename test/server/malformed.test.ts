import { ERROR_STATUS, ApiErrorBody } from '@farhail/protocol';
import * as fc from 'fast-check';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createScenario } from './apiMatrix/scenario';
import { callRoute, ROWS } from './apiMatrix/table';

const scenario = await createScenario();
const { server, people, groups } = scenario;
let phone = await people.owner.connect();
const bystander = await people.bystander.connect();
afterEach(() => scenario.reset());
afterAll(() => server.close());

// Values are JSON text, since some of them are too deep for JSON.stringify or cannot come out of it.
const DEEPLY_NESTED_JSON = '['.repeat(20_000) + ']'.repeat(20_000);
/** Invalid in any field, so always rejected. */
const INVALID_JSON_VALUES = [
  '"ab\\u0000cd"',
  '"ab\\ud83d"',
  '1e999',
  '-1e308',
  DEEPLY_NESTED_JSON,
  '{"length":1e9,"toString":1}',
  `"${'9'.repeat(33_000)}"`,
];
const INVALID_URL_VALUES = ['ab%00cd', '9'.repeat(3000)];
/** May be valid for a field, but must never cause a server error. */
const jsonArbitrary = fc.oneof(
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
const urlPartArbitrary = fc.oneof(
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

const PLACEHOLDER = '<hole>';
let nextAckId = 1e6;

/** Writes the raw packet, since the client would reject or repair many of these values. */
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

/** Sends a request or an event with `value` in place of its placeholder. */
async function submitRequest(
  { name, isEvent },
  { params = {}, query = {}, body, file },
  value: string,
) {
  const toJson = (data) => JSON.stringify(data)?.replace(`"${PLACEHOLDER}"`, () => value);
  if (isEvent && Buffer.isBuffer(body.bytes) && value !== DEEPLY_NESTED_JSON)
    return emitText(name, toJson({ ...body, bytes: { _placeholder: true, num: 0 } }), body.bytes);
  if (isEvent) return emitText(name, toJson(body));
  const fillPlaceholder = (fields) =>
    Object.entries(fields).map(([key, fieldValue]) => [
      key,
      fieldValue === PLACEHOLDER ? value : fieldValue,
    ]);
  const search = fillPlaceholder(query)
    .map((pair) => pair.join('='))
    .join('&');
  const reply = await callRoute(server, name, people.owner.token, {
    params: Object.fromEntries(fillPlaceholder(params)),
    search,
    body: toJson(body),
    file,
  });
  if (reply.error) expect(reply.status).toBe(ERROR_STATUS[reply.error.code]);
  return reply;
}

/** Returns a copy of `request` for each position of the placeholder: a field, a list item or the body. */
function listRequestTemplates(request) {
  const templates = request.body
    ? [{ part: 'body', key: '', request: { ...request, body: PLACEHOLDER } }]
    : [];
  for (const part of ['params', 'query', 'body'])
    for (const [key, fieldValue] of Object.entries(request[part] ?? {}))
      for (const placeholder of Array.isArray(fieldValue)
        ? [PLACEHOLDER, fieldValue.with(0, PLACEHOLDER)]
        : [PLACEHOLDER])
        templates.push({
          part,
          key,
          request: { ...request, [part]: { ...request[part], [key]: placeholder } },
        });
  return templates;
}

function expectClientError(error, label = '') {
  expect(error, `${label} was accepted`).toBeDefined();
  const { code, message } = ApiErrorBody.parse(error);
  expect(ERROR_STATUS[code], `${label}: ${message}`).toBeLessThan(500);
  expect(message, label).toMatch(/^\p{Lu}.{8,120}\.$/u);
}

const validRequests = await Promise.all(
  ROWS.map((row) => row.createRequest({ ...scenario, id: groups.private })),
);

test.each(ROWS.filter((_, index) => listRequestTemplates(validRequests[index]).length))(
  '$name rejects malformed values clearly',
  async (row) => {
    const templates = listRequestTemplates(
      await row.createRequest({ ...scenario, id: groups.private }),
    );
    for (const { part, key, request } of templates)
      for (const value of part === 'body' ? INVALID_JSON_VALUES : INVALID_URL_VALUES) {
        // Unknown fields are ignored, so any object is a valid body for a PATCH.
        if (!key && value.startsWith('{')) continue;
        expectClientError(
          (await submitRequest(row, request, value)).error,
          `${part}.${key} = ${value.slice(0, 30)}`,
        );
      }

    const property = fc.asyncProperty(
      fc.nat(templates.length - 1),
      jsonArbitrary,
      urlPartArbitrary,
      async (index, json, urlPart) => {
        const { error } = await submitRequest(
          row,
          templates[index].request,
          templates[index].part === 'body' ? json : urlPart,
        );
        if (error) expectClientError(error, templates[index].key);
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.FUZZ_SEED ?? 7),
      numRuns: Number(process.env.FUZZ_RUNS ?? 6) * templates.length,
    });
  },
);

test('broken JSON, strange tokens and unknown events are rejected clearly too', async () => {
  for (const body of ['{"name":', '', '\0', Buffer.from([0xff, 0xfe])])
    expectClientError(
      (await callRoute(server, 'POST /conversations', people.owner.token, { body })).error,
    );
  for (const token of ['%00', 'ÿ'.repeat(5000), 'a b'])
    expectClientError((await callRoute(server, 'GET /me', token, {})).error);
  for (const name of ['__proto__', 'constructor', 'error', ''])
    expectClientError((await emitText(name, DEEPLY_NESTED_JSON)).error, name);
});

test('a binary frame too deep for Socket.IO to read ends only its own socket', async () => {
  await expect(emitText('piece', DEEPLY_NESTED_JSON, Buffer.from('clip'))).rejects.toThrow(
    'The socket closed',
  );
  expect(await bystander.flushPendingEvents()).toEqual({});
});

test('afterwards other users can still send, and the server has logged no failure', async () => {
  expect(await bystander.sendText(groups.private, 'Still here')).toMatchObject({
    body: 'Still here',
  });
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
