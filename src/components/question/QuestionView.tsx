import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Column } from '../ui/Layout';
import { ScrollArea } from '../ui/ScrollArea';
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
const EXPLANATION_VIEWPORT_POSITION = 0.62;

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

/** Shared by practice, the runner and review. Give it the question's ID as `key`. */
export function QuestionView({
  badges,
  isScenarioRepeated,
  ...widgetProps
}: QuestionViewProps): ReactNode {
  const { question, onAnswerChange } = widgetProps;
  const isReducedMotion = useReducedMotion();
  const [wasEditableOnMount] = useState(onAnswerChange !== undefined);
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const hasScrolledToExplanation = useRef(false);

  function scrollToExplanation(explanationTop: number): void {
    if (!wasEditableOnMount || hasScrolledToExplanation.current) return;
    hasScrolledToExplanation.current = true;
    const y = Math.max(0, explanationTop - viewportHeight.current * EXPLANATION_VIEWPORT_POSITION);
    scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
  }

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
      onLayout={(event) => {
        viewportHeight.current = event.nativeEvent.layout.height;
      }}
    >
      {header}
      <Widget {...widgetProps} />
      {!onAnswerChange && (
        <Column gap="xs" onLayout={(event) => scrollToExplanation(event.nativeEvent.layout.y)}>
          <ExplanationCard question={question} />
          <ReportQuestionButton question={question} />
        </Column>
      )}
    </ScrollArea>
  );
}
