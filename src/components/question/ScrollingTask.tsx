import { useContext, useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/theme';
import { ScrollArea, type ScrollAreaRef } from '../ui/ScrollArea';
import { AnswerWidget } from './AnswerWidget';
import { ExplanationCard } from './ExplanationCard';
import { useQuestion } from './useQuestion';
import { AnswerChangeContext, type TaskProps } from './widgetProps';

/** How much stays visible above the part that Check scrolls to. */
const FEEDBACK_TOP_MARGIN = 96;

function SolutionExplanation(props: ComponentProps<typeof ExplanationCard>): ReactNode {
  const isEditable = useContext(AnswerChangeContext) !== undefined;
  return !isEditable && <ExplanationCard {...props} />;
}

interface ScrollingTaskProps extends TaskProps {
  /** Scrolls to the first mistake, or else to the explanation, when the solution appears. */
  scrollsToFeedback: boolean;
}

/** Every task and solution except an open ORDER task, whose drag list does the scrolling. */
export function ScrollingTask(props: ScrollingTaskProps): ReactNode {
  'use memo';
  const { header, footer, onScrollOffsetChange, scrollsToFeedback } = props;
  const questionId = useQuestion().id;
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollAreaRef>(null);
  const contentRef = useRef<View>(null);
  const mistakeRef = useRef<View>(null);
  const explanationRef = useRef<View>(null);
  // Only the first layout scrolls, so that expanding a rationale later does not.
  const isScrollPending = useRef(false);

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    isScrollPending.current = scrollsToFeedback;
  }, [questionId, scrollsToFeedback]);

  function scrollToFeedback(): void {
    if (!isScrollPending.current || !contentRef.current) return;
    isScrollPending.current = false;
    (mistakeRef.current ?? explanationRef.current)?.measureLayout(contentRef.current, (_x, top) => {
      const y = Math.max(0, top - FEEDBACK_TOP_MARGIN);
      scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
    });
  }

  return (
    <ScrollArea
      scrollRef={scrollRef}
      onScroll={({ nativeEvent }) => onScrollOffsetChange(nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {header}
        <AnswerWidget mistakeRef={mistakeRef} />
        <SolutionExplanation ref={explanationRef} onLayout={scrollToFeedback} />
        {footer}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
