import { randomUUID } from 'node:crypto';
import { CLIP, encodeSyncCursors, getConversationKey } from '@farhail/protocol';
import { SHORT_CLIP } from '../groupHelpers';
import { FIX, PICTURE } from '../userHelpers';
import { SIGNED_IN } from './scenario';

export const ACTORS = ['nobody', 'signedOut', ...SIGNED_IN];

/** Stands for `not_a_member` in a public group, and for `not_found` in a private one. */
export const OUTSIDE = 'outside';
const [ACCEPTED, FORBIDDEN, NOT_FOUND] = ['accepted', 'forbidden', 'not_found'];

const requireSignIn = (...codes: string[]) => ['unauthorized', 'unauthorized', ...codes];
const ANYONE = ACTORS.map(() => ACCEPTED);
const ANY_ACCOUNT = requireSignIn(ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED);
const MEMBERS = requireSignIn(OUTSIDE, OUTSIDE, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED);
const ADMINS = requireSignIn(OUTSIDE, OUTSIDE, FORBIDDEN, FORBIDDEN, ACCEPTED, ACCEPTED);
const OWNER = requireSignIn(OUTSIDE, OUTSIDE, FORBIDDEN, FORBIDDEN, FORBIDDEN, ACCEPTED);
const DIRECT_CHAT_MEMBERS = requireSignIn(
  NOT_FOUND,
  NOT_FOUND,
  NOT_FOUND,
  ACCEPTED,
  NOT_FOUND,
  ACCEPTED,
);
const UPLOADER = requireSignIn(FORBIDDEN, FORBIDDEN, FORBIDDEN, FORBIDDEN, FORBIDDEN, ACCEPTED);
const READ_ONLY_AFTER_BLOCK = requireSignIn(
  NOT_FOUND,
  NOT_FOUND,
  'read_only',
  NOT_FOUND,
  NOT_FOUND,
  'read_only',
);

const createEmptyRequest = () => ({});
const buildGroupRequest =
  (body?: object) =>
  ({ id }) => ({ params: { id }, body });
const buildGroupEvent =
  (payload: object) =>
  ({ id }) => ({ body: { conversationId: id, ...payload } });
const buildMemberRequest =
  (body?: object) =>
  ({ id, people }) => ({ params: { id, userId: people.bystander.id }, body });
const buildDirectChatRequest =
  (body?: object) =>
  ({ contact }) => ({ params: { id: contact.conversationId }, body });
export const createSendRequest = (
  conversationId: string,
  content: object = { kind: 'text', body: 'Hello' },
) => ({
  body: { clientId: randomUUID(), conversationId, ...content },
});

export const VOICE_SLOT = { kind: 'voice', contentType: CLIP.contentType, size: SHORT_CLIP.length };
const createOwnersSlot = ({ people }) => people.owner.api.createUploadSlot(VOICE_SLOT);

export function parseSignedUrl(param: string, link: string) {
  const [path, query] = link.split('?');
  return {
    params: { [param]: path.split('/').at(-1) },
    query: Object.fromEntries(new URLSearchParams(query)),
  };
}

/** Returns a random id if the group `id` does not exist. */
async function getOwnersClipId({ server, id }) {
  const [clip] = await server.database.query(
    `select id from messages where conversation_id = $1 and kind = 'voice'`,
    [id],
  );
  return clip?.id ?? randomUUID();
}

const withJoinCode =
  (visibility: 'private' | 'public') =>
  async ({ groups, people }) => {
    const { joinCode } = await people.owner.api.createJoinCode(groups[visibility]);
    return { body: { joinCode } };
  };

/** Refers to a text of `senderName`. Unlike a clip's file, its row comes back when the scenario is reset. */
const createTextParams =
  (senderName: string) =>
  async ({ server, people, id }) => {
    const [text] = await server.database.query(
      `select id from messages where conversation_id = $1 and sender_id = $2 and kind = 'text'`,
      [id, people[senderName].id],
    );
    return { params: { id, messageId: text?.id ?? randomUUID() } };
  };

async function createSignInRequest({ server, people }) {
  const { email, api } = people.signedOut;
  await api.requestCode(email);
  return { body: { email, code: server.getSignInCode(email), deviceName: 'Pixel 8' } };
}

/**
 * Every route and socket event: what each of `ACTORS` gets, and a valid request for it, made from
 * the scenario and a group's `id`. A row with `OUTSIDE` in it holds for both groups.
 */
const TABLE = [
  ['GET /health', ANYONE, createEmptyRequest],
  ['GET /about', ANY_ACCOUNT, createEmptyRequest],
  ['POST /auth/code', ANYONE, ({ people }) => ({ body: { email: people.owner.email } })],
  ['POST /auth/signin', ANYONE, createSignInRequest],
  ['POST /auth/signout', ANY_ACCOUNT, createEmptyRequest],
  ['GET /me', ANY_ACCOUNT, createEmptyRequest],
  [
    'PATCH /me',
    ANY_ACCOUNT,
    () => ({
      body: {
        displayName: 'New name',
        interestTags: ['taxi'],
        pushToken: null,
        hasAcceptedRules: true,
      },
    }),
  ],
  [
    'PATCH /me',
    UPLOADER,
    async ({ people }) => ({ body: { avatarKey: await people.owner.upload('photo', PICTURE) } }),
  ],
  ['DELETE /me', ANY_ACCOUNT, createEmptyRequest],
  ['GET /me/sessions', ANY_ACCOUNT, createEmptyRequest],
  ['DELETE /me/other-sessions', ANY_ACCOUNT, createEmptyRequest],

  ['POST /media', ANY_ACCOUNT, () => ({ body: VOICE_SLOT })],
  [
    'PUT /media/:key',
    ANYONE,
    async (scenario) => ({
      ...parseSignedUrl('key', (await createOwnersSlot(scenario)).uploadUrl),
      file: SHORT_CLIP,
    }),
  ],
  [
    'GET /media/:file',
    ANYONE,
    async ({ id, people }) =>
      parseSignedUrl('file', (await people.owner.api.getHistory(id, {})).items[0].mediaUrl),
  ],

  [
    'POST /sync',
    ANY_ACCOUNT,
    ({ id }) => ({
      body: {
        cursors: encodeSyncCursors([{ key: getConversationKey(id), seq: 0, checksum: 0 }]),
        isFirstSync: false,
        autoplay: [id],
        pendingClientIds: [randomUUID()],
      },
    }),
  ],
  ['GET /conversations', ANY_ACCOUNT, createEmptyRequest],
  [
    'POST /conversations',
    ANY_ACCOUNT,
    () => ({
      body: {
        name: 'Mine',
        description: 'All mine',
        tags: ['taxi'],
        isPublic: true,
        clientId: randomUUID(),
      },
    }),
  ],
  ['GET /conversations/:id', MEMBERS, buildGroupRequest()],
  ['GET /conversations/:id', DIRECT_CHAT_MEMBERS, buildDirectChatRequest()],
  [
    'PATCH /conversations/:id',
    OWNER,
    buildGroupRequest({ name: 'Ours', description: null, tags: ['taxi'], isPublic: false }),
  ],
  ['DELETE /conversations/:id', OWNER, buildGroupRequest()],
  [
    'GET /conversations/:id/messages',
    MEMBERS,
    ({ id }) => ({ params: { id }, query: { before: '9', limit: '5' } }),
  ],
  [
    'GET /conversations/:id/messages',
    DIRECT_CHAT_MEMBERS,
    (scenario) => ({ ...buildDirectChatRequest()(scenario), query: { after: '0' } }),
  ],
  ['DELETE /conversations/:id/messages/:messageId', OWNER, createTextParams('owner')],
  [
    'GET /conversations/:id/messages/:messageId/receipts',
    requireSignIn(OUTSIDE, OUTSIDE, NOT_FOUND, NOT_FOUND, NOT_FOUND, ACCEPTED),
    async (scenario) => ({
      params: { id: scenario.id, messageId: await getOwnersClipId(scenario) },
      query: { limit: '3' },
    }),
  ],
  [
    'POST /conversations/:id/join',
    requireSignIn(NOT_FOUND, NOT_FOUND, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED),
    buildGroupRequest(),
  ],
  [
    'POST /conversations/:id/join',
    requireSignIn(ACCEPTED, 'removed', ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED),
    ({ groups }) => ({ params: { id: groups.public } }),
  ],
  ['GET /conversations/:id/join-code', ADMINS, buildGroupRequest()],
  ['POST /conversations/:id/join-code', ADMINS, buildGroupRequest()],
  ['DELETE /conversations/:id/join-code', ADMINS, buildGroupRequest()],
  ['POST /join-codes/preview', ANY_ACCOUNT, withJoinCode('private')],
  [
    'POST /join-codes/join',
    requireSignIn(ACCEPTED, 'removed', ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED),
    withJoinCode('public'),
  ],
  ['GET /conversations/:id/members', MEMBERS, buildGroupRequest()],
  [
    'POST /conversations/:id/members',
    ADMINS,
    ({ id, people }) => ({ params: { id }, body: { userIds: [people.friend.id] } }),
  ],
  ['PATCH /conversations/:id/members/:userId', ADMINS, buildMemberRequest({ role: 'admin' })],
  [
    'PATCH /conversations/:id/members/:userId',
    MEMBERS,
    ({ id }) => ({ params: { id, userId: 'me' }, body: { muted: true, notice: null } }),
  ],
  ['DELETE /conversations/:id/members/:userId', ADMINS, buildMemberRequest()],
  [
    'DELETE /conversations/:id/members/:userId',
    ADMINS,
    ({ id, people }) => ({
      params: { id, userId: people.removed.id },
      query: { deleteMessages: 'true' },
    }),
  ],

  ['GET /groups', ANY_ACCOUNT, () => ({ query: { q: 'fleet', tags: '', cursor: '' } })],
  ['GET /groups/:id', ANY_ACCOUNT, ({ groups }) => ({ params: { id: groups.public } })],
  ['GET /groups/:id', requireSignIn(...SIGNED_IN.map(() => NOT_FOUND)), buildGroupRequest()],

  ['GET /contacts', ANY_ACCOUNT, createEmptyRequest],
  [
    'POST /contacts',
    requireSignIn(ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED, 'own_code'),
    ({ people }) => ({ body: { userCode: people.owner.user.userCode } }),
  ],
  [
    'POST /contacts',
    requireSignIn(FORBIDDEN, FORBIDDEN, ACCEPTED, ACCEPTED, ACCEPTED, 'own_code'),
    ({ people }) => ({ body: { userId: people.owner.id } }),
  ],
  [
    'PATCH /contacts/:id',
    requireSignIn(NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, ACCEPTED),
    ({ request: { id } }) => ({ params: { id }, body: { status: 'accepted' } }),
  ],
  ['DELETE /contacts/:id', DIRECT_CHAT_MEMBERS, ({ contact: { id } }) => ({ params: { id } })],
  ['GET /blocks', ANY_ACCOUNT, createEmptyRequest],
  ['POST /blocks', ANY_ACCOUNT, ({ people }) => ({ body: { userId: people.bystander.id } })],
  [
    'DELETE /blocks/:userId',
    ANY_ACCOUNT,
    ({ people }) => ({ params: { userId: people.blocked.id } }),
  ],
  [
    'POST /reports',
    requireSignIn(NOT_FOUND, NOT_FOUND, ACCEPTED, ACCEPTED, ACCEPTED, 'invalid'),
    async (scenario) => ({ body: { reason: 'abuse', messageId: await getOwnersClipId(scenario) } }),
  ],
  [
    'POST /reports',
    requireSignIn(NOT_FOUND, NOT_FOUND, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED),
    ({ people }) => ({ body: { reason: 'spam', userId: people.bystander.id } }),
  ],
  [
    'POST /reports',
    requireSignIn(NOT_FOUND, NOT_FOUND, ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED),
    buildGroupEvent({ reason: 'other' }),
  ],
  [
    'POST /reports',
    ANY_ACCOUNT,
    ({ groups }) => ({ body: { reason: 'violence', conversationId: groups.public } }),
  ],

  ['GET /me/shares', ANY_ACCOUNT, createEmptyRequest],
  ['GET /conversations/:id/shares', MEMBERS, buildGroupRequest()],
  ['POST /conversations/:id/shares', MEMBERS, buildGroupRequest({ minutes: 60 })],
  ['PATCH /conversations/:id/shares', MEMBERS, buildGroupRequest(FIX)],
  ['DELETE /conversations/:id/shares', MEMBERS, buildGroupRequest()],
  ['POST /conversations/:id/call', DIRECT_CHAT_MEMBERS, buildDirectChatRequest()],
  [
    'POST /conversations/:id/call',
    READ_ONLY_AFTER_BLOCK,
    ({ blockedChat: id }) => ({ params: { id } }),
  ],
  [
    'PATCH /conversations/:id/call',
    requireSignIn(NOT_FOUND, NOT_FOUND, NOT_FOUND, FORBIDDEN, NOT_FOUND, ACCEPTED),
    buildDirectChatRequest({ action: 'answer' }),
  ],

  ['send', MEMBERS, ({ id }) => createSendRequest(id)],
  [
    'send',
    DIRECT_CHAT_MEMBERS,
    ({ contact }) =>
      createSendRequest(contact.conversationId, { kind: 'location', lat: 1, lng: 2 }),
  ],
  ['send', READ_ONLY_AFTER_BLOCK, ({ blockedChat }) => createSendRequest(blockedChat)],
  [
    'send',
    OWNER,
    async ({ id, people }) =>
      createSendRequest(id, {
        kind: 'voice',
        mediaKey: await people.owner.upload('voice', SHORT_CLIP),
        durationMs: 1000,
        levels: Array(CLIP.waveformBars).fill(50),
        size: 1,
        sha256: 'f'.repeat(64),
      }),
  ],
  [
    'piece',
    UPLOADER,
    async (scenario) => ({
      body: {
        mediaKey: (await createOwnersSlot(scenario)).mediaKey,
        offset: 0,
        bytes: Buffer.from('clip'),
      },
    }),
  ],
  // Naming someone else's slot or clip is harmless: both act only on the caller's own.
  [
    'discard',
    ANY_ACCOUNT,
    async (scenario) => ({ body: { mediaKey: (await createOwnersSlot(scenario)).mediaKey } }),
  ],
  ['received', ANY_ACCOUNT, () => ({ body: { messageId: randomUUID() } })],
  // An id that the caller cannot see is ignored like an unknown one: see receipts.test.ts.
  [
    'heard',
    ANY_ACCOUNT,
    async (scenario) => ({ body: { messageIds: [await getOwnersClipId(scenario)] } }),
  ],
  ['presence.watch', MEMBERS, ({ id }) => ({ body: { scope: id } })],
  ['presence.watch', ANY_ACCOUNT, () => ({ body: { scope: 'contacts' } })],
  ['presence.watch', ANY_ACCOUNT, () => ({ body: { scope: null } })],
  ['read', MEMBERS, buildGroupEvent({ seq: 1 })],
  ['member.speaking', MEMBERS, buildGroupEvent({ speaking: false })],
  ['visibility', ANY_ACCOUNT, () => ({ body: { visible: true } })],
  ['location.update', MEMBERS, buildGroupEvent(FIX)],
  ['map.open', MEMBERS, buildGroupEvent({ subscriptionId: 1 })],
  ['map.close', ANY_ACCOUNT, () => ({ body: { subscriptionId: 1 } })],
];

export const ROWS = TABLE.map(([name, expected, createRequest]) => ({
  name,
  expected,
  createRequest,
  isEvent: !name.includes(' '),
}));

/** Makes the request as given, with `body` already as text. Resolves with the reply's text and its code. */
export async function callRoute(
  { url },
  route: string,
  token,
  { params, search = '', body, file },
) {
  const [method, pattern] = route.split(' ');
  const response = await fetch(
    `${url}${pattern.replace(/:(\w+)/g, (_, name) => params[name])}?${search}`,
    {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: file ?? body,
    },
  );
  const text = await response.text();
  return { text, status: response.status, error: response.ok ? undefined : JSON.parse(text).error };
}
