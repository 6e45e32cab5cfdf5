import { createAcceptedContact, createTestGroup, signIn } from '../../support/people';
import { NO_LIMITS, startTestServer } from '../../support/server';
import { connectUser } from '../groupHelpers';
import { PICTURE, sharePin } from '../userHelpers';

/** The owner has blocked `blocked`, who is still in both groups. `member` is the owner's contact. */
export const SIGNED_IN = ['stranger', 'removed', 'blocked', 'member', 'admin', 'owner'];
export const SECRET_TEXT = 'The key is under the mat';

async function createUsers(server) {
  const names = [...SIGNED_IN, 'signedOut', 'bystander', 'friend', 'requester'];
  const createUserEntry = async (name) => [
    name,
    await signIn(server, name, { pushToken: `push-token-of-${name}` }),
  ];
  return Object.fromEntries(await Promise.all(names.map(createUserEntry)));
}

async function createActiveGroup(
  { owner, admin, member, blocked, removed, bystander },
  isPublic: boolean,
) {
  const { id } = await createTestGroup(owner, [admin, member, blocked, removed, bystander]);
  await owner.api.patchGroup(id, { isPublic });
  await owner.api.patchMember(id, admin.id, { role: 'admin' });
  for (const person of [owner, admin, member, blocked, removed]) await sharePin(person, id);
  await admin.api.deleteMembership(id, removed.id);
  const phone = await connectUser(owner);
  await phone.talk(id);
  await phone.sendText(id, SECRET_TEXT);
  phone.close();
  return id;
}

/** Copies every row, so that a test can detect changes and restore the database. */
async function createDatabaseSnapshot({ query }) {
  const tables = await query(
    `select table_name as name, string_agg(quote_ident(column_name), ',') as columns from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  const joinStatements = (createStatement, separator) =>
    tables.map(({ name, columns }) => createStatement(name, columns)).join(separator);
  await query(
    `create schema saved; ${joinStatements((name) => `create table saved.${name} as table ${name}`, ';')}`,
  );
  const restoreStatements = joinStatements(
    (name, columns) =>
      `${name}_again as (insert into ${name} (${columns}) select ${columns} from saved.${name})`,
    ',',
  );
  return {
    reset: () =>
      query(
        `${joinStatements((name) => `delete from ${name}`, ';')}; with ${restoreStatements} select`,
      ),
    listAllRows: () =>
      query(
        `${joinStatements((name) => `select ${name}::text from ${name}`, ' union ')} order by 1`,
      ),
  };
}

/** A server with a private group, a public one and a direct chat, and a user in each relation to them. */
export async function createScenario() {
  // Pushes would write to the database at unpredictable times.
  const server = await startTestServer({ limits: NO_LIMITS, pushSender: undefined });
  const people = await createUsers(server);
  const { owner, member, blocked, friend, requester, signedOut } = people;
  await signedOut.api.signOut();
  await owner.api.patchAccount({ avatarKey: await owner.upload('photo', PICTURE) });
  const groups = {
    private: await createActiveGroup(people, false),
    public: await createActiveGroup(people, true),
  };

  for (const name of SIGNED_IN) await createAcceptedContact(people[name], friend);
  const contact = await createAcceptedContact(owner, member);
  await member.api.startQuickCall(contact.conversationId);
  await server.database.query(`update calls set expires_at = now() + interval '1 day'`);
  const request = await requester.api.createContactRequest({ userCode: owner.user.userCode });
  const { conversationId: blockedChat } = await createAcceptedContact(owner, blocked);
  await owner.api.blockUser(blocked.id);
  await server.database.query(`update shares set expires_at = now() + interval '1 day'`);
  return {
    server,
    people,
    groups,
    contact,
    request,
    blockedChat,
    ...(await createDatabaseSnapshot(server.database)),
  };
}
