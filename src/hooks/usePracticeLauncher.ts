import { createPracticeItems, needsReplaceConfirmation } from '../domain/practice/practice';
import { createNewQuestionsFilter } from '../domain/practice/practiceFilter';
import { sortUnsolvedFirst } from '../domain/practice/setOrder';
import type { PracticeFilter } from '../schemas/practiceFilter';
import type { PracticeItem, PracticeSet } from '../schemas/progress';
import type { Question } from '../schemas/question';
import type { SetStart } from '../store/practiceStore';
import { useAppNavigation, useOpenTab } from './useAppNavigation';
import { useStores } from './useStores';

/**
 * Each `start…` function starts a practice set and opens its first question. If that would replace
 * a set with an answer, `ReplaceSetDialog` asks first.
 */
interface PracticeLauncher {
  /** Starts a set from the daily plan. */
  startItems(items: PracticeItem[]): void;
  startFiltered(matches: Question[], filter: PracticeFilter): void;
  startQuestions(questions: Question[], kind?: PracticeSet['kind']): void;
  /** See `sortUnsolvedFirst`. */
  startUnsolvedFirst(questions: Question[]): void;
  /** Looks up one question while the stored set waits. */
  openQuestion(questionId: string): void;
  /** Opens the setup with a filter that has matches; see `createNewQuestionsFilter`. */
  openSetup(): void;
}

export function usePracticeLauncher(): PracticeLauncher {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { content, practice, progress } = useStores();

  function launchSet(startSet: SetStart): void {
    const { practiceSet } = progress.getState();
    if (practiceSet && needsReplaceConfirmation(practiceSet)) practice.setPendingStart(startSet);
    else navigation.push('Question', { setId: startSet() });
  }

  function startQuestions(questions: Question[], kind?: PracticeSet['kind']): void {
    launchSet(() => practice.startSet(createPracticeItems(questions), kind));
  }

  return {
    startQuestions,
    startItems: (items) => launchSet(() => practice.startSet(items)),
    startFiltered: (matches, filter) => launchSet(() => practice.startFilteredSet(matches, filter)),
    startUnsolvedFirst: (questions) =>
      startQuestions(sortUnsolvedFirst(questions, progress.getState().summary.questionStates)),
    openQuestion: (questionId) =>
      navigation.push('Question', { setId: practice.startSet([{ questionId }], 'single') }),
    openSetup() {
      const { practiceFilter, summary } = progress.getState();
      const { questions } = content.getState().catalog;
      const filter = createNewQuestionsFilter(practiceFilter, questions, summary.questionStates);
      progress.saveValue('practiceFilter', filter);
      openTab('PracticeSetup');
    },
  };
}
