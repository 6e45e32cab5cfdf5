import type { Conversation, GroupForm } from '@farhail/protocol';
import { useRef } from 'react';
import { useClientSession } from '../../context/clientSession';

/** Creates one group, however many tries it takes: a try whose reply was lost may have made it. */
export function useFounding(): (details: GroupForm) => Promise<Conversation> {
  const { api, conversationStore, memberships, settings } = useClientSession();
  const tried = useRef<{ names: (string | null)[]; before: Conversation[] }>(null);

  async function madeEarlier() {
    if (!tried.current) return undefined;
    const { names, before } = tried.current;
    return (await api.conversations()).items.find(
      ({ id, role, name }) =>
        role === 'owner' && names.includes(name) && !before.some((old) => old.id === id),
    );
  }

  return async (details) => {
    const made = await madeEarlier();
    if (made) {
      settings.selectConversation(made.id);
      return memberships.edit(made.id, details);
    }
    tried.current ??= { names: [], before: conversationStore.state.getState().conversations };
    tried.current.names.push(details.name);
    return memberships.create(details);
  };
}
