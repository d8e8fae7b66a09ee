/** Lets a view inside a `Screen` ask to be scrolled above the footer and the keyboard. */
import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SPACING } from './theme.ts';

type ScrollIntoView = (view: View) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** The scroll view of `scrollRef` must be given `onScroll`. */
export function useScrollIntoView(scrollRef: RefObject<ScrollView | null>): {
  scrollIntoView: ScrollIntoView;
  onScroll: ScrollViewProps['onScroll'];
} {
  const scrollOffset = useRef(0);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (view) => {
      const scrollView = scrollRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, frameY, _width, frameHeight) => {
        view.measureInWindow((_x, viewY, _width, viewHeight) => {
          const overflow = viewY + viewHeight + SPACING.sm - (frameY + frameHeight);
          if (overflow > 0) scrollView.scrollTo({ y: scrollOffset.current + overflow });
        });
      });
    },
    [scrollRef],
  );

  return {
    scrollIntoView,
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
