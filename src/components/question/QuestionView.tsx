import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Column, layout } from '../ui/Layout';
import { ScrollArea } from '../ui/ScrollArea';
import { SlideIn } from '../ui/SlideIn';
import { ChoiceWidget } from './ChoiceWidget';
import { ClozeWidget } from './ClozeWidget';
import { ExplanationCard } from './ExplanationCard';
import { NumbersWidget } from './NumbersWidget';
import { OrderSolution } from './OrderSolution';
import { OrderWidget } from './OrderWidget';
import { QuestionPrompt } from './QuestionPrompt';
import { ReportQuestionButton } from './ReportQuestionButton';
import { ScenarioCard } from './ScenarioCard';
import type { WidgetProps } from './widgetProps';

/** After Check, the explanation starts at this fraction of the viewport, below the solution. */
const EXPLANATION_VIEWPORT_POSITION = 0.72;

const SCROLLING_WIDGETS = {
  MC_SINGLE: ChoiceWidget,
  MC_MULTI: ChoiceWidget,
  NUMBERS: NumbersWidget,
  CLOZE: ClozeWidget,
  ORDER: OrderSolution,
};

interface QuestionViewProps extends WidgetProps {
  badges: ReactNode;
  isScenarioRepeated: boolean;
}

function QuestionContent({
  badges,
  isScenarioRepeated,
  ...widgetProps
}: QuestionViewProps): ReactNode {
  const { question, onAnswerChange } = widgetProps;
  const isReducedMotion = useReducedMotion();
  const [wasEditableOnMount] = useState(onAnswerChange !== undefined);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  // Only the first layout counts, so that expanding a rationale later does not scroll.
  const [explanationTop, setExplanationTop] = useState<number | null>(null);

  useEffect(() => {
    if (!wasEditableOnMount || explanationTop === null || viewportHeight === 0) return;
    const y = Math.max(0, explanationTop - viewportHeight * EXPLANATION_VIEWPORT_POSITION);
    scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
  }, [explanationTop, isReducedMotion, viewportHeight, wasEditableOnMount]);

  const header = (
    <>
      {badges}
      {question.scenario !== null && (
        <ScenarioCard text={question.scenario} isRepeated={isScenarioRepeated} />
      )}
      <QuestionPrompt {...widgetProps} />
    </>
  );
  if (question.type === 'ORDER' && onAnswerChange) {
    return <OrderWidget {...widgetProps} onAnswerChange={onAnswerChange} header={header} />;
  }

  const Widget = SCROLLING_WIDGETS[question.type];
  return (
    <ScrollArea
      scrollRef={scrollRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      {header}
      <Widget {...widgetProps} />
      {!onAnswerChange && (
        <Column
          gap="xs"
          onLayout={({ nativeEvent }) => setExplanationTop(explanationTop ?? nativeEvent.layout.y)}
        >
          <ExplanationCard question={question} />
          <ReportQuestionButton question={question} />
        </Column>
      )}
    </ScrollArea>
  );
}

/** Shared by practice, the runner and review. Give it the question's ID as `key`. */
export function QuestionView(props: QuestionViewProps): ReactNode {
  return (
    <SlideIn distance={0} style={layout.flexible}>
      <QuestionContent {...props} />
    </SlideIn>
  );
}
