import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw during rendering with an error screen; Retry mounts it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState title="Something went wrong" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
