import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useKeyedState } from '../../hooks/useKeyedState';
import { OrderWidget } from './OrderWidget';
import { QuestionPrompt } from './QuestionPrompt';
import { ReportQuestionButton } from './ReportQuestionButton';
import { ScenarioLayout, type TaskScrollProps } from './ScenarioLayout';
import { ScrollingTask } from './ScrollingTask';
import { AnswerChangeContext, AnswerContext, type WidgetProps } from './widgetProps';

interface QuestionViewProps extends WidgetProps {
  /** Shown above the scenario. */
  notice?: ReactNode;
  badges: ReactNode;
  /** Names the case and the task's position in it, such as "Fall 11 · Aufgabe 2 von 4". */
  caseLabel?: string;
  /** The user has just seen the scenario, so it starts collapsed. */
  isScenarioRepeated: boolean;
  /** Follows the answer widget and scrolls with it, while the answer is editable. */
  action?: ReactNode;
}

/** Hides `children` in the solution and keeps them mounted for the next question. */
function InputAction({ children }: { children: ReactNode }): ReactNode {
  const isEditable = useContext(AnswerChangeContext) !== undefined;
  return <View style={{ display: isEditable ? 'flex' : 'none' }}>{children}</View>;
}

/** Shared by practice, the runner and review. A new `question` resets it and reuses its views. */
export function QuestionView(props: QuestionViewProps): ReactNode {
  'use memo';
  const { question, answer, onAnswerChange } = props;
  const { action, badges, caseLabel, isScenarioRepeated, notice } = props;
  const isEditable = onAnswerChange !== undefined;
  const [wasInitiallyEditable] = useKeyedState(question.id, isEditable);
  // Undefined for the other types, so that Check does not change their `renderTask`.
  const onOrderChange = question.type === 'ORDER' ? onAnswerChange : undefined;
  const prompt = <QuestionPrompt question={question} />;
  const footer = (
    <>
      {action && <InputAction>{action}</InputAction>}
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
    const taskProps = { question, header, footer, onScrollOffsetChange };
    return onOrderChange ? (
      <OrderWidget key={question.id} {...taskProps} onAnswerChange={onOrderChange} />
    ) : (
      <ScrollingTask {...taskProps} scrollsToFeedback={wasInitiallyEditable} />
    );
  }

  return (
    <AnswerContext value={answer}>
      <AnswerChangeContext value={onAnswerChange}>
        <ScenarioLayout
          question={question}
          caseLabel={caseLabel}
          isRepeated={isScenarioRepeated}
          renderTask={renderTask}
        />
      </AnswerChangeContext>
    </AnswerContext>
  );
}
