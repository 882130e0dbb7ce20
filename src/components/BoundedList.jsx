import {memo, useLayoutEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../theme/metrics';
import {CardRow} from './Card';
import {useBlocks} from './useBlocks';
import {useRevealScroll} from './useRevealScroll';

// With a `height`, it only keeps the place of its rows.
const Block = memo(
  ({items, height, onHeight, Row, revealed, target, ...shared}) => (
    <View
      onLayout={({nativeEvent}) => onHeight(items, nativeEvent.layout.height)}
      style={[styles.block, {height}]}>
      {height === undefined &&
        items.map(item => (
          <Row
            key={JSON.stringify(item)}
            item={item}
            ref={item === revealed ? target : undefined}
            {...shared}
          />
        ))}
    </View>
  ),
);

/**
 * A virtual list of at most a few hundred rows of any height, each given by a
 * constant. Unlike FlatList it knows every height, so it can bring any row
 * (`revealed`) into view at once. `Row` hands its `ref` to its outer View.
 */
export function BoundedList({
  items,
  Row,
  rowProps,
  revealed,
  revealAtTop,
  header,
  empty,
  style,
}) {
  const {blocks, onHeight, onHeaderHeight, onOffset} = useBlocks(
    items,
    revealed,
  );
  const {reveal, scrollProps} = useRevealScroll({onOffset, atTop: revealAtTop});
  const target = useRef(null);
  const present = items.includes(revealed);
  const growing = useRef(false);
  useLayoutEffect(() => {
    growing.current = present;
    reveal(target.current);
  }, [reveal, revealed, present]);

  // Android scrolls before it has drawn a new last row, and so stops short of it.
  function onContentSizeChange() {
    if (growing.current) reveal(target.current);
    growing.current = false;
  }

  return (
    <ScrollView
      {...scrollProps}
      onContentSizeChange={onContentSizeChange}
      contentContainerStyle={style}>
      <View
        onLayout={({nativeEvent}) => onHeaderHeight(nativeEvent.layout.height)}>
        {header}
      </View>
      {items.length === 0 ? (
        empty
      ) : (
        <CardRow first last style={styles.card}>
          {blocks.map(block => (
            <Block
              key={JSON.stringify(block.items[0])}
              {...block}
              onHeight={onHeight}
              Row={Row}
              target={target}
              {...rowProps}
            />
          ))}
        </CardRow>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // As lines of a wrapping row, blocks keep their layout when another changes.
  card: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.sm},
  block: {width: '100%'},
});
