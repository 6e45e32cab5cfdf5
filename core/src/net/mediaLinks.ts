import { isVisible, ApiError, type Message } from '@farhail/protocol';
import type { Api } from './api';

/** Fetches the message again for new signed URLs, which expire after an hour. */
export async function refreshSignedUrls(
  api: Api,
  { id, conversationId, seq }: Pick<Message, 'id' | 'conversationId' | 'seq'>,
  signal?: AbortSignal,
): Promise<Message> {
  const { items } = await api.getHistory(conversationId, { after: seq - 1, limit: 1 }, signal);
  const message = items.filter(isVisible).find((item) => item.id === id);
  if (!message) throw new ApiError('not_found', 'This message is no longer available.');
  return message;
}
