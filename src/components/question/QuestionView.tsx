import type { ReactNode } from 'react';

import { useKeyedState } from '../../hooks/useKeyedState';
import { OrderWidget } from './OrderWidget';
import { QuestionPrompt } from './QuestionPrompt';
import { ReportQuestionButton } from './ReportQuestionButton';
import { ScenarioLayout, type TaskScrollProps } from './ScenarioLayout';
import { ScrollingTask } from './ScrollingTask';
import { AnswerContext, type WidgetProps } from './widgetProps';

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

/** Shared by practice, the runner and review. A new `question` resets it and reuses its views. */
export function QuestionView(props: QuestionViewProps): ReactNode {
  'use memo';
  const { question, answer, onAnswerChange } = props;
  const { action, badges, caseLabel, isScenarioRepeated, notice } = props;
  const isEditable = onAnswerChange !== undefined;
  const [wasInitiallyEditable] = useKeyedState(question.id, isEditable);
  const prompt = <QuestionPrompt question={question} isEditable={isEditable} />;
  const footer = (
    <>
      {action}
      <ReportQuestionButton question={question} />
    </>
  );

  function renderTask({ scenarioCard, onScrollOffsetChange }: TaskScrollProps): ReactNode {
    const header = (
      <>
        {notice}
        {scenarioCard}
        {badges}
        {prompt}
      </>
    );
    const taskProps = { question, onAnswerChange, header, footer, onScrollOffsetChange };
    return question.type === 'ORDER' && onAnswerChange ? (
      <OrderWidget key={question.id} {...taskProps} onAnswerChange={onAnswerChange} />
    ) : (
      <ScrollingTask {...taskProps} scrollsToFeedback={wasInitiallyEditable} />
    );
  }

  return (
    <AnswerContext value={answer}>
      <ScenarioLayout
        question={question}
        caseLabel={caseLabel}
        isRepeated={isScenarioRepeated}
        renderTask={renderTask}
      />
    </AnswerContext>
  );
}
