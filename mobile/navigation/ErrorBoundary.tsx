import { Component, type ReactNode } from 'react';
import { BareScreen, EmptyState, Pill } from '../components/base';

/** Catches a screen that fails to draw. The radio lives outside React, so it plays and sends on. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <BareScreen>
        <EmptyState
          icon="error-outline"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your messages are safe."
        >
          <Pill label="Back to Farhail" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </BareScreen>
    );
  }
}
