import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const PLACEHOLDER_MS = 3000;

/**
 * An earlier answer may stand in while the next one loads, but not for long, and
 * not offline: `Loaded` must then say what is wrong.
 */
export function useBriefPlaceholder<Data>(query: UseQueryResult<Data>) {
  const { data, error, isPaused, isFetching, isPlaceholderData } = query;
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!isPlaceholderData) {
      return undefined;
    }
    const timer = setTimeout(() => setOverdue(true), PLACEHOLDER_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [isPlaceholderData]);
  return {
    data: isPlaceholderData && (overdue || isPaused) ? undefined : data,
    error,
    isPaused,
    isFetching,
    isPlaceholderData,
    refetch: query.refetch,
  };
}
