import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useWindowDimensions} from 'react-native';
import {intoBlocks} from '../domain/blocks';

const BLOCK_ROWS = 10;
// A usual list stays drawn whole.
const FEW_ROWS = 60;
const SCROLL_STEP = 200;
// How far past each edge of the screen rows stay drawn.
const MARGIN = 450;

/**
 * A list as `{items, height, revealed}` blocks. Each is drawn once, in the
 * background, to learn its height; after that, one far from the screen has that
 * `height` and needs no rows.
 */
export function useBlocks(items, revealed) {
  const cut = useRef();
  cut.current = useMemo(
    () => intoBlocks(items, BLOCK_ROWS, cut.current),
    [items],
  );
  const all = cut.current;
  const screen = useWindowDimensions().height;
  const [offset, setOffset] = useState(0);
  const [headerHeight, onHeaderHeight] = useState(0);
  const [measured, setMeasured] = useState(new Map());
  const [reached, setReached] = useState(1);
  const revealedAt = all.findIndex(block => block.includes(revealed));
  const count = Math.max(reached, revealedAt + 2);

  // One spare block, so that a row added later draws with the rest.
  useEffect(() => {
    if (reached <= all.length) startTransition(() => setReached(count + 1));
  }, [reached, count, all.length]);

  let end = headerHeight;
  const blocks = all.slice(0, count).map((block, index) => {
    const known = measured.get(block[0]);
    const start = end;
    end += known?.height ?? 0;
    if (index === revealedAt) return {items: block, revealed};
    const far = end < offset - MARGIN || start > offset + screen + MARGIN;
    return far && items.length > FEW_ROWS && known?.block === block
      ? {items: block, height: known.height}
      : {items: block};
  });

  // A covered screen reports no height.
  const onHeight = useCallback((block, height) => {
    if (height === 0) return;
    startTransition(() =>
      setMeasured(old => new Map(old).set(block[0], {block, height})),
    );
  }, []);
  const onOffset = useCallback(
    y => setOffset(Math.round(y / SCROLL_STEP) * SCROLL_STEP),
    [],
  );
  return {blocks, onHeight, onHeaderHeight, onOffset};
}
