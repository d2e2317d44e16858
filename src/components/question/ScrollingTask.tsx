import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { findFirstMistakeIndex } from '../../domain/question/feedback';
import { Column } from '../ui/Layout';
import { ScrollArea, type ScrollAreaRef } from '../ui/ScrollArea';
import { ChoiceWidget } from './ChoiceWidget';
import { ClozeWidget } from './ClozeWidget';
import { ExplanationCard } from './ExplanationCard';
import { NumbersWidget } from './NumbersWidget';
import { OrderSolution } from './OrderSolution';
import type { TaskProps } from './widgetProps';

/** How much stays visible above the part that Check scrolls to. */
const FEEDBACK_TOP_MARGIN = 96;

const WIDGETS = {
  MC_SINGLE: ChoiceWidget,
  MC_MULTI: ChoiceWidget,
  NUMBERS: NumbersWidget,
  CLOZE: ClozeWidget,
  ORDER: OrderSolution,
};

interface ScrollingTaskProps extends TaskProps {
  /** Scrolls to the first mistake, or else to the explanation, when the solution appears. */
  scrollsToFeedback: boolean;
}

/** Every task and solution except an open ORDER task, whose drag list does the scrolling. */
export function ScrollingTask(props: ScrollingTaskProps): ReactNode {
  const { header, footer, onScrollOffsetChange, scrollsToFeedback, ...widgetProps } = props;
  const { question, answer, onAnswerChange } = widgetProps;
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollAreaRef>(null);
  const contentRef = useRef<View>(null);
  const mistakeRef = useRef<View>(null);
  const explanationRef = useRef<View>(null);
  // Only the first layout scrolls, so that expanding a rationale later does not.
  const isScrollPending = useRef(scrollsToFeedback);

  function scrollToFeedback(): void {
    if (!isScrollPending.current || !contentRef.current) return;
    isScrollPending.current = false;
    (mistakeRef.current ?? explanationRef.current)?.measureLayout(contentRef.current, (_x, top) => {
      const y = Math.max(0, top - FEEDBACK_TOP_MARGIN);
      scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
    });
  }

  const Widget = WIDGETS[question.type];
  return (
    <ScrollArea
      scrollRef={scrollRef}
      onScroll={({ nativeEvent }) => onScrollOffsetChange(nativeEvent.contentOffset.y)}
    >
      <Column ref={contentRef} collapsable={false} gap="md">
        {header}
        <Widget
          {...widgetProps}
          firstMistake={
            onAnswerChange
              ? undefined
              : { index: findFirstMistakeIndex(question, answer), ref: mistakeRef }
          }
        />
        {!onAnswerChange && (
          <View ref={explanationRef} onLayout={scrollToFeedback}>
            <ExplanationCard question={question} />
          </View>
        )}
        {footer}
      </Column>
    </ScrollArea>
  );
}
