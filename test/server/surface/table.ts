import { randomUUID } from 'node:crypto';
import { CLIP, encodeSyncCursors, getConversationKey } from '@farhail/protocol';
import { SHORT_CLIP } from '../crew';
import { FIX, PICTURE } from '../social';
import { SIGNED_IN } from './stage';

export const ACTORS = ['nobody', 'signedOut', ...SIGNED_IN];

/** Stands for `not_a_member` in a public group, and for `not_found` in a private one. */
export const OUTSIDE = 'outside';
const [yes, no, unseen] = ['accepted', 'forbidden', 'not_found'];

const signedIn = (...codes: string[]) => ['unauthorized', 'unauthorized', ...codes];
const ANYONE = ACTORS.map(() => yes);
const ANY_ACCOUNT = signedIn(yes, yes, yes, yes, yes, yes);
const MEMBERS = signedIn(OUTSIDE, OUTSIDE, yes, yes, yes, yes);
const ADMINS = signedIn(OUTSIDE, OUTSIDE, no, no, yes, yes);
const OWNER = signedIn(OUTSIDE, OUTSIDE, no, no, no, yes);
const THE_PAIR = signedIn(unseen, unseen, unseen, yes, unseen, yes);
const THE_UPLOADER = signedIn(no, no, no, no, no, yes);
const NOBODY_PAST_A_BLOCK = signedIn(unseen, unseen, 'read_only', unseen, unseen, 'read_only');

const nothing = () => ({});
const inGroup =
  (body?: object) =>
  ({ id }) => ({ params: { id }, body });
const aboutGroup =
  (payload: object) =>
  ({ id }) => ({ body: { conversationId: id, ...payload } });
const onBystander =
  (body?: object) =>
  ({ id, people }) => ({ params: { id, userId: people.bystander.id }, body });
const inDirectChat =
  (body?: object) =>
  ({ contact }) => ({ params: { id: contact.conversationId }, body });
export const message = (
  conversationId: string,
  content: object = { kind: 'text', body: 'Hello' },
) => ({
  body: { clientId: randomUUID(), conversationId, ...content },
});

export const VOICE_SLOT = { kind: 'voice', contentType: CLIP.contentType, size: SHORT_CLIP.length };
const ownersSlot = ({ people }) => people.owner.api.createUploadSlot(VOICE_SLOT);

export function signedLink(param: string, link: string) {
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

/** Refers to a text of `senderName`. Unlike a clip's file, its row comes back when the stage is reset. */
const createTextParams =
  (senderName: string) =>
  async ({ server, people, id }) => {
    const [text] = await server.database.query(
      `select id from messages where conversation_id = $1 and sender_id = $2 and kind = 'text'`,
      [id, people[senderName].id],
    );
    return { params: { id, messageId: text?.id ?? randomUUID() } };
  };

async function mailedCode({ server, people }) {
  const { email, api } = people.signedOut;
  await api.requestCode(email);
  return { body: { email, code: server.codeFor(email), deviceName: 'Pixel 8' } };
}

/**
 * Every route and socket event: what each of `ACTORS` gets, and a well-formed use of it, made from
 * the stage and a group's `id`. A row with `OUTSIDE` in it holds for both groups.
 */
const TABLE = [
  ['GET /health', ANYONE, nothing],
  ['GET /about', ANY_ACCOUNT, nothing],
  ['POST /auth/code', ANYONE, ({ people }) => ({ body: { email: people.owner.email } })],
  ['POST /auth/signin', ANYONE, mailedCode],
  ['POST /auth/signout', ANY_ACCOUNT, nothing],
  ['GET /me', ANY_ACCOUNT, nothing],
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
    THE_UPLOADER,
    async ({ people }) => ({ body: { avatarKey: await people.owner.upload('photo', PICTURE) } }),
  ],
  ['DELETE /me', ANY_ACCOUNT, nothing],
  ['GET /me/sessions', ANY_ACCOUNT, nothing],
  ['DELETE /me/other-sessions', ANY_ACCOUNT, nothing],

  ['POST /media', ANY_ACCOUNT, () => ({ body: VOICE_SLOT })],
  [
    'PUT /media/:key',
    ANYONE,
    async (stage) => ({
      ...signedLink('key', (await ownersSlot(stage)).uploadUrl),
      file: SHORT_CLIP,
    }),
  ],
  [
    'GET /media/:file',
    ANYONE,
    async ({ id, people }) =>
      signedLink('file', (await people.owner.api.history(id, {})).items[0].mediaUrl),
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
  ['GET /conversations', ANY_ACCOUNT, nothing],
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
  ['GET /conversations/:id', MEMBERS, inGroup()],
  ['GET /conversations/:id', THE_PAIR, inDirectChat()],
  [
    'PATCH /conversations/:id',
    OWNER,
    inGroup({ name: 'Ours', description: null, tags: ['taxi'], isPublic: false }),
  ],
  ['DELETE /conversations/:id', OWNER, inGroup()],
  [
    'GET /conversations/:id/messages',
    MEMBERS,
    ({ id }) => ({ params: { id }, query: { before: '9', limit: '5' } }),
  ],
  [
    'GET /conversations/:id/messages',
    THE_PAIR,
    (stage) => ({ ...inDirectChat()(stage), query: { after: '0' } }),
  ],
  ['DELETE /conversations/:id/messages/:messageId', OWNER, createTextParams('owner')],
  [
    'GET /conversations/:id/messages/:messageId/receipts',
    signedIn(OUTSIDE, OUTSIDE, unseen, unseen, unseen, yes),
    async (stage) => ({
      params: { id: stage.id, messageId: await getOwnersClipId(stage) },
      query: { limit: '3' },
    }),
  ],
  ['POST /conversations/:id/join', signedIn(unseen, unseen, yes, yes, yes, yes), inGroup()],
  [
    'POST /conversations/:id/join',
    signedIn(yes, 'removed', yes, yes, yes, yes),
    ({ groups }) => ({ params: { id: groups.public } }),
  ],
  ['GET /conversations/:id/join-code', ADMINS, inGroup()],
  ['POST /conversations/:id/join-code', ADMINS, inGroup()],
  ['DELETE /conversations/:id/join-code', ADMINS, inGroup()],
  ['POST /join-codes/preview', ANY_ACCOUNT, withJoinCode('private')],
  ['POST /join-codes/join', signedIn(yes, 'removed', yes, yes, yes, yes), withJoinCode('public')],
  ['GET /conversations/:id/members', MEMBERS, inGroup()],
  [
    'POST /conversations/:id/members',
    ADMINS,
    ({ id, people }) => ({ params: { id }, body: { userIds: [people.friend.id] } }),
  ],
  ['PATCH /conversations/:id/members/:userId', ADMINS, onBystander({ role: 'admin' })],
  [
    'PATCH /conversations/:id/members/:userId',
    MEMBERS,
    ({ id }) => ({ params: { id, userId: 'me' }, body: { muted: true, notice: null } }),
  ],
  ['DELETE /conversations/:id/members/:userId', ADMINS, onBystander()],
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
  ['GET /groups/:id', signedIn(...SIGNED_IN.map(() => unseen)), inGroup()],

  ['GET /contacts', ANY_ACCOUNT, nothing],
  [
    'POST /contacts',
    signedIn(yes, yes, yes, yes, yes, 'own_code'),
    ({ people }) => ({ body: { userCode: people.owner.user.userCode } }),
  ],
  [
    'POST /contacts',
    signedIn(no, no, yes, yes, yes, 'own_code'),
    ({ people }) => ({ body: { userId: people.owner.id } }),
  ],
  [
    'PATCH /contacts/:id',
    signedIn(unseen, unseen, unseen, unseen, unseen, yes),
    ({ request: { id } }) => ({ params: { id }, body: { status: 'accepted' } }),
  ],
  ['DELETE /contacts/:id', THE_PAIR, ({ contact: { id } }) => ({ params: { id } })],
  ['GET /blocks', ANY_ACCOUNT, nothing],
  ['POST /blocks', ANY_ACCOUNT, ({ people }) => ({ body: { userId: people.bystander.id } })],
  [
    'DELETE /blocks/:userId',
    ANY_ACCOUNT,
    ({ people }) => ({ params: { userId: people.blocked.id } }),
  ],
  [
    'POST /reports',
    signedIn(unseen, unseen, yes, yes, yes, 'invalid'),
    async (stage) => ({ body: { reason: 'abuse', messageId: await getOwnersClipId(stage) } }),
  ],
  [
    'POST /reports',
    signedIn(unseen, unseen, yes, yes, yes, yes),
    ({ people }) => ({ body: { reason: 'spam', userId: people.bystander.id } }),
  ],
  ['POST /reports', signedIn(unseen, unseen, yes, yes, yes, yes), aboutGroup({ reason: 'other' })],
  [
    'POST /reports',
    ANY_ACCOUNT,
    ({ groups }) => ({ body: { reason: 'violence', conversationId: groups.public } }),
  ],

  ['GET /me/shares', ANY_ACCOUNT, nothing],
  ['GET /conversations/:id/shares', MEMBERS, inGroup()],
  ['POST /conversations/:id/shares', MEMBERS, inGroup({ minutes: 60 })],
  ['PATCH /conversations/:id/shares', MEMBERS, inGroup(FIX)],
  ['DELETE /conversations/:id/shares', MEMBERS, inGroup()],
  ['POST /conversations/:id/call', THE_PAIR, inDirectChat()],
  [
    'POST /conversations/:id/call',
    NOBODY_PAST_A_BLOCK,
    ({ blockedChat: id }) => ({ params: { id } }),
  ],
  [
    'PATCH /conversations/:id/call',
    signedIn(unseen, unseen, unseen, no, unseen, yes),
    inDirectChat({ action: 'answer' }),
  ],

  ['send', MEMBERS, ({ id }) => message(id)],
  [
    'send',
    THE_PAIR,
    ({ contact }) => message(contact.conversationId, { kind: 'location', lat: 1, lng: 2 }),
  ],
  ['send', NOBODY_PAST_A_BLOCK, ({ blockedChat }) => message(blockedChat)],
  [
    'send',
    OWNER,
    async ({ id, people }) =>
      message(id, {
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
    THE_UPLOADER,
    async (stage) => ({
      body: { mediaKey: (await ownersSlot(stage)).mediaKey, offset: 0, bytes: Buffer.from('clip') },
    }),
  ],
  // Naming someone else's slot or clip is harmless: both act only on the caller's own.
  [
    'discard',
    ANY_ACCOUNT,
    async (stage) => ({ body: { mediaKey: (await ownersSlot(stage)).mediaKey } }),
  ],
  ['received', ANY_ACCOUNT, () => ({ body: { messageId: randomUUID() } })],
  // An id that the caller cannot see is ignored like an unknown one: see receipts.test.ts.
  [
    'heard',
    ANY_ACCOUNT,
    async (stage) => ({ body: { messageIds: [await getOwnersClipId(stage)] } }),
  ],
  ['presence.watch', MEMBERS, ({ id }) => ({ body: { scope: id } })],
  ['presence.watch', ANY_ACCOUNT, () => ({ body: { scope: 'contacts' } })],
  ['presence.watch', ANY_ACCOUNT, () => ({ body: { scope: null } })],
  ['read', MEMBERS, aboutGroup({ seq: 1 })],
  ['member.speaking', MEMBERS, aboutGroup({ speaking: false })],
  ['visibility', ANY_ACCOUNT, () => ({ body: { visible: true } })],
  ['location.update', MEMBERS, aboutGroup(FIX)],
  ['map.open', MEMBERS, aboutGroup({ subscriptionId: 1 })],
  ['map.close', ANY_ACCOUNT, () => ({ body: { subscriptionId: 1 } })],
];

export const ROWS = TABLE.map(([name, expected, use]) => ({
  name,
  expected,
  use,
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
