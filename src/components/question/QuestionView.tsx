import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { OrderWidget } from './OrderWidget';
import { QuestionPrompt } from './QuestionPrompt';
import { ReportQuestionButton } from './ReportQuestionButton';
import { ScenarioLayout, type TaskScrollProps } from './ScenarioLayout';
import { ScrollingTask } from './ScrollingTask';
import { QuestionContext } from './useQuestion';
import { AnswerChangeContext, AnswerContext, type WidgetProps } from './widgetProps';

interface QuestionViewProps extends WidgetProps {
  /** Shown above the scenario. */
  notice?: ReactNode;
  badges: ReactNode;
  /** Names the case and the task's position in it, such as "Fall 11 · Aufgabe 2 von 4". */
  caseLabel?: string;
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
  const { action, badges, caseLabel, notice } = props;
  const isEditable = onAnswerChange !== undefined;
  // False while the view shows only solutions, as in a review or after a resume.
  const [hasBeenEditable, setHasBeenEditable] = useState(isEditable);
  if (isEditable && !hasBeenEditable) setHasBeenEditable(true);
  // Null for the other types, so that neither Check nor Next changes their `renderTask`.
  const dragListKey = question.type === 'ORDER' && isEditable ? question.id : null;
  const footer = (
    <>
      {action && <InputAction>{action}</InputAction>}
      <ReportQuestionButton />
    </>
  );

  function renderTask({ scenarioCard, onScrollOffsetChange }: TaskScrollProps): ReactNode {
    const header = (
      <>
        {notice}
        {scenarioCard}
        {badges}
        <QuestionPrompt />
      </>
    );
    const taskProps = { header, footer, onScrollOffsetChange };
    return dragListKey ? (
      <OrderWidget key={dragListKey} {...taskProps} />
    ) : (
      <ScrollingTask {...taskProps} scrollsToFeedback={hasBeenEditable} />
    );
  }

  return (
    <QuestionContext value={question}>
      <AnswerContext value={answer}>
        <AnswerChangeContext value={onAnswerChange}>
          <ScenarioLayout caseLabel={caseLabel} renderTask={renderTask} />
        </AnswerChangeContext>
      </AnswerContext>
    </QuestionContext>
  );
}
