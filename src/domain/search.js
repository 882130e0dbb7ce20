import {cachedByIdentity} from './lists';
import {foldText} from './text';

/** A search that keeps the records whose text holds every word of the query. */
export function searchBy(textOf) {
  const folded = cachedByIdentity(record => foldText(textOf(record)));
  return (records, query) => {
    const words = foldText(query).split(' ').filter(Boolean);
    if (words.length === 0) return records;
    return records.filter(record =>
      words.every(word => folded(record).includes(word)),
    );
  };
}
