import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { layout } from './Layout';

interface ScrollAreaProps extends Pick<ScrollViewProps, 'children' | 'onLayout'> {
  scrollRef?: RefObject<ScrollView | null>;
}

/** The scrolling content column of a screen. It keeps the focused input above the keyboard. */
export function ScrollArea({
  children,
  onLayout,
  scrollRef: outerRef,
}: ScrollAreaProps): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = outerRef ?? ownRef;
  const scrollOffset = useRef(0);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const scrollView = scrollRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, areaTop, _width, areaHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_inputX, top, _inputWidth, height) => {
          const hiddenHeight = top + height + SPACING.lg - (areaTop + areaHeight);
          if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset.current + hiddenHeight });
        },
      );
    });
  }, [scrollRef]);

  // The area shrinks before this event on iOS and after it on Android, so both trigger the check.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [isFocused, revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      style={layout.flexible}
      contentContainerStyle={[layout.contentColumn, styles.content]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        onLayout?.(event);
        if (isFocused) revealFocusedInput();
      }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
});
