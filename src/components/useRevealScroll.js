import {useCallback, useRef} from 'react';
import {SPACE} from '../theme/metrics';

// Further than this from where it was put, the host has gone elsewhere.
const SCROLLED_AWAY = 100;

/**
 * Keeps a child of a ScrollView in sight. `reveal` scrolls as little as shows
 * it, or puts it `atTop`, and does so again when the keyboard takes room from
 * the view. `onOffset` is told each new scroll position.
 */
export function useRevealScroll({onOffset, atTop} = {}) {
  const scroll = useRef(null);
  const view = useRef({top: 0, height: 0, target: null, asked: 0});

  const reveal = useCallback(
    target => {
      view.current.target = target;
      const {top, height: room} = view.current;
      if (!target || room === 0) return;
      const {top: edge, height} = target.getBoundingClientRect();
      // It is gone, or on a covered screen.
      if (height === 0) return;
      const content = scroll.current.getInnerViewRef().getBoundingClientRect();
      const y = edge - content.top;
      const next = Math.min(
        y - SPACE.sm,
        atTop ? Infinity : Math.max(top, y + height + SPACE.sm - room),
      );
      view.current.asked = Math.max(0, next);
      if (next !== top)
        scroll.current.scrollTo({y: view.current.asked, animated: false});
    },
    [atTop],
  );

  const scrollProps = {
    ref: scroll,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    onScroll({nativeEvent: {contentOffset}}) {
      view.current.top = contentOffset.y;
      if (Math.abs(contentOffset.y - view.current.asked) > SCROLLED_AWAY)
        view.current.target = null;
      onOffset?.(contentOffset.y);
    },
    onLayout({nativeEvent: {layout}}) {
      const {height, target} = view.current;
      view.current.height = layout.height;
      if (layout.height > 0 && (height === 0 || layout.height < height))
        reveal(target);
    },
  };
  return {reveal, scrollProps};
}
