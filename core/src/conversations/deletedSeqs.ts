import { listSeqs, type DeletedMessages, type Message } from '@farhail/protocol';

/** The messages known to be deleted, so that a late reply or event cannot bring one back. */
export function createDeletedSeqs() {
  const seqsByConversationId = new Map<string, Set<number>>();
  return {
    has: ({ conversationId, seq }: Pick<Message, 'conversationId' | 'seq'>) =>
      seqsByConversationId.get(conversationId)?.has(seq) ?? false,

    add({ conversationId, ranges }: DeletedMessages) {
      const seqs = seqsByConversationId.get(conversationId) ?? new Set();
      for (const seq of listSeqs(ranges)) seqs.add(seq);
      seqsByConversationId.set(conversationId, seqs);
    },

    clearConversation: (conversationId: string) => void seqsByConversationId.delete(conversationId),
  };
}
