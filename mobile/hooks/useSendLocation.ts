import { useClientSession } from '../context/clientSession';

/** Sends where the phone is now, asking for permission first. A rejection says what went wrong. */
export function useSendLocation(conversationId: string): () => Promise<void> {
  const { locationTracker, outbox } = useClientSession();
  return async () => outbox.addLocation(conversationId, await locationTracker.locate());
}
