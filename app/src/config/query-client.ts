import type { RefusalDetails } from '@railticket/contract';
import { QueryClient } from '@tanstack/react-query';

type Failure = Error & { code?: string; details?: RefusalDetails };

/** A refusal stands, and a timeout has already kept the rider waiting. */
function retriesFor({ code, details }: Failure) {
  if (code === 'unavailable' && details?.retryAfterSeconds) {
    return 2;
  }
  return code === 'unreachable' ? 1 : 0;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) => failures < retriesFor(error),
      retryDelay: (_, { details }: Failure) =>
        (details?.retryAfterSeconds ?? 0.4) * 1000,
    },
    // The default would hold an offline purchase and send it on reconnect.
    mutations: { networkMode: 'always' },
  },
});
