import {
  ApiError,
  SECOND,
  SIGN_IN_CODE,
  type Account,
  type AccountPatch,
  type CallReply,
  type ClipReceipts,
  type Contact,
  type ContactAnswer,
  type ContactRequest,
  type Conversation,
  type LocationFix,
  type GroupCreation,
  type GroupPage,
  type GroupPatch,
  type GroupPreview,
  type GroupQuery,
  type HistoryEntry,
  type HistoryQuery,
  type AccountShare,
  type LocationShare,
  type Member,
  type MemberPatch,
  type Page,
  type PublicProfile,
  type QuickCall,
  type Session,
  type ShareRequest,
  type UploadSlot,
  type SlotRequest,
  type SyncRequest,
  type SyncResponse,
  type WireBytes,
} from '@farhail/protocol';
import { getUnauthorizedReason, parseResponse } from './responses';
import type { HttpRequest, Transport, UnauthorizedReason } from './transport';

const TIMEOUT_MS = 15 * SECOND;
// A long list needs this much on a 2G link.
const LIST_TIMEOUT_MS = 60 * SECOND;
// The server responds once the mail is sent or has timed out.
const CODE_REQUEST_TIMEOUT_MS = SIGN_IN_CODE.mailTimeoutMs + 5 * SECOND;

export type Api = ReturnType<typeof createApi>;

export interface Credentials {
  token: string;
  onUnauthorized(reason: UnauthorizedReason): void;
}

/** Every REST route. Each call rejects with an `ApiError` or `NetworkError`. */
export function createApi(transport: Transport, credentials?: Credentials) {
  async function call<Reply = void>(
    method: HttpRequest['method'],
    path: string,
    options?: Partial<HttpRequest>,
  ): Promise<Reply> {
    const token = credentials?.token;
    try {
      return parseResponse(
        await transport.request({ method, path, token, timeoutMs: TIMEOUT_MS, ...options }),
      ) as Reply;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthorized')
        credentials?.onUnauthorized(getUnauthorizedReason(error));
      throw error;
    }
  }
  const list = <Reply>(path: string, options?: Partial<HttpRequest>) =>
    call<Reply>('GET', path, { timeoutMs: LIST_TIMEOUT_MS, ...options });

  return {
    resolve: (url: string) => transport.resolve(url),

    requestCode: (email: string) =>
      call('POST', '/auth/code', { body: { email }, timeoutMs: CODE_REQUEST_TIMEOUT_MS }),
    signIn: (email: string, code: string) =>
      call<Session>('POST', '/auth/signin', { body: { email, code } }),
    signOut: () => call('POST', '/auth/signout'),
    account: () => call<Account>('GET', '/me'),
    patchAccount: (body: AccountPatch) => call<Account>('PATCH', '/me', { body }),
    deleteAccount: () => call('DELETE', '/me'),

    sync: (body: SyncRequest, signal?: AbortSignal) =>
      call<SyncResponse>('POST', '/sync', { body, signal, timeoutMs: LIST_TIMEOUT_MS }),
    conversations: (signal?: AbortSignal) => list<Page<Conversation>>('/conversations', { signal }),
    conversation: (id: string) => call<Conversation>('GET', `/conversations/${id}`),
    createGroupConversation: (body: GroupCreation) =>
      call<Conversation>('POST', '/conversations', { body }),
    patchGroup: (id: string, body: GroupPatch) =>
      call<Conversation>('PATCH', `/conversations/${id}`, { body }),
    deleteGroup: (id: string) => call('DELETE', `/conversations/${id}`),
    join: (id: string) => call<Conversation>('POST', `/conversations/${id}/join`),
    history: (id: string, query: Partial<HistoryQuery>, signal?: AbortSignal) =>
      list<Page<HistoryEntry, number>>(`/conversations/${id}/messages`, { query, signal }),
    getReceipts: (id: string, messageId: string, limit?: number) =>
      list<ClipReceipts>(`/conversations/${id}/messages/${messageId}/receipts`, {
        query: { limit },
      }),

    /** Everyone: the owner, then admins, then by time of joining. */
    members: (id: string) => list<Page<Member>>(`/conversations/${id}/members`),
    invite: (id: string, userIds: string[]) =>
      call<Conversation>('POST', `/conversations/${id}/members`, { body: { userIds } }),
    patchMember: (id: string, userId: string, body: MemberPatch) =>
      call<Conversation>('PATCH', `/conversations/${id}/members/${userId}`, { body }),
    /** With your own id, this is leaving. */
    deleteMembership: (id: string, userId: string) =>
      call('DELETE', `/conversations/${id}/members/${userId}`),

    findGroups: ({ tags, ...query }: Partial<GroupQuery>, signal?: AbortSignal) =>
      call<GroupPage>('GET', '/groups', { query: { ...query, tags: tags?.join(',') }, signal }),
    previewGroup: (id: string) => call<GroupPreview>('GET', `/groups/${id}`),

    contacts: () => list<Page<Contact>>('/contacts'),
    createContactRequest: (body: ContactRequest) => call<Contact>('POST', '/contacts', { body }),
    respondToContactRequest: (id: string, body: ContactAnswer) =>
      call('PATCH', `/contacts/${id}`, { body }),
    /** Removes a contact, or takes back your own request. */
    deleteContact: (id: string) => call('DELETE', `/contacts/${id}`),
    blocks: () => list<Page<PublicProfile>>('/blocks'),
    block: (userId: string) => call('POST', '/blocks', { body: { userId } }),
    unblock: (userId: string) => call('DELETE', `/blocks/${userId}`),

    createUploadSlot: (body: SlotRequest, signal?: AbortSignal) =>
      call<UploadSlot>('POST', '/media', { body, signal }),
    download: async (url: string, timeoutMs: number, signal?: AbortSignal) =>
      new Uint8Array(
        await call<WireBytes>('GET', url, { token: undefined, binary: true, timeoutMs, signal }),
      ),

    shares: (id: string) => list<Page<LocationShare>>(`/conversations/${id}/shares`),
    listAccountShares: () => call<Page<AccountShare>>('GET', '/me/shares'),
    startShare: (id: string, body: ShareRequest) =>
      call<LocationShare>('POST', `/conversations/${id}/shares`, { body }),
    /** The same as the `location.update` event, for when there is no socket. */
    updateSharedLocation: (id: string, body: LocationFix) =>
      call('PATCH', `/conversations/${id}/shares`, { body }),
    stopShare: (id: string) => call('DELETE', `/conversations/${id}/shares`),

    ring: (id: string) => call<QuickCall>('POST', `/conversations/${id}/call`),
    replyToCall: (id: string, body: CallReply) =>
      call<QuickCall>('PATCH', `/conversations/${id}/call`, { body }),
  };
}
