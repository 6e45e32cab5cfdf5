import { readFile } from 'node:fs/promises';
import type { ClientSession } from '@farhail/core';
import clips from './clips/index.json' with { type: 'json' };
import { DEMO_CHATS, DEMO_GROUPS, type DemoGroup, type DemoLine } from './conversations';
import { signInMember } from './member';
import { DEMO_PEOPLE, type DemoLogin } from './people';

type SessionsByLogin = Record<DemoLogin, ClientSession>;

function waitUntilOutboxDrained({ outbox }: ClientSession): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = outbox.state.subscribe(({ items: [unsent] }) => {
      if (unsent && !unsent.failure) return;
      unsubscribe();
      if (unsent?.failure) reject(new Error(unsent.failure));
      else resolve();
    });
  });
}

async function sendLine(
  sessions: SessionsByLogin,
  conversationId: string,
  [speaker, content]: DemoLine,
) {
  const { outbox } = sessions[speaker];
  const drained = waitUntilOutboxDrained(sessions[speaker]);
  if (typeof content === 'string') {
    await outbox.addText(conversationId, content);
  } else {
    const bytes = await readFile(new URL(`clips/${content.clip}.m4a`, import.meta.url));
    await outbox.addClip(conversationId, { ...clips[content.clip], bytes, stream: null });
  }
  await drained;
}

/** Makes two users contacts, and returns their direct conversation. */
async function createContact(one: ClientSession, other: ClientSession) {
  const requestContact = (from: ClientSession, to: ClientSession) =>
    from.api.createContactRequest({ userCode: to.profile.state.getState().userCode });
  const { items } = await one.api.listContacts();
  const known =
    items.find(({ person }) => person.id === other.userId) ?? (await requestContact(one, other));
  const { conversationId } = known.conversationId ? known : await requestContact(other, one);
  return one.api.getConversation(conversationId ?? '');
}

async function seedGroup(sessions: SessionsByLogin, { members, lines, ...details }: DemoGroup) {
  const [owner, ...others] = members;
  const { api } = sessions[owner];
  const group =
    (await api.listConversations()).items.find(({ name }) => name === details.name) ??
    (await api.createGroupConversation({ ...details, isPublic: true }));
  for (const login of others.slice(group.memberCount - 1))
    await sessions[login].api.joinGroup(group.id);
  for (const line of lines.slice(group.lastSeq)) await sendLine(sessions, group.id, line);
}

async function seedConversations(sessions: SessionsByLogin) {
  for (const group of DEMO_GROUPS) await seedGroup(sessions, group);
  for (const { to, line } of DEMO_CHATS) {
    const { id, lastSeq } = await createContact(sessions[line[0]], sessions[to]);
    if (!lastSeq) await sendLine(sessions, id, line);
  }
}

/**
 * Makes the demo people and groups through the API, once. Each step skips what is already there, so
 * a run that was stopped goes on at the next start. Echo's interest comes last, and marks the end.
 */
export async function seedOnce(serverUrl: string, echo: ClientSession): Promise<void> {
  if (echo.profile.state.getState().interestTags.length) return;
  const sessions = { echo } as SessionsByLogin;
  try {
    for (const login of Object.keys(DEMO_PEOPLE) as DemoLogin[]) {
      sessions[login] ??= await signInMember(login, serverUrl);
      await sessions[login].profile.save(DEMO_PEOPLE[login]);
    }
    await seedConversations(sessions);
    await echo.profile.save({ interestTags: ['music'] });
  } finally {
    for (const session of Object.values(sessions)) if (session !== echo) await session.close();
  }
}
