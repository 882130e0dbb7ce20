// Short enough that a swipe back never uncovers an old value.
const LAG_MS = 200;

/**
 * The same store, with listeners of its own. `follow(atOnce)` starts passing
 * changes on to them, at once or a moment later, and gives the way to stop.
 */
export function createRelay(store) {
  const listeners = new Set();
  let passedOn = store.getRevision();

  function passOn() {
    if (passedOn === store.getRevision()) return;
    passedOn = store.getRevision();
    listeners.forEach(listener => listener());
  }

  function follow(atOnce) {
    let timer;
    function later() {
      clearTimeout(timer);
      timer = setTimeout(passOn, LAG_MS);
    }
    const onChange = atOnce ? passOn : later;
    const unsubscribe = store.subscribe(onChange);
    onChange();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {store: {...store, subscribe}, follow};
}
