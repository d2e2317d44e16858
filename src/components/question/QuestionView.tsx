import { useState, type ReactNode } from 'react';

import { OrderWidget } from './OrderWidget';
import { QuestionPrompt } from './QuestionPrompt';
import { ReportQuestionButton } from './ReportQuestionButton';
import { ScenarioLayout, type TaskScrollProps } from './ScenarioLayout';
import { ScrollingTask } from './ScrollingTask';
import type { WidgetProps } from './widgetProps';

interface QuestionViewProps extends WidgetProps {
  /** Shown above the scenario. */
  notice?: ReactNode;
  badges: ReactNode;
  /** Names the case and the task's position in it, such as "Fall 11 · Aufgabe 2 von 4". */
  caseLabel?: string;
  /** The user has just seen the scenario, so it starts collapsed. */
  isScenarioRepeated: boolean;
  /** Follows the answer widget and scrolls with it. */
  action?: ReactNode;
}

/** Shared by practice, the runner and review. Give it the question's ID as `key`. */
export function QuestionView(props: QuestionViewProps): ReactNode {
  const { action, badges, caseLabel, isScenarioRepeated, notice, ...widgetProps } = props;
  const { question, onAnswerChange } = widgetProps;
  const [wasEditableOnMount] = useState(onAnswerChange !== undefined);

  function renderTask({ scenarioCard, onScrollOffsetChange }: TaskScrollProps): ReactNode {
    const header = (
      <>
        {notice}
        {scenarioCard}
        {badges}
        <QuestionPrompt {...widgetProps} />
      </>
    );
    const footer = (
      <>
        {action}
        <ReportQuestionButton question={question} />
      </>
    );
    const taskProps = { ...widgetProps, header, footer, onScrollOffsetChange };
    return question.type === 'ORDER' && onAnswerChange ? (
      <OrderWidget {...taskProps} onAnswerChange={onAnswerChange} />
    ) : (
      <ScrollingTask {...taskProps} scrollsToFeedback={wasEditableOnMount} />
    );
  }

  return (
    <ScenarioLayout
      question={question}
      caseLabel={caseLabel}
      isRepeated={isScenarioRepeated}
      renderTask={renderTask}
    />
  );
}
