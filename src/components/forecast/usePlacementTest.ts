import { countPlacementQuestions, selectPlacementQuestions } from '../../domain/forecast/placement';
import { QUESTION_MINUTES } from '../../domain/plan/durations';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress, useServices } from '../../hooks/useStores';
import { createSeededRandom } from '../../utils/random';

interface PlacementTest {
  questionCount: number;
  minutes: number;
  startTest(): void;
}

export function usePlacementTest(): PlacementTest {
  const catalog = useCatalog();
  const { cryptography } = useServices();
  const { startQuestions } = usePracticeLauncher();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const questionCount = countPlacementQuestions(catalog, questionStates);
  return {
    questionCount,
    minutes: Math.ceil(questionCount * QUESTION_MINUTES),
    startTest() {
      const random = createSeededRandom(cryptography.createUuid());
      startQuestions(selectPlacementQuestions(catalog, questionStates, random), 'placement');
    },
  };
}
