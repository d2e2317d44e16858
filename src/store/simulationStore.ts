import { xor } from 'es-toolkit/array/xor';
import { omit } from 'es-toolkit/object/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findQuestions, hasAllQuestions } from '../domain/content/catalog';
import {
  addRecentDraw,
  createSimulation,
  type SimulationRequest,
} from '../domain/simulation/simulationDraw';
import { scoreSimulation } from '../domain/simulation/simulationResult';
import { getContinuation } from '../domain/simulation/simulationTasks';
import { calculateRemainingSec } from '../domain/simulation/simulationTimer';
import type { Answer, OpenSimulation } from '../schemas/progress';
import type { Services } from '../services/services';
import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

/** With rounding and one tick of delay, the stored `remainingSec` is less than 5 seconds stale. */
const CHECKPOINT_INTERVAL_SEC = 3;

/** Runs the open simulation. Its own state is only the countdown, so a tick notifies only clocks. */
export interface SimulationStore extends StoreApi<{ remainingSec: number }> {
  /** Discards the open simulation, if any, and starts the timer of a new one. */
  startSimulation(request: SimulationRequest): void;
  /** Does nothing while the session's questions need a download. */
  resumeSimulation(): void;
  pauseSimulation(): void;
  /** A refund can uninstall the questions of a running session, which must then stay unscored. */
  pauseIfQuestionsAreMissing(): void;
  /** Reads the clock: updates the countdown, stores it when due, and submits at 0. */
  updateTimer(): void;
  setAnswer(questionId: string, answer: Answer): void;
  toggleFlag(questionId: string): void;
  goToTask(taskIndex: number): void;
  submitSimulation(): void;
  markTaskReviewed(simulationId: string, taskIndex: number): void;
  /** Keeps the result's attempts. */
  deleteResult(simulationId: string): void;
}

export function createSimulationStore(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  progress: ProgressStore,
  content: ContentStore,
): SimulationStore {
  const store = createStore(() => ({ remainingSec: 0 }));
  let deadlineMs = 0;
  let storedRemainingSec = 0;

  /** Returns the open simulation with its current remaining time, if its timer is running. */
  function getRunningSession(): OpenSimulation | null {
    const session = progress.getState().openSimulation;
    if (session?.status !== 'IN_PROGRESS') return null;
    return { ...session, remainingSec: calculateRemainingSec(deadlineMs, clock.getMonotonicMs()) };
  }

  function saveSession(session: OpenSimulation): void {
    storedRemainingSec = session.remainingSec;
    store.setState({ remainingSec: session.remainingSec });
    progress.saveOpenSimulation({ ...session, updatedAt: clock.getDate().toISOString() });
  }

  function submitSimulation(): void {
    const session = getRunningSession();
    if (!session) return;
    const { summary, history } = progress.getState();
    const tasks = findQuestions(content.getState().catalog, session.questionIds);
    const context = { summary, history, date: clock.getDate(), createId: cryptography.createUuid };
    progress.recordFinishedSimulation(scoreSimulation(session, tasks, context));
  }

  /** A change that arrives after the deadline is dropped, and the session expires. */
  function changeRunningSession(
    getChanges: (session: OpenSimulation) => Partial<OpenSimulation>,
  ): void {
    const session = getRunningSession();
    if (!session) return;
    if (session.remainingSec === 0) submitSimulation();
    else saveSession({ ...session, ...getChanges(session) });
  }

  function startTimer(session: OpenSimulation): void {
    deadlineMs = clock.getMonotonicMs() + session.remainingSec * 1000;
    saveSession({ ...session, status: 'IN_PROGRESS' });
  }

  return {
    ...store,
    submitSimulation,
    startSimulation(request) {
      const { openSimulation, summary, recentDraws } = progress.getState();
      if (openSimulation) progress.deleteSimulation(openSimulation.id);
      const { questions } = content.getState().catalog;
      const id = cryptography.createUuid();
      const drawHistory = { questionStates: summary.questionStates, recentDraws };
      const session = createSimulation(request, questions, id, clock.getDate(), drawHistory);
      startTimer(session);
      progress.saveValue('recentDraws', addRecentDraw(recentDraws, session.questionIds));
    },
    resumeSimulation() {
      const session = progress.getState().openSimulation;
      if (session?.status !== 'PAUSED') return;
      const continuation = getContinuation(session, content.getState().catalog);
      if (continuation.status === 'resumable') startTimer(continuation.session);
    },
    pauseSimulation: () => changeRunningSession(() => ({ status: 'PAUSED' })),
    pauseIfQuestionsAreMissing() {
      const session = getRunningSession();
      if (session && !hasAllQuestions(content.getState().catalog, session.questionIds)) {
        saveSession({ ...session, status: 'PAUSED' });
      }
    },
    updateTimer() {
      const remainingSec = getRunningSession()?.remainingSec;
      if (remainingSec === undefined) return;
      store.setState({ remainingSec });
      if (remainingSec === 0) {
        submitSimulation();
      } else if (storedRemainingSec - remainingSec >= CHECKPOINT_INTERVAL_SEC) {
        storedRemainingSec = remainingSec;
        progress.checkpointSimulation(remainingSec);
      }
    },
    setAnswer(questionId, answer) {
      if (getRunningSession()) progress.recordStudyDay(clock.getDate());
      changeRunningSession(({ answers }) => ({ answers: { ...answers, [questionId]: answer } }));
    },
    toggleFlag: (questionId) =>
      changeRunningSession(({ flagged }) => ({ flagged: xor(flagged, [questionId]) })),
    goToTask: (taskIndex) => changeRunningSession(() => ({ taskIndex })),
    markTaskReviewed(simulationId, taskIndex) {
      const { reviewedTaskIndexes } = progress.getState();
      const indexes = reviewedTaskIndexes[simulationId] ?? [];
      if (indexes.includes(taskIndex)) return;
      progress.saveValue('reviewedTaskIndexes', {
        ...reviewedTaskIndexes,
        [simulationId]: [...indexes, taskIndex],
      });
    },
    deleteResult(simulationId) {
      const { reviewedTaskIndexes } = progress.getState();
      progress.deleteSimulation(simulationId);
      progress.saveValue('reviewedTaskIndexes', omit(reviewedTaskIndexes, [simulationId]));
    },
  };
}
