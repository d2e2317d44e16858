import { useRef, type Ref } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScrollAreaRef } from '../ui/ScrollArea';

/** Keeps the end of the preceding content in view. */
const TOP_MARGIN = 120;

interface ScrollToLayout {
  scrollRef: Ref<ScrollAreaRef>;
  /** The `onLayout` of a view whose parent starts at the top of the `ScrollArea`. */
  scrollToLayout(event: LayoutChangeEvent): void;
}

/** Scrolls to content that a tap reveals, which could otherwise appear below the screen. */
export function useScrollToLayout(): ScrollToLayout {
  const scrollRef = useRef<ScrollAreaRef>(null);
  const isReducedMotion = useReducedMotion();
  return {
    scrollRef,
    scrollToLayout({ nativeEvent }) {
      const y = Math.max(0, nativeEvent.layout.y - TOP_MARGIN);
      scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
    },
  };
}
