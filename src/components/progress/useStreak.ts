import { calculateStreak, listStudyDays } from '../../domain/progress/streak';
import { useProgress } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';

export function useStreak(): number {
  const studyDate = useStudyDate();
  return useProgress((progress) => calculateStreak(listStudyDays(progress), studyDate));
}
