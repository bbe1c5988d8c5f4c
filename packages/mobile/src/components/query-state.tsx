import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getFailureReason } from '../services/errors/app-error';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

interface QueryStateProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'refetch'>;
  /** Rendered once the query has data. */
  children?: ReactNode;
}

export function QueryState({ query, children }: QueryStateProps): ReactNode {
  if (query.data !== undefined) return children;
  if (!query.error) return <LoadingState />;
  return <ErrorState reason={getFailureReason(query.error)} onRetry={query.refetch} />;
}
