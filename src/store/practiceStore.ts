import { xor } from 'es-toolkit/array/xor';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catalog } from '../domain/content/catalog';
import {
  applyAttemptsToSet,
  createPracticeItems,
  getCurrentItem,
  getItemOutcome,
  hasWithdrawnItems,
  isSetComplete,
  isTemporarySet,
  removeMissingItems,
} from '../domain/practice/practice';
import { moveCursor, removeCursors, usesCursors } from '../domain/practice/sequence';
import { drawPracticeQuestions } from '../domain/practice/setOrder';
import { hasWithdrawnCursor, moveWithdrawnCursors } from '../domain/practice/withdrawnCursors';
import { createAttempt, formatAttemptTime } from '../domain/progress/attempt';
import { isFullPackMissing } from '../domain/progress/statistics';
import type { PracticeFilter } from '../schemas/practiceFilter';
import type { Answer, PracticeItem, PracticeSet } from '../schemas/progress';
import { FIELDS, type Field, type Question } from '../schemas/question';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { createSeededRandom } from '../utils/random';
import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

/** Starts a set and returns its ID. */
export type SetStart = () => string;

interface PracticeState {
  /** The running sets that are not stored; see `isTemporarySet`. */
  temporarySets: PracticeSet[];
  /** The set whose checked answer is being written. Its verdict waits for the write. */
  savingSetId: string | null;
  /** The start that waits until the user agrees to replace the stored set. */
  pendingStart: SetStart | null;
}

/**
 * Runs the temporary sets, and the stored set that the progress store holds. An action on a set
 * that has ended does nothing.
 */
export interface PracticeStore extends StoreApi<PracticeState> {
  /** Returns the new set's ID. Unless the set is temporary, it replaces the stored one. */
  startSet(items: PracticeItem[], kind?: PracticeSet['kind']): string;
  startFilteredSet(matches: Question[], filter: PracticeFilter): string;
  setPendingStart(pendingStart: SetStart | null): void;
  /** Does nothing unless `question` is the current one and is unchecked. */
  checkAnswer(setId: string, question: Question, answer: Answer): Promise<void>;
  /** Moves past the current question, skipping it if unchecked. Returns the set if that ends it. */
  advanceSet(setId: string): PracticeSet | null;
  /** Ends the set early and returns it. */
  endSet(setId: string): PracticeSet | null;
  /** Removes the remaining questions that are not installed. Returns the set if that ends it. */
  removeMissingQuestions(setId: string): PracticeSet | null;
  /** Makes sequential order start again at the first question of each of `fields`. */
  resetSequence(fields: readonly Field[]): void;
  /** Resets the positions reached among the free questions, which would skip the unlocked ones. */
  resetSequenceAfterUnlock(previousCatalog: Catalog): void;
  /** Keeps the positions whose question the installed pack has withdrawn. */
  repairSequence(previousCatalog?: Catalog): void;
  /** Removes the questions that the installed pack has withdrawn from the stored set. */
  removeWithdrawnQuestions(): void;
}

export function createPracticeStore(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  storage: DeviceStorage,
  progress: ProgressStore,
  content: ContentStore,
): PracticeStore {
  const store = createStore<PracticeState>(() => ({
    temporarySets: [],
    savingSetId: null,
    pendingStart: null,
  }));

  function findSet(setId: string): PracticeSet | null {
    const sets = [progress.getState().practiceSet, ...store.getState().temporarySets];
    return sets.find((set) => set?.id === setId) ?? null;
  }

  function saveSet(set: PracticeSet, isEnded = isSetComplete(set)): void {
    if (!isTemporarySet(set)) return progress.saveValue('practiceSet', isEnded ? null : set);
    const otherSets = store.getState().temporarySets.filter(({ id }) => id !== set.id);
    store.setState({ temporarySets: isEnded ? otherSets : [...otherSets, set] });
  }

  function startSet(items: PracticeItem[], kind: PracticeSet['kind'] = 'standard'): string {
    const id = cryptography.createUuid();
    saveSet({ id, kind, items, outcomes: [] });
    return id;
  }

  function saveSkipped(questionId: string, isSkipped: boolean): void {
    const { skippedIds } = progress.getState();
    if (skippedIds.includes(questionId) === isSkipped) return;
    progress.saveValue('skippedIds', xor(skippedIds, [questionId]));
  }

  function completeItem(set: PracticeSet, item: PracticeItem): PracticeSet {
    const outcome = getItemOutcome(item);
    saveSkipped(item.questionId, outcome === 'skipped');
    if (set.kind === 'sequential') {
      const { sequentialCursorIds } = progress.getState();
      const { questionsById } = content.getState().catalog;
      const cursorIds = moveCursor(sequentialCursorIds, item.questionId, questionsById);
      progress.saveValue('sequentialCursorIds', cursorIds);
    }
    return { ...set, outcomes: [...set.outcomes, outcome] };
  }

  function removeMissingQuestions(setId: string): PracticeSet | null {
    const set = findSet(setId);
    if (!set) return null;
    const remainingSet = removeMissingItems(set, content.getState().catalog);
    if (remainingSet.items.length < set.items.length) saveSet(remainingSet);
    return isSetComplete(remainingSet) ? remainingSet : null;
  }

  function resetSequence(fields: readonly Field[]): void {
    const { sequentialCursorIds } = progress.getState();
    const { questionsById } = content.getState().catalog;
    const cursorIds = removeCursors(sequentialCursorIds, fields, questionsById);
    progress.saveValue('sequentialCursorIds', cursorIds);
  }

  return {
    ...store,
    startSet,
    removeMissingQuestions,
    resetSequence,
    setPendingStart: (pendingStart) => store.setState({ pendingStart }),
    startFilteredSet(matches, filter) {
      const { summary, skippedIds, sequentialCursorIds } = progress.getState();
      const questions = drawPracticeQuestions(matches, filter, {
        catalog: content.getState().catalog,
        questionStates: summary.questionStates,
        skippedIds,
        sequentialCursorIds,
        random: createSeededRandom(cryptography.createUuid()),
      });
      const items = createPracticeItems(questions);
      return startSet(items, usesCursors(filter) ? 'sequential' : 'standard');
    },
    async checkAnswer(setId, question, answer) {
      const set = findSet(setId);
      const item = getCurrentItem(set);
      if (!set || item?.questionId !== question.id || item.answer) return;
      const attempt = createAttempt(question, answer, {
        id: cryptography.createUuid(),
        sessionId: set.id,
        source: 'PRACTICE',
        isLookup: set.kind === 'single',
        isAfterLesson: set.kind === 'lesson',
        time: formatAttemptTime(clock.getDate()),
      });
      store.setState({ savingSetId: setId });
      // The attempt commits the check: after a kill, the launch copies its answer to the set.
      progress.appendEntry('attempts', attempt);
      saveSet(applyAttemptsToSet(set, [attempt]));
      await storage.flushWrites();
      store.setState({ savingSetId: null });
    },
    advanceSet(setId) {
      const set = findSet(setId);
      const item = getCurrentItem(set);
      if (!set || !item) return null;
      const advancedSet = completeItem(set, item);
      saveSet(advancedSet);
      return isSetComplete(advancedSet) ? advancedSet : null;
    },
    endSet(setId) {
      const set = findSet(setId);
      if (!set) return null;
      const item = getCurrentItem(set);
      const closedSet = item?.answer ? completeItem(set, item) : set;
      saveSet(closedSet, true);
      return closedSet;
    },
    resetSequenceAfterUnlock(previousCatalog) {
      if (previousCatalog.tier === 'FULL' || content.getState().catalog.tier === 'FREE') return;
      const { questionStates } = progress.getState().summary;
      if (!isFullPackMissing(previousCatalog, questionStates)) resetSequence(FIELDS);
    },
    repairSequence(previousCatalog) {
      const { sequentialCursorIds: cursorIds, summary } = progress.getState();
      const { catalog, isVerified } = content.getState();
      if (!isVerified || !hasWithdrawnCursor(cursorIds, catalog)) return;
      // The full pack may still hold a question that has left the free one.
      if (isFullPackMissing(catalog, summary.questionStates)) return;
      const movedIds = moveWithdrawnCursors(cursorIds, catalog, previousCatalog ?? catalog);
      progress.saveValue('sequentialCursorIds', movedIds);
    },
    removeWithdrawnQuestions() {
      const { practiceSet } = progress.getState();
      const { catalog, isVerified } = content.getState();
      if (practiceSet && isVerified && hasWithdrawnItems(practiceSet, catalog)) {
        removeMissingQuestions(practiceSet.id);
      }
    },
  };
}
