import type { FinishedLessons } from '../../schemas/courseProgress';
import type { StudyGoal } from '../../schemas/studyGoal';
import type { LocalDate } from '../../utils/localDate';
import type { CardSummary } from '../cards/cardLog';
import type { Catalog } from '../content/catalog';
import type { ProgressSummary } from '../progress/progressSummary';
import type { HistoryEntry } from '../simulation/simulationResult';

/** The plan is not stored: it follows from this, so a missed day or a new date needs no repair. */
export interface PlanInput {
  catalog: Catalog;
  studyGoal: StudyGoal;
  summary: ProgressSummary;
  cardSummary: CardSummary;
  finishedLessons: FinishedLessons;
  history: HistoryEntry[];
  /** The study day; see `toStudyDate`. */
  today: LocalDate;
  /** Differs from `today` between midnight and 04:00. */
  calendarDate: LocalDate;
}
