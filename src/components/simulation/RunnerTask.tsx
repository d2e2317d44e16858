import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shuffleQuestion } from '../../domain/question/presentation';
import { useStores } from '../../hooks/useStores';
import type { OpenSimulation } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { QuestionBadges } from '../question/QuestionBadges';
import { QuestionView } from '../question/QuestionView';
import { useIsScenarioRepeated } from '../question/useIsScenarioRepeated';
import { formatCaseLabel } from './formatCaseLabel';

interface RunnerTaskProps {
  session: OpenSimulation;
  tasks: Question[];
  task: Question;
}

export function RunnerTask({ session, tasks, task }: RunnerTaskProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const isScenarioRepeated = useIsScenarioRepeated(task);
  return (
    <QuestionView
      question={shuffleQuestion(task, session.id)}
      answer={session.answers[task.id] ?? []}
      onAnswerChange={(answer) => simulation.setAnswer(task.id, answer)}
      badges={<QuestionBadges question={task} isExamMode />}
      caseLabel={formatCaseLabel(t, tasks, task)}
      isScenarioRepeated={isScenarioRepeated}
    />
  );
}
