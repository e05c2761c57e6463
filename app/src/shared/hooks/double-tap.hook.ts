import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/** True while a tap could still be the second half of the one that showed this component. */
export function useWithinDoubleTap() {
  const [within, setWithin] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWithin(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return within;
}
