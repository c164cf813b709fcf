import { type RefCallback, type RefObject, useCallback, useRef } from 'react';
import { Dimensions, type ScrollView, type View } from 'react-native';

interface Revealing {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  /** A view inside `content` that is given this ref scrolls to near the top of the screen. */
  reveal: RefCallback<View>;
}

export function useReveal(): Revealing {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - Dimensions.get('window').height / 5) }),
    );
  }, []);
  return { scroller, content, reveal };
}
