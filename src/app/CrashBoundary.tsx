import { Component, type ReactNode } from 'react';

import { Column, ErrorState, ScrollBody } from '@/components';
import { useTheme } from '@/theme';

type CrashState = { error: unknown };

/** It renders outside the navigation container, which `Screen` requires. */
function CrashScreen({ error, onRetry }: CrashState & { onRetry: () => void }) {
  return (
    <Column fill style={{ backgroundColor: useTheme().color.background }}>
      <ScrollBody>
        <ErrorState error={error} onRetry={onRetry} />
      </ScrollBody>
    </Column>
  );
}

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
    return <CrashScreen error={this.state.error} onRetry={() => this.setState({ error: null })} />;
  }
}
