import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState, Button, Screen } from '../base';

/** Replaces a group's open screen when the user's membership ends. */
export function UnavailableGroup({ title, children }: { title: string; children?: ReactNode }) {
  const navigateTo = useAppNavigation();
  return (
    <Screen back title={title}>
      <EmptyState
        icon="group-off"
        title="You’re no longer in this group"
        message="You left or were removed, or the group was deleted."
      >
        <Button label="Back to conversations" onPress={navigateTo.conversations} />
        {children}
      </EmptyState>
    </Screen>
  );
}
