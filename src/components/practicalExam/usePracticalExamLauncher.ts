import { findIncompleteSteps } from '../../domain/practicalExam/conceptSteps';
import type { PracticalExamActivity } from '../../domain/practicalExam/practicalExamTasks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useServices, useStores } from '../../hooks/useStores';

/** Returns a function that opens an activity. The Konzept opens at its first incomplete step. */
export function usePracticalExamLauncher(): (activity: PracticalExamActivity) => void {
  const navigation = useAppNavigation();
  const { cryptography } = useServices();
  const { progress } = useStores();
  const isLocked = useContentAccess() === 'locked';

  function openConceptEditor(): void {
    const [concept] = progress.getState().concepts;
    navigation.navigate('ConceptEditor', {
      conceptId: concept?.id ?? cryptography.createUuid(),
      step: concept && findIncompleteSteps(concept)[0],
    });
  }

  return (activity) => {
    switch (activity.kind) {
      case 'lesson':
        return navigation.push('Lesson', { lessonId: activity.lesson.id });
      case 'concept':
        return isLocked ? navigation.navigate('Unlock') : openConceptEditor();
      case 'rehearsal':
        return navigation.navigate('Rehearsals');
      case 'conversation':
        return navigation.navigate('ExaminerQuestions');
    }
  };
}
