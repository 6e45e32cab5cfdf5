import { NetworkError } from '@farhail/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useOffline } from '../../hooks/useOffline';
import { useNewConversationActions } from '../../hooks/useNewConversationActions';
import { EmptyState, ErrorState, Button } from '../base';

/** The loading, offline or empty state of the conversation list. */
export function NoConversations({ skeleton }: { skeleton: ReactNode }) {
  const { conversationStore, retryPendingWork } = useClientSession();
  const isKnown = useStore(conversationStore.state, (state) => state.isKnown);
  const isOffline = useOffline();
  const actions = useNewConversationActions();

  if (!isKnown) {
    if (!isOffline) return skeleton;
    return (
      <ErrorState
        title="Your conversations didn’t load"
        error={new NetworkError()}
        onRetry={retryPendingWork}
      />
    );
  }
  return (
    <EmptyState
      icon="record-voice-over"
      title="Nobody to talk to yet"
      message="Start a group, find one that shares your interests, or use a code that someone gave you."
    >
      {actions.map(({ label, icon, navigate }, index) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          kind={index ? 'second' : 'main'}
          onPress={navigate}
        />
      ))}
    </EmptyState>
  );
}
