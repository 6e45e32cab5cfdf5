import { readFile } from 'node:fs/promises';
import type { ClientSession } from '@farhail/core';
import clips from './clips/index.json' with { type: 'json' };
import { DEMO_CHATS, DEMO_GROUPS, type DemoGroup, type DemoLine } from './conversations';
import { signInMember } from './member';
import { DEMO_PEOPLE, type DemoLogin } from './people';

type Cast = Record<DemoLogin, ClientSession>;

function outboxDrained({ outbox }: ClientSession): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = outbox.state.subscribe(({ items: [unsent] }) => {
      if (unsent && !unsent.failure) return;
      unsubscribe();
      if (unsent?.failure) reject(new Error(unsent.failure));
      else resolve();
    });
  });
}

async function say(cast: Cast, conversationId: string, [speaker, said]: DemoLine) {
  const { outbox } = cast[speaker];
  const drained = outboxDrained(cast[speaker]);
  if (typeof said === 'string') {
    await outbox.addText(conversationId, said);
  } else {
    const bytes = await readFile(new URL(`clips/${said.clip}.m4a`, import.meta.url));
    await outbox.addClip(conversationId, { ...clips[said.clip], bytes, stream: null });
  }
  await drained;
}

/** Makes two people contacts, and gives their direct conversation. */
async function introduce(one: ClientSession, other: ClientSession) {
  const ask = (from: ClientSession, to: ClientSession) =>
    from.api.createContactRequest({ userCode: to.profile.state.getState().userCode });
  const { items } = await one.api.contacts();
  const known = items.find(({ person }) => person.id === other.userId) ?? (await ask(one, other));
  const { conversationId } = known.conversationId ? known : await ask(other, one);
  return one.api.conversation(conversationId ?? '');
}

async function found(cast: Cast, { members, lines, ...details }: DemoGroup) {
  const [owner, ...others] = members;
  const { api } = cast[owner];
  const group =
    (await api.conversations()).items.find(({ name }) => name === details.name) ??
    (await api.createGroupConversation({ ...details, isPublic: true }));
  for (const login of others.slice(group.memberCount - 1)) await cast[login].api.join(group.id);
  for (const line of lines.slice(group.lastSeq)) await say(cast, group.id, line);
}

async function populate(cast: Cast) {
  for (const group of DEMO_GROUPS) await found(cast, group);
  for (const { to, line } of DEMO_CHATS) {
    const { id, lastSeq } = await introduce(cast[line[0]], cast[to]);
    if (!lastSeq) await say(cast, id, line);
  }
}

/**
 * Makes the demo people and groups through the API, once. Each step skips what is already there, so
 * a run that was stopped goes on at the next start. Echo's interest comes last, and marks the end.
 */
export async function seedOnce(serverUrl: string, echo: ClientSession): Promise<void> {
  if (echo.profile.state.getState().interestTags.length) return;
  const cast = { echo } as Cast;
  try {
    for (const login of Object.keys(DEMO_PEOPLE) as DemoLogin[]) {
      cast[login] ??= await signInMember(login, serverUrl);
      await cast[login].profile.save(DEMO_PEOPLE[login]);
    }
    await populate(cast);
    await echo.profile.save({ interestTags: ['music'] });
  } finally {
    for (const session of Object.values(cast)) if (session !== echo) await session.close();
  }
}
