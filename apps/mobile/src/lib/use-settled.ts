import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 350;

/** False for as long after mounting as the second half of a double tap may take. */
export function useSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
