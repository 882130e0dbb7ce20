import {useDeferredValue, useMemo} from 'react';
import {FlatList} from 'react-native';
import {useTabListEnd} from './TabPage';

// Keyed by place, a row is given another record rather than built again.
const placeOf = (_item, index) => String(index);

/**
 * A tab's list, for data that a search or filter replaces often. The first
 * `screenful` rows change at once, and those out of sight follow.
 */
export function FilteredList({data, screenful, style, ...props}) {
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
