import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAttempt } from '../domain/progress/attempt';
import {
  createPracticeItems,
  drawPracticeQuestions,
  getCurrentItem,
  isSetComplete,
  removeUnavailableItems,
  updatePracticeMarks,
  type PracticeFilter,
} from '../domain/practice/practice';
import { createSeededRandom } from '../utils/random';
import type {
  Answer,
  Attempt,
  PracticeItem,
  PracticeOutcome,
  PracticeSet,
} from '../schemas/progress';
import type { Question } from '../schemas/question';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import type { Progress } from '../storage/progressRepository';
import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

interface PracticeState {
  /** True while a checked answer is being written. The verdict waits for it. */
  isSavingAnswer: boolean;
}

/** Runs the practice set that the progress store holds. */
export interface PracticeStore extends StoreApi<PracticeState> {
  startSet(items: PracticeItem[], kind?: PracticeSet['kind']): void;
  startFilteredSet(matches: Question[], filter: PracticeFilter): void;
  /** Does nothing unless `question` is the current one and is unchecked. */
  checkAnswer(question: Question, answer: Answer): Promise<void>;
  /** Moves past the current question, skipping it if unchecked. Returns the set if that ends it. */
  advanceSet(): PracticeSet | null;
  /** Ends the set early and returns it. */
  closeSet(): PracticeSet | null;
}

/** Returns the current question's attempt. It comes from the log, so it survives a kill. */
export function findCheckedAttempt({ practiceSet, summary }: Progress): Attempt | null {
  const attempt = summary.lastPracticeAttempt;
  if (!attempt || attempt.sessionId !== practiceSet?.id) return null;
  return attempt.questionId === getCurrentItem(practiceSet)?.questionId ? attempt : null;
}

function getOutcome(attempt: Attempt | null): PracticeOutcome {
  if (!attempt) return 'skipped';
  return attempt.correct ? 'correct' : 'wrong';
}

export function createPracticeStore(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  storage: DeviceStorage,
  progress: ProgressStore,
  content: ContentStore,
): PracticeStore {
  const store = createStore<PracticeState>(() => ({ isSavingAnswer: false }));

  /** The stored set that a single question covers. */
  let coveredSet: PracticeSet | null = null;

  /** A single question stays in memory, so that looking one up keeps the stored set resumable. */
  function saveSet(set: PracticeSet, isEnded = isSetComplete(set)): void {
    if (set.kind !== 'single') return progress.saveValue('practiceSet', isEnded ? null : set);
    const { practiceSet } = progress.getState();
    if (practiceSet?.kind !== 'single') coveredSet = practiceSet;
    progress.setState({ practiceSet: isEnded ? coveredSet : set });
  }

  function startSet(items: PracticeItem[], kind: PracticeSet['kind'] = 'standard'): void {
    saveSet({ id: cryptography.createUuid(), kind, items, outcomes: [] });
  }

  function completeCurrentItem(set: PracticeSet, { questionId }: PracticeItem): PracticeSet {
    const outcome = getOutcome(findCheckedAttempt(progress.getState()));
    const { practiceMarks } = progress.getState();
    progress.saveValue(
      'practiceMarks',
      updatePracticeMarks(practiceMarks, set.kind, questionId, outcome),
    );
    return { ...set, outcomes: [...set.outcomes, outcome] };
  }

  function removeUninstalledQuestions(): void {
    const { practiceSet } = progress.getState();
    const { tier, questionsById } = content.getState().catalog;
    // A question that the free pack lacks may return with the next download.
    if (!practiceSet || tier === 'FREE') return;
    const remainingSet = removeUnavailableItems(practiceSet, (id) => questionsById.has(id));
    if (remainingSet.items.length < practiceSet.items.length) saveSet(remainingSet);
  }

  removeUninstalledQuestions();
  content.subscribe(removeUninstalledQuestions);

  return {
    ...store,
    startSet,
    startFilteredSet(matches, filter) {
      const questions = drawPracticeQuestions(matches, filter, {
        allQuestions: content.getState().catalog.questions,
        sequentialCursor: progress.getState().practiceMarks.sequentialCursor,
        random: createSeededRandom(cryptography.createUuid()),
      });
      const items = createPracticeItems(questions);
      startSet(items, filter.order === 'sequential' ? 'sequential' : 'standard');
    },
    async checkAnswer(question, answer) {
      const { practiceSet } = progress.getState();
      const isCurrent = getCurrentItem(practiceSet)?.questionId === question.id;
      if (!practiceSet || !isCurrent || findCheckedAttempt(progress.getState())) return;
      store.setState({ isSavingAnswer: true });
      progress.recordAttempt(
        createAttempt(question, answer, {
          id: cryptography.createUuid(),
          sessionId: practiceSet.id,
          source: 'PRACTICE',
          date: clock.getDate(),
        }),
      );
      await storage.flushWrites();
      store.setState({ isSavingAnswer: false });
    },
    advanceSet() {
      const { practiceSet } = progress.getState();
      const item = getCurrentItem(practiceSet);
      if (!practiceSet || !item) return null;
      const advancedSet = completeCurrentItem(practiceSet, item);
      saveSet(advancedSet);
      return isSetComplete(advancedSet) ? advancedSet : null;
    },
    closeSet() {
      const { practiceSet } = progress.getState();
      const attempt = findCheckedAttempt(progress.getState());
      const closedSet =
        practiceSet && attempt ? completeCurrentItem(practiceSet, attempt) : practiceSet;
      if (closedSet) saveSet(closedSet, true);
      return closedSet;
    },
  };
}
