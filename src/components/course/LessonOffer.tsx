import type { ReactNode } from 'react';

import { findLessonToOffer } from '../../domain/course/lessonQuestions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKeyedState } from '../../hooks/useKeyedState';
import { useCatalog, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useQuestion } from '../question/useQuestion';
import { Notice } from '../ui/Notice';

/** Offers the lesson of a question that was failed repeatedly. */
export function LessonOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress } = useStores();
  const question = useQuestion();
  const { questionStates } = progress.getState().summary;
  // Only the question's initial state counts, so that checking the answer does not shift it.
  const [questionState] = useKeyedState(question.id, questionStates[question.id]);
  const lesson = findLessonToOffer(useCatalog(), question, questionState);
  if (!lesson) return null;
  return (
    <Notice
      tone="primary"
      icon="book-outline"
      title={t('lesson.offer.title')}
      message={t('lesson.offer.message', { title: lesson.title, minutes: lesson.readingMinutes })}
      action={{
        label: t('lesson.offer.action'),
        onPress: () => navigation.push('Lesson', { lessonId: lesson.id, isLookup: true }),
      }}
    />
  );
}
