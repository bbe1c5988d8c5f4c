import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '../errors/log-error';

const STALE_TIME_MS = 5 * 60_000;

/** Caches reads that are not needed offline. Data that must survive a restart lives in stores. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: logError }),
  mutationCache: new MutationCache({ onError: logError }),
  defaultOptions: {
    // `always`: netinfo can be wrong, so a request is attempted whatever it reports.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
