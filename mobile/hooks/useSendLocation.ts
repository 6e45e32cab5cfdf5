import { useRadio } from '../context/radio';

/** Sends where the phone is now, asking for permission first. A rejection says what went wrong. */
export function useSendLocation(conversationId: string): () => Promise<void> {
  const { whereabouts, outbox } = useRadio();
  return async () => outbox.addLocation(conversationId, await whereabouts.locate());
}
