import {
  ApiError,
  SECOND,
  SIGN_IN_CODE,
  type Account,
  type AccountPatch,
  type ActiveJoinCode,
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
  type JoinCodePreview,
  type JoinCodeStatus,
  type AccountShare,
  type LocationShare,
  type Member,
  type MemberPatch,
  type MemberRemovalQuery,
  type Page,
  type PublicProfile,
  type QuickCall,
  type ReportReceipt,
  type ReportRequest,
  type ServerInfo,
  type Session,
  type SessionSummary,
  type ShareRequest,
  type UploadSlot,
  type SlotRequest,
  type SyncRequest,
  type SyncResponse,
  type WireBytes,
} from '@farhail/protocol';
import { getUnauthorizedReason, parseResponse } from './responses';
import type { HttpRequest, Transport, UnauthorizedReason } from './transport';

const REQUEST_TIMEOUT_MS = 15 * SECOND;
// A long list needs this much on a 2G link.
const LIST_TIMEOUT_MS = 60 * SECOND;
const BULK_DELETION_TIMEOUT_MS = 60 * SECOND;
// The server responds once the mail is sent or has timed out.
const CODE_REQUEST_TIMEOUT_MS = SIGN_IN_CODE.mailTimeoutMs + 5 * SECOND;

export type Api = ReturnType<typeof createApi>;

export interface Credentials {
  token: string;
  onUnauthorized(reason: UnauthorizedReason): void;
}

/** Every REST route. Each call rejects with an `ApiError` or `NetworkError`. */
export function createApi(transport: Transport, credentials?: Credentials) {
  async function sendRequest<ResponseBody = void>(
    method: HttpRequest['method'],
    path: string,
    options?: Partial<HttpRequest>,
  ): Promise<ResponseBody> {
    const token = credentials?.token;
    try {
      return parseResponse(
        await transport.request({ method, path, token, timeoutMs: REQUEST_TIMEOUT_MS, ...options }),
      ) as ResponseBody;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthorized')
        credentials?.onUnauthorized(getUnauthorizedReason(error));
      throw error;
    }
  }
  const fetchList = <ResponseBody>(path: string, options?: Partial<HttpRequest>) =>
    sendRequest<ResponseBody>('GET', path, { timeoutMs: LIST_TIMEOUT_MS, ...options });

  return {
    resolveUrl: (url: string) => transport.resolveUrl(url),

    requestCode: (email: string) =>
      sendRequest('POST', '/auth/code', { body: { email }, timeoutMs: CODE_REQUEST_TIMEOUT_MS }),
    signIn: (email: string, code: string, deviceName?: string) =>
      sendRequest<Session>('POST', '/auth/signin', { body: { email, code, deviceName } }),
    signOut: () => sendRequest('POST', '/auth/signout'),
    getAccount: () => sendRequest<Account>('GET', '/me'),
    patchAccount: (body: AccountPatch) => sendRequest<Account>('PATCH', '/me', { body }),
    deleteAccount: () => sendRequest('DELETE', '/me'),
    listSessions: () => fetchList<Page<SessionSummary>>('/me/sessions'),
    deleteOtherSessions: () => sendRequest('DELETE', '/me/other-sessions'),
    getServerInfo: () => sendRequest<ServerInfo>('GET', '/about'),

    syncConversations: (body: SyncRequest, signal?: AbortSignal) =>
      sendRequest<SyncResponse>('POST', '/sync', { body, signal, timeoutMs: LIST_TIMEOUT_MS }),
    listConversations: (signal?: AbortSignal) =>
      fetchList<Page<Conversation>>('/conversations', { signal }),
    getConversation: (id: string) => sendRequest<Conversation>('GET', `/conversations/${id}`),
    createGroupConversation: (body: GroupCreation) =>
      sendRequest<Conversation>('POST', '/conversations', { body }),
    patchGroup: (id: string, body: GroupPatch) =>
      sendRequest<Conversation>('PATCH', `/conversations/${id}`, { body }),
    deleteGroup: (id: string) => sendRequest('DELETE', `/conversations/${id}`),
    joinGroup: (id: string) => sendRequest<Conversation>('POST', `/conversations/${id}/join`),
    getHistory: (id: string, query: Partial<HistoryQuery>, signal?: AbortSignal) =>
      fetchList<Page<HistoryEntry, number>>(`/conversations/${id}/messages`, { query, signal }),
    deleteMessage: (id: string, messageId: string) =>
      sendRequest('DELETE', `/conversations/${id}/messages/${messageId}`),
    getReceipts: (id: string, messageId: string, limit?: number) =>
      fetchList<ClipReceipts>(`/conversations/${id}/messages/${messageId}/receipts`, {
        query: { limit },
      }),

    /** Returns all members: the owner, then admins, then the rest by join time. */
    listMembers: (id: string) => fetchList<Page<Member>>(`/conversations/${id}/members`),
    inviteMembers: (id: string, userIds: string[]) =>
      sendRequest<Conversation>('POST', `/conversations/${id}/members`, { body: { userIds } }),
    patchMember: (id: string, userId: string, body: MemberPatch) =>
      sendRequest<Conversation>('PATCH', `/conversations/${id}/members/${userId}`, { body }),
    /** With the user's own `userId`, leaves the group. */
    deleteMembership: (id: string, userId: string, query?: MemberRemovalQuery) =>
      sendRequest('DELETE', `/conversations/${id}/members/${userId}`, {
        query,
        timeoutMs: query?.deleteMessages ? BULK_DELETION_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      }),

    getJoinCode: (id: string) =>
      sendRequest<JoinCodeStatus>('GET', `/conversations/${id}/join-code`),
    /** Returns the active code if there is one. */
    createJoinCode: (id: string) =>
      sendRequest<ActiveJoinCode>('POST', `/conversations/${id}/join-code`),
    deleteJoinCode: (id: string) => sendRequest('DELETE', `/conversations/${id}/join-code`),
    previewJoinCode: (joinCode: string) =>
      sendRequest<JoinCodePreview>('POST', '/join-codes/preview', { body: { joinCode } }),
    joinByCode: (joinCode: string) =>
      sendRequest<Conversation>('POST', '/join-codes/join', { body: { joinCode } }),

    findGroups: ({ tags, ...query }: Partial<GroupQuery>, signal?: AbortSignal) =>
      sendRequest<GroupPage>('GET', '/groups', {
        query: { ...query, tags: tags?.join(',') },
        signal,
      }),
    previewGroup: (id: string) => sendRequest<GroupPreview>('GET', `/groups/${id}`),

    listContacts: () => fetchList<Page<Contact>>('/contacts'),
    createContactRequest: (body: ContactRequest) =>
      sendRequest<Contact>('POST', '/contacts', { body }),
    respondToContactRequest: (id: string, body: ContactAnswer) =>
      sendRequest('PATCH', `/contacts/${id}`, { body }),
    /** Removes a contact, or cancels an outgoing request. */
    deleteContact: (id: string) => sendRequest('DELETE', `/contacts/${id}`),
    listBlocks: () => fetchList<Page<PublicProfile>>('/blocks'),
    blockUser: (userId: string) => sendRequest('POST', '/blocks', { body: { userId } }),
    unblockUser: (userId: string) => sendRequest('DELETE', `/blocks/${userId}`),
    createReport: (body: ReportRequest) => sendRequest<ReportReceipt>('POST', '/reports', { body }),

    createUploadSlot: (body: SlotRequest, signal?: AbortSignal) =>
      sendRequest<UploadSlot>('POST', '/media', { body, signal }),
    downloadMedia: async (url: string, timeoutMs: number, signal?: AbortSignal) =>
      new Uint8Array(
        await sendRequest<WireBytes>('GET', url, {
          token: undefined,
          binary: true,
          timeoutMs,
          signal,
        }),
      ),

    listShares: (id: string) => fetchList<Page<LocationShare>>(`/conversations/${id}/shares`),
    listAccountShares: () => sendRequest<Page<AccountShare>>('GET', '/me/shares'),
    startShare: (id: string, body: ShareRequest) =>
      sendRequest<LocationShare>('POST', `/conversations/${id}/shares`, { body }),
    /** The same as the `location.update` event, for when there is no socket. */
    updateSharedLocation: (id: string, body: LocationFix) =>
      sendRequest('PATCH', `/conversations/${id}/shares`, { body }),
    stopShare: (id: string) => sendRequest('DELETE', `/conversations/${id}/shares`),

    startQuickCall: (id: string) => sendRequest<QuickCall>('POST', `/conversations/${id}/call`),
    replyToCall: (id: string, body: CallReply) =>
      sendRequest<QuickCall>('PATCH', `/conversations/${id}/call`, { body }),
  };
}
