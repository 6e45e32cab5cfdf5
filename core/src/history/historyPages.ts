import { isVisible, PAGE_SIZE } from '@farhail/protocol';
import type { Api } from '../net/api';
import type { HistoryPage } from './history';

const FORWARD_PAGE_SIZE = 100;

interface PageRequest {
  api: Api;
  conversationId: string;
  signal: AbortSignal;
}

/** Fetches the page before `before`, or the newest. Continues past pages of only hidden messages. */
export async function fetchPageBefore(
  request: PageRequest,
  before?: number,
  limit?: number,
): Promise<HistoryPage> {
  const { api, conversationId, signal } = request;
  const { items, next } = await api.getHistory(conversationId, { before, limit }, signal);
  const messages = items.filter(isVisible);
  const lastSeq = before === undefined ? (items.at(-1)?.seq ?? 0) : before - 1;
  if (messages.length > 0 || next === null) return { messages, firstSeq: next ?? 0, lastSeq };
  return { ...(await fetchPageBefore(request, next, PAGE_SIZE.maxMessages)), lastSeq };
}

/** Fetches the page that starts at `firstSeq`. */
export async function fetchPageFrom(request: PageRequest, firstSeq: number): Promise<HistoryPage> {
  const { api, conversationId, signal } = request;
  const query = { after: firstSeq - 1, limit: FORWARD_PAGE_SIZE };
  const { items } = await api.getHistory(conversationId, query, signal);
  return { messages: items.filter(isVisible), firstSeq, lastSeq: items.at(-1)?.seq ?? firstSeq };
}
