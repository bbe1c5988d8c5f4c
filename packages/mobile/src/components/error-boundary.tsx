import { Component, type ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Screen } from './screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Replaces the default error screen. `retryRender` mounts `children` again. */
  renderFallback?: (retryRender: () => void) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Offers a retry after a render error, which would otherwise close the app. React logs it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { children, renderFallback = renderErrorScreen } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}

function renderErrorScreen(retryRender: () => void): ReactNode {
  return (
    <Screen>
      <ErrorState reason="unexpected" onRetry={retryRender} />
    </Screen>
  );
}
