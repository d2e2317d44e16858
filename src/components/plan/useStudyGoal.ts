import { useProgress, useStores } from '../../hooks/useStores';
import type { StudyGoal } from '../../schemas/studyGoal';

/** Returns the study goal, and a function that stores changes to it. */
export function useStudyGoal(): [StudyGoal, (changes: Partial<StudyGoal>) => void] {
  const { progress } = useStores();
  const studyGoal = useProgress((state) => state.studyGoal);
  return [
    studyGoal,
    (changes) => progress.saveValue('studyGoal', { ...progress.getState().studyGoal, ...changes }),
  ];
}
