import {
  applyCardEntries,
  createCardReview,
  EMPTY_CARD_SUMMARY,
} from '../src/domain/cards/cardLog';
import { createConcept } from '../src/domain/practicalExam/concepts';
import { getExaminerCardId } from '../src/domain/practicalExam/conversation';
import { PHASE_PLANS } from '../src/domain/practicalExam/phasePlans';
import { calculatePhaseTimes, createRehearsal } from '../src/domain/practicalExam/rehearsal';
import { CONCEPT_LIMITS, type ExaminerQuestion } from '../src/schemas/practicalExam';
import {
  userConceptSchema,
  type Rehearsal,
  type UserConcept,
} from '../src/schemas/practicalExamProgress';
import { createExampleConcept } from './courseFixture';

const EDIT_DATE = new Date('2027-01-05T18:30:00');

export function createEmptyConcept(overrides: Partial<UserConcept> = {}): UserConcept {
  return { ...createConcept('concept', EDIT_DATE), ...overrides };
}

/** A complete Konzept without warnings, with the proposed phases of the four-step method. */
export function createUserConcept(overrides: Partial<UserConcept> = {}): UserConcept {
  return userConceptSchema.parse({
    ...createEmptyConcept(),
    ...createExampleConcept(),
    id: 'concept',
    candidateName: 'Sandra Berger',
    phases: PHASE_PLANS['four-step'],
    ...overrides,
  });
}

/** Fills every list to its limit, and every text with repetitions of `text`. */
export function createLongestConcept(text: string): UserConcept {
  const limits = CONCEPT_LIMITS;
  const repeatText = (length: number) => ''.padEnd(length, text);
  const title = repeatText(limits.titleLength);
  const prose = repeatText(limits.textLength);
  const part = repeatText(limits.objectivePartLength);
  const cell = repeatText(limits.workStepTextLength);
  return createUserConcept({
    title,
    occupation: title,
    candidateName: title,
    learner: prose,
    setting: prose,
    broadObjective: prose,
    intermediateObjective: prose,
    objective: { condition: part, standard: part, behavior: part },
    motivation: prose,
    methodReason: prose,
    workSteps: Array(limits.workStepCount).fill({ what: cell, how: cell, why: cell }),
    materials: prose,
    safety: prose,
    phases: Array(limits.phaseCount).fill({
      title: repeatText(limits.phaseTitleLength),
      minutes: limits.phaseMinutes,
      notes: repeatText(limits.phaseNotesLength),
    }),
    assessment: prose,
  });
}

/** Returns the card summary after each of `questions` was rated `good` on `date`. */
export function rateExaminerCards(questions: ExaminerQuestion[], date: Date) {
  const reviews = questions.map((question) =>
    createCardReview(getExaminerCardId(question), 'good', { id: question.id, date }),
  );
  return applyCardEntries(EMPTY_CARD_SUMMARY, reviews);
}

/** The default run takes 16:10 of a planned 14:00. */
export function createTestRehearsal(
  overrides: Partial<Rehearsal> = {},
  endOffsetsSec = [160, 440, 790, 970],
): Rehearsal {
  const concept = createUserConcept();
  const phases = calculatePhaseTimes(concept.phases, endOffsetsSec);
  return {
    ...createRehearsal(concept, phases, { id: 'rehearsal', date: EDIT_DATE }),
    ...overrides,
  };
}
