import { useEffect, type ReactNode } from 'react';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { AnswerReview } from '../../components/practice/AnswerReview';
import { formatCaseLabel } from '../../components/simulation/formatCaseLabel';
import { findQuestions } from '../../domain/content/catalog';
import { filterTaskIds } from '../../domain/simulation/simulationResult';
import { useCatalog, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function TaskReviewScreen({ route, navigation }: ScreenProps<'TaskReview'>): ReactNode {
  const { t } = useTranslation();
  const { simulation } = useStores();
  const catalog = useCatalog();
  const { session, filter, questionId } = route.params;
  const task = catalog.questionsById.get(questionId);
  const taskIndex = session.questionIds.indexOf(questionId);
  useEffect(
    () => simulation.markTaskReviewed(session.id, taskIndex),
    [simulation, session.id, taskIndex],
  );
  if (!task) return <UnavailableContent />;

  const position = { number: taskIndex + 1, totalCount: session.questionIds.length };
  return (
    <AnswerReview
      questions={findQuestions(catalog, filterTaskIds(session, filter))}
      question={task}
      answer={session.answers[questionId] ?? []}
      isCorrect={session.correctIds.includes(questionId)}
      sessionId={session.id}
      title={t('runner.progress', position)}
      fraction={position.number / position.totalCount}
      caseLabel={formatCaseLabel(t, findQuestions(catalog, session.questionIds), task)}
      onQuestionChange={(id) => navigation.setParams({ questionId: id })}
    />
  );
}
