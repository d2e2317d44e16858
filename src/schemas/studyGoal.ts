import * as z from './zod';

export const DAILY_MINUTES_OPTIONS = [15, 30, 45, 60, 90, 120, 180] as const;
/** In display order, numbered like `Date.getDay`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export const studyGoalSchema = z.object({
  /** The date of the written exam. */
  examDate: z.nullable(z.iso.date()),
  practicalExamDate: z.nullable(z.iso.date()),
  /** Whether the user has attended a course; null until they say. */
  hasCourse: z.nullable(z.boolean()),
  dailyMinutes: z.literal(DAILY_MINUTES_OPTIONS),
  weekdays: z.array(z.literal(WEEKDAYS)).check(z.minLength(1), z.maxLength(WEEKDAYS.length)),
});

/** The study day on which Home said what the plan for `examDate` leaves out. */
export const omissionNoticeSchema = z.object({ examDate: z.iso.date(), shownOn: z.iso.date() });

export type StudyGoal = z.infer<typeof studyGoalSchema>;
export type Weekday = (typeof WEEKDAYS)[number];
export type OmissionNotice = z.infer<typeof omissionNoticeSchema>;
