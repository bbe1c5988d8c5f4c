import type { ReactNode } from 'react';
import type { FailureReason } from '../services/errors/app-error';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

interface FetchStateProps {
  failure: FailureReason | null;
  onRetry: () => void;
}

/** Stands in for data that a store has yet to fetch. */
export function FetchState({ failure, onRetry }: FetchStateProps): ReactNode {
  return failure ? <ErrorState reason={failure} onRetry={onRetry} /> : <LoadingState />;
}
