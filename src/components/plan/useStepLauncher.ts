import type { AgendaStep } from '../../domain/plan/agenda';
import type { PlanInput } from '../../domain/plan/planInput';
import { selectStepItems } from '../../domain/plan/stepItems';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useServices } from '../../hooks/useStores';
import { createSeededRandom } from '../../utils/random';

/** Returns a function that starts the open part of an agenda step. */
export function useStepLauncher(input: PlanInput): (step: AgendaStep) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { startItems } = usePracticeLauncher();
  const { cryptography } = useServices();
  return (step) => {
    switch (step.kind) {
      case 'lessons':
        return navigation.push('Lesson', { lessonId: step.currentLesson.id });
      case 'cards':
      case 'keyFigures':
        return navigation.push('CardSession', { cardIds: step.cardIds });
      case 'simulation':
        return openTab('SimulationSetup');
      default: {
        const random = createSeededRandom(cryptography.createUuid());
        return startItems(selectStepItems(input, step, random));
      }
    }
  };
}
