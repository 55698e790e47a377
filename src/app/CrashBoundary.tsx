import { Component, type ReactNode } from 'react';

import { ErrorState, Screen, ScrollBody } from '@/components';

type CrashState = { error: unknown };

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  state: CrashState = { error: null };

  static getDerivedStateFromError(error: unknown): CrashState {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <Screen header={null}>
        <ScrollBody>
          <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
        </ScrollBody>
      </Screen>
    );
  }
}
