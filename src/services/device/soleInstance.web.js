const LOCK = 'mc-events';

/**
 * Tabs share storage but not memory, so only one may open the data. Resolves
 * when this tab holds the lock, which it keeps until it closes.
 */
export const becomeSoleInstance = onWait =>
  new Promise(resolve => {
    const hold = () => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, {ifAvailable: true}, lock => {
      if (lock) return hold();
      onWait();
      navigator.locks.request(LOCK, hold);
    });
  });
