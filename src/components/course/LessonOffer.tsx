import { useState, type ReactNode } from 'react';

import { findLessonToOffer } from '../../domain/course/lessonQuestions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { Notice } from '../ui/Notice';

/** Offers the lesson of a question that was failed repeatedly. */
export function LessonOffer({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress } = useStores();
  // Only the state on mount counts, so that checking the answer does not shift the question.
  const [questionState] = useState(() => progress.getState().summary.questionStates[question.id]);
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
