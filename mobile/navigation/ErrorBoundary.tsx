import type { Logger } from '@farhail/core';
import { Component, type ErrorInfo, type ReactNode } from 'react';
import { BareScreen, EmptyState, Button } from '../components/base';

interface Props {
  logger: Logger;
  children: ReactNode;
}

/** Catches and logs render errors. The client runs outside React, so it keeps playing and sending. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    const componentName = componentStack?.trim().split('\n')[0];
    this.props.logger.error('Screen could not be rendered', { error, name: componentName });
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
          <Button label="Back to Farhail" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </BareScreen>
    );
  }
}
