import type { OmissionNotice } from '../../schemas/studyGoal';
import { toDayNumber, type LocalDate } from '../../utils/localDate';
import { findUnfinishedLessons } from '../course/lessonProgress';
import { calculateForecast } from '../forecast/forecast';
import { lacksOnlySimulation, type Readiness } from '../progress/readiness';
import { findOmission, type Omission } from './omission';
import type { PlanInput } from './planInput';
import { listTakenSimulationDays, MIN_DAYS_BETWEEN_SIMULATIONS } from './schedule';
import { findUpcomingExam, haveExamDatesPassed, type ExamPart } from './studyGoal';

export type Advice =
  | { kind: 'examDay' | 'eve'; part: ExamPart | 'both' }
  | { kind: 'omission'; omission: Omission; examDate: LocalDate }
  | { kind: 'simulationBelowForecast'; score: number }
  | {
      kind:
        | 'fullPackMissing'
        | 'writtenExamOver'
        | 'examsOver'
        | 'freeContentUsed'
        | 'setup'
        | 'simulationDue';
    };

function isFreeContentUsed({ catalog, summary, finishedLessons, studyGoal }: PlanInput): boolean {
  return (
    catalog.tier === 'FREE' &&
    catalog.questions.every(({ id }) => summary.questionStates[id]) &&
    (studyGoal.hasCourse !== false || findUnfinishedLessons(catalog, finishedLessons).length === 0)
  );
}

function hasRecentSimulation(input: PlanInput): boolean {
  const today = toDayNumber(input.today);
  return listTakenSimulationDays(input).some((day) => today - day < MIN_DAYS_BETWEEN_SIMULATIONS);
}

function isSimulationBelowForecast(input: PlanInput, score: number): boolean {
  const { catalog, summary, today } = input;
  if (!listTakenSimulationDays(input).includes(toDayNumber(today))) return false;
  const { range } = calculateForecast(catalog, summary.observations, today);
  return range !== null && score < range.low;
}

/** Returns the advice for the eve of an exam, its day, and the time after the last one. */
export function findDateAdvice({ studyGoal, calendarDate }: PlanInput): Advice | null {
  const exam = findUpcomingExam(studyGoal, calendarDate);
  if (exam && exam.daysLeft <= 1) {
    const part = studyGoal.examDate === studyGoal.practicalExamDate ? 'both' : exam.part;
    return { kind: exam.daysLeft === 0 ? 'examDay' : 'eve', part };
  }
  if (!haveExamDatesPassed(studyGoal, calendarDate)) return null;
  return { kind: studyGoal.practicalExamDate ? 'examsOver' : 'writtenExamOver' };
}

/** Returns the one piece of advice for Home. An omission is named on one day per exam date. */
export function findAdvice(
  input: PlanInput,
  readiness: Readiness,
  omissionNotice: OmissionNotice | null,
): Advice | null {
  const { catalog, studyGoal, summary, today, calendarDate } = input;
  const exam = findUpcomingExam(studyGoal, calendarDate);

  if (readiness.isFullPackMissing) return { kind: 'fullPackMissing' };
  const dateAdvice = findDateAdvice(input);
  if (dateAdvice) return dateAdvice;
  if (exam?.part === 'practical' || summary.attemptCount === 0) return null;
  if (isFreeContentUsed(input)) return { kind: 'freeContentUsed' };
  if (studyGoal.hasCourse === null) return { kind: 'setup' };
  const score = readiness.lastSimulationScore;
  if (score !== null && isSimulationBelowForecast(input, score)) {
    return { kind: 'simulationBelowForecast', score };
  }

  if (!exam) {
    const isDue = lacksOnlySimulation(readiness) && !hasRecentSimulation(input);
    return catalog.tier === 'FULL' && isDue ? { kind: 'simulationDue' } : null;
  }
  const wasNamedEarlier =
    omissionNotice?.examDate === exam.date && omissionNotice.shownOn !== today;
  const omission = wasNamedEarlier ? null : findOmission(input);
  return omission && { kind: 'omission', omission, examDate: exam.date };
}
