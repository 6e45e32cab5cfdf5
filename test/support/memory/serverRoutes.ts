import type { HttpRequest } from '@farhail/core';
import { ERROR_STATUS, ApiError, HistoryQuery, SlotRequest, SyncRequest } from '@farhail/protocol';
import type { MemoryServer } from './server';
import { buildSyncResponse } from './serverSync';

export const createErrorResponse = (apiError: ApiError) => ({
  status: ERROR_STATUS[apiError.code],
  data: { error: apiError.toErrorBody() },
});

const toQueryStrings = (query: HttpRequest['query'] = {}) =>
  Object.fromEntries(Object.entries(query).map(([name, value]) => [name, value?.toString()]));

/** Handles the routes that the core calls. */
export function handleRequest(server: MemoryServer, request: HttpRequest) {
  try {
    for (const [route, handleRoute] of Object.entries(createRoutes(server, request))) {
      const pattern = `^${route.replace(/:\w+/g, '([^/]+)')}$`;
      const match = `${request.method} ${request.path}`.match(pattern);
      if (!match) continue;
      const data = handleRoute(match[1], match[2]);
      return { status: data === undefined ? 204 : 200, data };
    }
    throw new ApiError('not_found', 'There is no such route.');
  } catch (error) {
    if (error instanceof ApiError) return createErrorResponse(error);
    throw error;
  }
}

function createRoutes(
  server: MemoryServer,
  { token = '', query, body }: HttpRequest,
): Record<string, (...params: string[]) => unknown> {
  const fields = body as { email: string; name: string; muted: boolean };

  function requireUserId() {
    const userId = server.tokens.get(token);
    if (!userId) throw new ApiError('unauthorized', 'Sign in again.');
    return userId;
  }

  function revokeToken() {
    requireUserId();
    server.tokens.delete(token);
  }

  return {
    'GET /media/:key/:expiry'(key, expiry) {
      if (Number(expiry) < server.clock.now())
        throw new ApiError('bad_link', 'The link has expired.');
      if (!server.media.has(key) || server.revokedMediaKeys.has(key))
        throw new ApiError('not_found', 'The file is gone.');
      return server.media.get(key);
    },
    'POST /media'() {
      SlotRequest.parse(body);
      const mediaKey = requireUserId() && server.createId();
      server.slots.add(mediaKey);
      return { mediaKey, uploadUrl: `/media/${mediaKey}` };
    },
    'POST /sync': () => buildSyncResponse(server, requireUserId(), SyncRequest.parse(body)),
    'GET /conversations': () => ({ items: server.listViews(requireUserId()), next: null }),
    'GET /conversations/:id': (id) => server.getConversationView(id, requireUserId()),
    'GET /conversations/:id/messages': (id) =>
      getHistoryPage(server, id, requireUserId(), HistoryQuery.parse(toQueryStrings(query))),
    'DELETE /conversations/:id/messages/:messageId': (id, messageId) =>
      server.deleteMessages(server.listMessages(id).find((message) => message.id === messageId)!),
    'POST /conversations': () =>
      server.getConversationView(
        server.insertGroup(fields.name, [requireUserId()]),
        requireUserId(),
      ),
    'POST /conversations/:id/join'(id) {
      server.addMembership(id, requireUserId());
      return server.getConversationView(id, requireUserId());
    },
    'PATCH /conversations/:id/members/:me'(id) {
      server.setMuted(id, requireUserId(), fields.muted);
      return server.getConversationView(id, requireUserId());
    },
    'DELETE /conversations/:id/members/:me': (id) =>
      server.removeMembership(id, requireUserId(), 'left'),
    'POST /auth/code'() {},
    'POST /auth/signin'() {
      const user = server.accounts.get(server.getOrCreateUser(fields.email.split('@')[0]))!;
      const session = { token: server.createId(), user };
      server.tokens.set(session.token, user.id);
      return session;
    },
    'POST /auth/signout': revokeToken,
    'GET /me': () => server.accounts.get(requireUserId()),
    'GET /me/shares': () => ({ items: [], next: null }),
    'PATCH /me': () => server.accounts.get(requireUserId()),
    'DELETE /me': revokeToken,
  };
}

function getHistoryPage(
  server: MemoryServer,
  id: string,
  userId: string,
  { after, before = Infinity, limit }: HistoryQuery,
) {
  const { messages, firstSeq } = server.getMembership(id, userId).group;
  const range = messages.filter(({ seq }) => seq >= firstSeq && seq > (after ?? 0) && seq < before);
  const page = after === undefined ? range.slice(-limit) : range.slice(0, limit);
  return {
    items: page.map((message) => server.getHistoryEntry(userId, message)),
    next: range.length > limit ? page.at(after === undefined ? 0 : -1)!.seq : null,
  };
}
