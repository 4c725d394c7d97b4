import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 350;

/** Double-tap guard: false for DOUBLE_TAP_MS after mounting and after each change of `resetKey`. */
export function useSettled(resetKey = 0): boolean {
  const [settledKey, setSettledKey] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(resetKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return settledKey === resetKey;
}
