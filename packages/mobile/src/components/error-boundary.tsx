import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Screen } from './screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Offers a retry after a render error, which would otherwise close the app. React logs it. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState reason="unexpected" onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
