import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useMemo} from 'react';
import {StoreContext} from '../context/StoreContext';
import {useStore} from '../hooks/useData';
import {createRelay} from '../services/storage/relay';

/** Lets the screen in front draw a change before the ones it covers do. */
export function FrontFirst({children}) {
  const store = useStore();
  const relay = useMemo(() => createRelay(store), [store]);
  const focused = useIsFocused();
  useLayoutEffect(() => relay.follow(focused), [relay, focused]);
  return (
    <StoreContext.Provider value={relay.store}>
      {children}
    </StoreContext.Provider>
  );
}
