import type { Round } from './allocation';
import type { DayFocus } from './schedule';

/** A beginner's day has room for one lesson per this many minutes, beside the reserved part. */
const DAILY_MINUTES_PER_LESSON = 10;
/** Likewise for a graduate's new questions, the closing questions of lessons included. */
const DAILY_MINUTES_PER_QUESTION = 2;
/** About what mistakes, reviews and cards leave of a day. */
const NEW_MATERIAL_RATIO = 0.72;

/** The part of every day that no new material can take. */
const RESERVED_ROUNDS: Round[] = [
  { activity: 'mistakes', maxRatio: 0.17 },
  { activity: 'reviews', maxRatio: 0.09 },
];

const BEGINNER_ROUNDS: Round[] = [
  { activity: 'lessons', maxRatio: NEW_MATERIAL_RATIO },
  { activity: 'cards', maxRatio: 0.1 },
  { activity: 'mistakes', maxRatio: 0.25 },
  { activity: 'newQuestions' },
];

const GRADUATE_ROUNDS: Round[] = [
  { activity: 'cards', maxRatio: 0.05 },
  { activity: 'lessons', maxRatio: 0.2 },
  { activity: 'newQuestions' },
];

const FINAL_ROUNDS: Round[] = [
  { activity: 'cards', maxRatio: 0.2 },
  { activity: 'newQuestions', maxRatio: 0.3 },
];

const FINAL_WEAK_LESSON_ROUND: Round = { activity: 'lessons', maxRatio: 0.17 };

/** Lessons come late: they fill the day of someone who has read too little to practise. */
const REMAINDER_ROUNDS: Round[] = [
  { activity: 'mistakes' },
  { activity: 'newQuestions' },
  { activity: 'reviews' },
  { activity: 'lessons' },
  { activity: 'cards' },
];

/** Returns the order in which the activities get a day's minutes. */
export function getRounds(focus: DayFocus, hasCourse: boolean | null): Round[] {
  switch (focus) {
    case 'simulation':
      return RESERVED_ROUNDS;
    case 'learning':
      return [
        ...RESERVED_ROUNDS,
        ...(hasCourse ? GRADUATE_ROUNDS : BEGINNER_ROUNDS),
        ...REMAINDER_ROUNDS,
      ];
    case 'final':
      return [
        ...RESERVED_ROUNDS,
        ...FINAL_ROUNDS,
        ...(hasCourse ? [FINAL_WEAK_LESSON_ROUND] : []),
        ...REMAINDER_ROUNDS,
      ];
  }
}

export function countDailyLessons(dailyMinutes: number): number {
  return Math.floor(dailyMinutes / DAILY_MINUTES_PER_LESSON);
}

export function countDailyQuestions(dailyMinutes: number): number {
  return Math.floor(dailyMinutes / DAILY_MINUTES_PER_QUESTION);
}
