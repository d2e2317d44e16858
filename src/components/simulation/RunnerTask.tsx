import type { ReactNode } from 'react';

import { shuffleQuestion } from '../../domain/question/presentation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { QuestionBadges } from '../question/QuestionBadges';
import { QuestionView } from '../question/QuestionView';
import { formatCaseLabel } from './formatCaseLabel';
import { useRunnerState } from './useRunnerState';

export function RunnerTask(): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const { session, tasks, task } = useRunnerState();
  return (
    <QuestionView
      question={shuffleQuestion(task, session.id)}
      answer={session.answers[task.id] ?? []}
      onAnswerChange={(answer) => simulation.setAnswer(task.id, answer)}
      badges={<QuestionBadges isExamMode />}
      caseLabel={formatCaseLabel(t, tasks, task)}
    />
  );
}
