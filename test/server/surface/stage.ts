import { createAcceptedContact, createTestGroup, signIn } from '../../support/people';
import { NO_LIMITS, startTestServer } from '../../support/server';
import { online } from '../crew';
import { PICTURE, sharePin } from '../social';

/** The owner has blocked `blocked`, who is still in both groups. `member` is the owner's contact. */
export const SIGNED_IN = ['stranger', 'removed', 'blocked', 'member', 'admin', 'owner'];
export const SECRET_WORDS = 'The key is under the mat';

async function castPeople(server) {
  const names = [...SIGNED_IN, 'signedOut', 'bystander', 'friend', 'asker'];
  const castOne = async (name) => [
    name,
    await signIn(server, name, { pushToken: `push-token-of-${name}` }),
  ];
  return Object.fromEntries(await Promise.all(names.map(castOne)));
}

async function busyGroup({ owner, admin, member, blocked, removed, bystander }, isPublic: boolean) {
  const { id } = await createTestGroup(owner, [admin, member, blocked, removed, bystander]);
  await owner.api.patchGroup(id, { isPublic });
  await owner.api.patchMember(id, admin.id, { role: 'admin' });
  for (const person of [owner, admin, member, blocked, removed]) await sharePin(person, id);
  await admin.api.deleteMembership(id, removed.id);
  const phone = await online(owner);
  await phone.talk(id);
  await phone.sendText(id, SECRET_WORDS);
  phone.close();
  return id;
}

/** Remembers every row, to tell whether any has changed and to put them all back. */
async function remember({ query }) {
  const tables = await query(
    `select table_name as name, string_agg(quote_ident(column_name), ',') as columns from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  const each = (statement, separator) =>
    tables.map(({ name, columns }) => statement(name, columns)).join(separator);
  await query(
    `create schema saved; ${each((name) => `create table saved.${name} as table ${name}`, ';')}`,
  );
  const refill = each(
    (name, columns) =>
      `${name}_again as (insert into ${name} (${columns}) select ${columns} from saved.${name})`,
    ',',
  );
  return {
    reset: () => query(`${each((name) => `delete from ${name}`, ';')}; with ${refill} select`),
    everyRow: () =>
      query(`${each((name) => `select ${name}::text from ${name}`, ' union ')} order by 1`),
  };
}

/** A server with a private group, a public one and a direct chat, and people in every standing to them. */
export async function setStage() {
  // Push tones would write to the database at moments of their own.
  const server = await startTestServer({ limits: NO_LIMITS, pushSender: undefined });
  const people = await castPeople(server);
  const { owner, member, blocked, friend, asker, signedOut } = people;
  await signedOut.api.signOut();
  await owner.api.patchAccount({ avatarKey: await owner.upload('photo', PICTURE) });
  const groups = { private: await busyGroup(people, false), public: await busyGroup(people, true) };

  for (const name of SIGNED_IN) await createAcceptedContact(people[name], friend);
  const contact = await createAcceptedContact(owner, member);
  await member.api.ring(contact.conversationId);
  await server.database.query(`update calls set expires_at = now() + interval '1 day'`);
  const request = await asker.api.createContactRequest({ userCode: owner.user.userCode });
  const { conversationId: blockedChat } = await createAcceptedContact(owner, blocked);
  await owner.api.block(blocked.id);
  await server.database.query(`update shares set expires_at = now() + interval '1 day'`);
  return {
    server,
    people,
    groups,
    contact,
    request,
    blockedChat,
    ...(await remember(server.database)),
  };
}
