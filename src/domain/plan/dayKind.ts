import type { StudyGoal } from '../../schemas/studyGoal';
import { toDayNumber, type LocalDate } from '../../utils/localDate';
import { findUpcomingExam, haveExamDatesPassed, isStudyDay, type ExamPart } from './studyGoal';

/** An `ExamPart` stands for a study day toward that part. The other days have no goal. */
type DayKind = ExamPart | 'rest' | 'exam' | 'afterExams';

/** An exam day begins at midnight, although the study day of its eve runs until 04:00. */
export function getDayKind(
  goal: StudyGoal,
  studyDate: LocalDate,
  calendarDate: LocalDate = studyDate,
): DayKind {
  const exam = findUpcomingExam(goal, calendarDate);
  if (exam?.daysLeft === 0) return 'exam';
  if (haveExamDatesPassed(goal, calendarDate)) return 'afterExams';
  if (!isStudyDay(goal, toDayNumber(studyDate))) return 'rest';
  return exam?.part ?? 'written';
}
