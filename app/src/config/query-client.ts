import { QueryClient } from '@tanstack/react-query';

const isDroppedConnection = (error: Error) =>
  'code' in error && error.code === 'unreachable';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // A refusal stands, and a timeout has already kept the rider waiting.
      retry: (failures, error) => failures < 1 && isDroppedConnection(error),
      retryDelay: 400,
    },
    // The default would hold an offline purchase and send it on reconnect.
    mutations: { networkMode: 'always' },
  },
});
