import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { layout } from './Layout';
import { FooterHeightContext } from './Screen';

export type ScrollAreaRef = KeyboardAwareScrollViewRef;

interface ScrollAreaProps extends Pick<ScrollViewProps, 'children' | 'onLayout' | 'onScroll'> {
  scrollRef?: Ref<ScrollAreaRef>;
}

/** Room below the caret for the input's border and its error. */
const CARET_MARGIN = 48;

/** Passes the content around the scroller, which would rebuild its worklets on each render. */
const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return useContext(ContentContext);
}

/** The scrolling content column of a screen. It keeps the caret above the keyboard and the footer. */
export function ScrollArea({
  scrollRef,
  onLayout,
  onScroll,
  children,
}: ScrollAreaProps): ReactNode {
  'use memo';
  const footerHeight = useContext(FooterHeightContext);
  return (
    <ContentContext value={children}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onLayout={onLayout}
        onScroll={onScroll}
        tabIndex={0}
        bottomOffset={footerHeight + CARET_MARGIN}
        style={layout.flexible}
        contentContainerStyle={[layout.contentColumn, styles.content]}
        keyboardShouldPersistTaps="handled"
        disableScrollOnKeyboardHide
      >
        <Content />
      </KeyboardAwareScrollView>
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
});
