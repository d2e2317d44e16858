import { DURATION_MS } from '../../src/constants/theme';
import type { AppDriver } from '../support/AppDriver';
import { visitBlocks, visitCards, visitCourse, visitFreeCourse } from './courseTours';
import { visitMore, visitReference, visitRenderError, visitStorageFaults } from './moreTours';
import {
  visitExamsOnOneDay,
  visitGraduatePlan,
  visitPlanSetup,
  visitPlanStates,
} from './planTours';
import {
  visitConceptEditor,
  visitConversation,
  visitLockedPracticalExam,
  visitRehearsal,
} from './practicalExamTours';
import {
  visitEmptyStates,
  visitLongestContent,
  visitMissingQuestions,
  visitOpenSet,
  visitQuestionTypes,
} from './practiceTours';
import { visitProgress } from './progressTours';
import { visitPackUpdate, visitPurchase, visitRefund, visitRestore } from './purchaseTours';
import { visitQuestionAids } from './questionTours';
import { visitSearch } from './searchTours';
import {
  visitResults,
  visitSimulation,
  visitSimulationHistory,
  visitWithdrawnTasks,
} from './simulationTours';
import { TOUR_DATE, type Tour } from './tour';

export const TOURS: Record<string, Tour> = {
  empty: visitEmptyStates,
  'open-set': visitOpenSet,
  'missing-questions': visitMissingQuestions,
  questions: visitQuestionTypes,
  aids: visitQuestionAids,
  longest: visitLongestContent,
  'course-free': visitFreeCourse,
  'course-full': visitCourse,
  'course-blocks': visitBlocks,
  'course-cards': visitCards,
  'practical-locked': visitLockedPracticalExam,
  'practical-concept': visitConceptEditor,
  'practical-rehearsal': visitRehearsal,
  'practical-conversation': visitConversation,
  simulation: visitSimulation,
  'simulation-history': visitSimulationHistory,
  'simulation-results': visitResults,
  'simulation-withdrawn': visitWithdrawnTasks,
  progress: visitProgress,
  'plan-setup': visitPlanSetup,
  plan: visitPlanStates,
  'plan-graduate': visitGraduatePlan,
  'plan-one-day': visitExamsOnOneDay,
  purchase: visitPurchase,
  restore: visitRestore,
  update: visitPackUpdate,
  refund: visitRefund,
  search: visitSearch,
  reference: visitReference,
  more: visitMore,
  storage: visitStorageFaults,
  'render-error': visitRenderError,
};

/** Runs `tour` on a fixed date, and calls `inspectState` once each state's animations have ended. */
export async function runTour(
  app: AppDriver,
  tour: Tour,
  inspectState: (name: string) => Promise<unknown>,
) {
  await app.page.clock.install({ time: TOUR_DATE });
  await tour(app, async (name, expectedText) => {
    if (expectedText) await app.getText(expectedText).scrollIntoViewIfNeeded();
    await app.page.waitForTimeout(DURATION_MS.long + 200);
    await inspectState(name);
  });
}
