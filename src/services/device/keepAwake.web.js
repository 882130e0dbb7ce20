let lock = Promise.resolve(null);

// A browser drops the lock whenever the tab is hidden, and may refuse it.
function request() {
  if (document.visibilityState !== 'visible') return;
  lock = navigator.wakeLock.request('screen').catch(() => null);
}

export function keepAwake() {
  request();
  document.addEventListener('visibilitychange', request);
}

export function allowSleep() {
  document.removeEventListener('visibilitychange', request);
  lock.then(held => held?.release());
}
