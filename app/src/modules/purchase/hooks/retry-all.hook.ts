import { useQueryClient } from '@tanstack/react-query';

/** One lost connection fails all of a screen's reads together, so one tap tries them all again. */
export function useRetryAll() {
  const queries = useQueryClient();
  return () =>
    queries.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
}
