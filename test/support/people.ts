import { randomUUID } from 'node:crypto';
import { createApi, createServerTransport } from '@farhail/core';
import {
  ApiError,
  type Account,
  type AccountPatch,
  type GroupCreation,
  type MediaKind,
} from '@farhail/protocol';
import { connectPhone } from './phone';

/** The in-process server or the built one. */
interface Server {
  url: string;
  getSignInCode(email: string): string | undefined;
}

export type TestPerson = ReturnType<typeof createTestPerson>;

/** Sends any request, for tests of the status or of input that `api` would not send. */
export async function rawRequest(
  url: string,
  method: string,
  path: string,
  { token, body, headers }: { token?: string; body?: unknown; headers?: object } = {},
) {
  const response = await fetch(url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** Returns API helpers for a session at `url`, which may be a proxy or a second server. */
export function createTestPerson(url: string, { token, user }: { token: string; user: Account }) {
  const api = createApi(createServerTransport(url), { token, onUnauthorized() {} });
  return {
    id: user.id,
    email: user.email,
    token,
    user,
    api,
    request: (method: string, path: string, body?: unknown) =>
      rawRequest(url, method, path, { token, body }),
    connect: () => connectPhone(url, token),

    /** Uploads with a slot and a `PUT`. Resolves with the media key, or rejects with an `ApiError`. */
    async upload(kind: MediaKind, bytes: Uint8Array) {
      const { mediaKey, uploadUrl } = await api.createUploadSlot({
        kind,
        contentType: 'application/octet-stream',
      });
      const response = await fetch(url + uploadUrl, { method: 'PUT', body: bytes });
      if (!response.ok) throw ApiError.from((await response.json()).error);
      return mediaKey;
    },
  };
}

/**
 * Signs in by mailed code. Given a name, it sets up the profile and accepts the community rules.
 * The same `email` again is a second phone.
 */
export async function signIn(
  server: Server,
  displayName?: string,
  { email = `${randomUUID()}@example.com`, ...profile }: AccountPatch & { email?: string } = {},
) {
  const anonymousApi = createApi(createServerTransport(server.url));
  await anonymousApi.requestCode(email);
  const person = createTestPerson(
    server.url,
    await anonymousApi.signIn(email, server.getSignInCode(email)),
  );
  if (!displayName) return person;
  return {
    ...person,
    user: await person.api.patchAccount({ displayName, hasAcceptedRules: true, ...profile }),
  };
}

/** Creates a public group that `members` have joined. Resolves with the owner's view of it. */
export async function createTestGroup(
  owner: TestPerson,
  members: TestPerson[] = [],
  details: Partial<GroupCreation> = {},
) {
  const { id } = await owner.api.createGroupConversation({
    name: 'Fleet North',
    tags: [],
    isPublic: true,
    ...details,
  });
  for (const member of members) await member.api.joinGroup(id);
  return owner.api.getConversation(id);
}

/** Connects two users. Resolves with the contact as `addressee` lists it, with `conversationId`. */
export async function createAcceptedContact(requester: TestPerson, addressee: TestPerson) {
  await requester.api.createContactRequest({ userCode: addressee.user.userCode });
  return addressee.api.createContactRequest({ userCode: requester.user.userCode });
}
