import type { Conversation } from '@farhail/protocol';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Outbox } from '../outbox/outbox';
import type { SessionEventEmitter } from '../sessionEvents';
import type { Settings } from '../settings';
import type { PushToTalk } from './pushToTalk';

interface Dependencies {
  settings: Settings;
  conversationStore: ConversationStore;
  pushToTalk: PushToTalk;
  outbox: Outbox;
  sessionEvents: SessionEventEmitter;
}

const wasAddedToPrivateGroup = ({ isPublic, notice }: Conversation): boolean =>
  !isPublic && notice?.kind === 'added' && !notice.asOwner;

/**
 * Sets the active conversation until the user selects one or sends a clip: the most recent one,
 * and then the first private group that the user is added to.
 */
export function manageDefaultDestination(dependencies: Dependencies) {
  const { settings, conversationStore, pushToTalk, outbox, sessionEvents } = dependencies;

  function updateDestination() {
    const { tunedTo, isSelectionProvisional } = settings.state.getState();
    if (tunedTo && !isSelectionProvisional) return;
    if (pushToTalk.state.getState().phase !== 'idle') return;

    const { conversations } = conversationStore.state.getState();
    const [mostRecent] = conversations;
    const [firstGroup] = conversations
      .filter(wasAddedToPrivateGroup)
      .sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt));
    if (firstGroup) {
      settings.selectConversation(firstGroup.id);
      if (tunedTo && tunedTo !== firstGroup.id)
        sessionEvents.emit('notice', { kind: 'groupActivated', conversation: firstGroup });
    } else if (mostRecent && !tunedTo) {
      settings.change({ tunedTo: mostRecent.id, isSelectionProvisional: true });
    }
  }

  conversationStore.state.subscribe(updateDestination);
  pushToTalk.state.subscribe(updateDestination);
  outbox.state.subscribe(({ items }) => {
    const hasClip = items.some(({ content }) => content.kind === 'voice');
    if (hasClip && settings.state.getState().isSelectionProvisional)
      settings.change({ isSelectionProvisional: false });
  });
}
