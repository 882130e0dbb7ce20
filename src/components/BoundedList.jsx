import {
  memo,
  startTransition,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../theme/metrics';
import {CardRow} from './Card';
import {useRevealScroll} from './useRevealScroll';

const FIRST_ROWS = 14;
const MORE_ROWS = 16;

const Slot = memo(({Row, slots, item, ...shared}) => (
  <View
    collapsable={false}
    ref={node => {
      slots.set(item, node);
      return () => slots.delete(item);
    }}>
    <Row item={item} {...shared} />
  </View>
));

/**
 * A card of at most a few hundred rows of any height, each given by its key. It
 * draws a screenful and then the rest in the background, so that, unlike a
 * virtual list, it can bring any row (`revealed`) into view at once.
 */
export function BoundedList({
  items,
  Row,
  rowProps,
  revealed,
  header,
  empty,
  style,
}) {
  const {reveal, scrollProps} = useRevealScroll();
  const slots = useRef(new Map()).current;
  const [drawn, setDrawn] = useState(FIRST_ROWS);
  const revealedAt = items.indexOf(revealed);
  const count = Math.max(drawn, revealedAt + 1);

  // One spare batch, so that a row added later draws with the rest.
  useEffect(() => {
    if (drawn < items.length + MORE_ROWS)
      startTransition(() => setDrawn(count + MORE_ROWS));
  }, [drawn, count, items.length]);

  const present = revealedAt >= 0;
  useLayoutEffect(
    () => reveal(present ? slots.get(revealed) : null),
    [reveal, slots, revealed, present],
  );

  return (
    <ScrollView {...scrollProps} contentContainerStyle={style}>
      {header}
      {items.length === 0 ? (
        empty
      ) : (
        <CardRow first last style={styles.card}>
          {items.slice(0, count).map(item => (
            <Slot
              key={item}
              Row={Row}
              slots={slots}
              item={item}
              {...rowProps}
            />
          ))}
        </CardRow>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: SPACE.sm}});
