import { sortBy } from 'es-toolkit/array/sortBy';

import type { PracticeFilter } from '../domain/practice/practice';
import { createPracticeItems } from '../domain/practice/practice';
import type { PracticeItem } from '../schemas/progress';
import type { Question } from '../schemas/question';
import { useAppNavigation } from './useAppNavigation';
import { useStores } from './useStores';

/** Each function starts a practice set and opens its first question. */
export interface PracticeLauncher {
  startItems(items: PracticeItem[]): void;
  startFiltered(matches: Question[], filter: PracticeFilter): void;
  startQuestions(questions: Question[]): void;
  /** Puts the questions that are not yet answered correctly first. */
  startUnsolvedFirst(questions: Question[]): void;
  openQuestion(questionId: string): void;
}

export function usePracticeLauncher(): PracticeLauncher {
  const navigation = useAppNavigation();
  const { practice, progress } = useStores();

  function launchSet(startSet: () => string): void {
    navigation.push('Question', { setId: startSet() });
  }

  function startQuestions(questions: Question[]): void {
    launchSet(() => practice.startSet(createPracticeItems(questions)));
  }

  return {
    startQuestions,
    startItems: (items) => launchSet(() => practice.startSet(items)),
    startFiltered: (matches, filter) => launchSet(() => practice.startFilteredSet(matches, filter)),
    startUnsolvedFirst(questions) {
      const { questionStates } = progress.getState().summary;
      startQuestions(sortBy(questions, [({ id }) => (questionStates[id]?.lastCorrect ? 1 : 0)]));
    },
    openQuestion: (questionId) => launchSet(() => practice.startSet([{ questionId }], 'single')),
  };
}
