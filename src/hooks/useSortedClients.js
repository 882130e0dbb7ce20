import {useMemo} from 'react';
import {useClients} from './useData';
import {useWords} from './useWords';

/** Clients by name, in the language's own order. */
export function useSortedClients() {
  const clients = useClients();
  const {format} = useWords();
  return useMemo(
    () => [...clients].sort((a, b) => format.compareNames(a.name, b.name)),
    [clients, format],
  );
}
