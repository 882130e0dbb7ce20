import {useDeferredValue, useEffect, useMemo, useRef} from 'react';
import {FlatList} from 'react-native';
import {useTabListEnd} from './TabPage';

// Keyed by place, a row is given another record rather than built again.
const placeOf = (_item, index) => String(index);

/**
 * A tab's list, for data that a search or filter replaces often. The first
 * `screenful` rows change at once, and those out of sight follow. A new `query`
 * starts at the top.
 */
export function FilteredList({data, query, screenful, style, ...props}) {
  const list = useRef(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current)
      list.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);
  const lagging = useDeferredValue(data);
  const rows = useMemo(
    () =>
      lagging === data || data.length <= screenful
        ? data
        : [...data.slice(0, screenful), ...lagging.slice(screenful)],
    [data, lagging, screenful],
  );
  return (
    <FlatList
      ref={list}
      onScroll={({nativeEvent}) =>
        (scrolled.current = nativeEvent.contentOffset.y !== 0)
      }
      data={rows}
      keyExtractor={placeOf}
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[style, useTabListEnd()]}
      {...props}
    />
  );
}
