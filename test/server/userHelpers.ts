import sharp from 'sharp';
import { signIn } from '../support/people';
import { connectUser } from './groupHelpers';

export const PICTURE = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'blue' },
})
  .png()
  .toBuffer();
export const FIX = { lat: 47.2, lng: 11.4, accuracyM: 5, ageMs: 0 };

/** New people, each with an open socket. */
export const createConnectedUsers = (server, ...names: string[]) =>
  Promise.all(names.map(async (name) => connectUser(await signIn(server, name))));

/** Resolves with the response of `request`, or with its error body. */
export const getResponseOrError = (request: Promise<unknown>) =>
  request.catch((rejection) => rejection.toErrorBody());

/** Returns the events that `phone` receives while `work` runs. */
export async function captureEvents(phone, work: () => Promise<unknown>) {
  await phone.flushPendingEvents();
  const before = phone.events.length;
  await work();
  await phone.flushPendingEvents();
  return phone.events.slice(before);
}

/** Adds members who never sign in, faster than joining would. */
export const seedMembers = (server, groupId: string, count: number) =>
  server.database.query(
    `with extras as (
       insert into users (email, user_code, display_name, interest_tags)
       select gen_random_uuid(), gen_random_uuid(), 'Extra ' || n, '{gaming}' from generate_series(1, $2) n
       returning id
     ), counted as (update conversations set member_count = member_count + $2 where id = $1)
     insert into memberships (conversation_id, user_id) select $1, id from extras`,
    [groupId, count],
  );

export async function sharePin(person, conversationId: string) {
  await person.api.startShare(conversationId, { minutes: 15 });
  await person.api.updateSharedLocation(conversationId, FIX);
}

export const listVisibleShares = async (person, conversationId: string) =>
  (await person.api.listShares(conversationId)).items;
