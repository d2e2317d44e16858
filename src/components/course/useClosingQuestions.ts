import { useState } from 'react';

import { selectClosingQuestions } from '../../domain/course/lessonQuestions';
import { createPracticeItems } from '../../domain/practice/practice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';

interface ClosingQuestions {
  questionCount: number;
  /** These two count only the answers since the caller mounted. */
  answeredCount: number;
  correctCount: number;
  /** Opens the questions as a temporary set, which leaves a stored set as it is. */
  startQuestions(): void;
}

export function useClosingQuestions(lessonId: string): ClosingQuestions {
  const navigation = useAppNavigation();
  const { practice } = useStores();
  const questions = selectClosingQuestions(useCatalog(), lessonId);
  const { questionStates, attemptCount } = useProgress(({ summary }) => summary);
  const [firstAttemptIndex] = useState(attemptCount);
  const newStates = questions
    .flatMap(({ id }) => questionStates[id] ?? [])
    .filter(({ lastAttemptIndex }) => lastAttemptIndex >= firstAttemptIndex);
  return {
    questionCount: questions.length,
    answeredCount: newStates.length,
    correctCount: newStates.filter(({ lastCorrect }) => lastCorrect).length,
    startQuestions() {
      const setId = practice.startSet(createPracticeItems(questions), 'lesson');
      navigation.push('Question', { setId });
    },
  };
}
