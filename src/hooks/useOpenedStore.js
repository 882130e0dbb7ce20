import {useEffect, useState, useSyncExternalStore} from 'react';
import {becomeSoleInstance} from '../services/device/soleInstance';
import {useStore} from './useData';

/** Opens the store. Its status is "elsewhere" while another tab has the data. */
export function useOpenedStore() {
  const store = useStore();
  const [waiting, setWaiting] = useState(false);
  useEffect(() => {
    becomeSoleInstance(() => setWaiting(true)).then(store.open);
  }, [store]);
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return waiting && state.status === 'closed' ? {status: 'elsewhere'} : state;
}
