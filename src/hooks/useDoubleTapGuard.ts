import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** True just after mounting, when a tap is probably meant for the button that was there before. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isGuarded;
}
