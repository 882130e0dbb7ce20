import {useEffect, useRef, useState} from 'react';

const DOUBLE_TAP_MS = 500;
const SETTLE_MS = 350;

/**
 * Guards the spot under the thumb. `once(action)` ignores the second tap of a
 * double tap, and `settled` is false while the tap that opened the screen could
 * still be repeated.
 */
export function useOneTap() {
  const lastTap = useRef(-Infinity);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSettled, SETTLE_MS, true);
    return () => clearTimeout(timer);
  }, []);

  const once = action => () => {
    const now = performance.now();
    if (now - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = now;
    action();
  };
  return {once, settled};
}
