import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Runs before the children are mounted again. */
  onRestart: () => Promise<void>;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private restart = (): void => {
    void this.props.onRestart().finally(() => this.setState({ hasError: false }));
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          tone="danger"
          title="Netgallon hit a problem"
          message="Everything you saved is safe. Restart to carry on."
          actionLabel="Restart"
          onAction={this.restart}
        />
      </Screen>
    );
  }
}
