import { toDayNumber, type LocalDate } from '../../utils/localDate';

interface StudyRecords {
  summary: { studyDays: number[] };
  cardSummary: { studyDays: number[] };
  unloggedStudyDays: number[];
}

/** Returns the day numbers of every kind of study. A day can occur more than once. */
export function listStudyDays({ summary, cardSummary, unloggedStudyDays }: StudyRecords): number[] {
  return [...summary.studyDays, ...cardSummary.studyDays, ...unloggedStudyDays];
}

/** Counts consecutive study days up to `today`, or up to yesterday if today has no study yet. */
export function calculateStreak(studyDays: number[], today: LocalDate): number {
  const days = new Set(studyDays);
  const todayNumber = toDayNumber(today);
  const lastDay = days.has(todayNumber) ? todayNumber : todayNumber - 1;
  let streak = 0;
  while (days.has(lastDay - streak)) streak += 1;
  return streak;
}
