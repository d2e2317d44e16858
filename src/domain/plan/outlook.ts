import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Lesson } from '../../schemas/course';
import { fromDayNumber, toDayNumber, type LocalDate } from '../../utils/localDate';
import type { Catalog } from '../content/catalog';
import { countClosingQuestions } from '../course/lessonQuestions';
import { getDayKind } from './dayKind';
import { findUnreadLessons, prioritizeLessons } from './lessonQueue';
import type { PlanInput } from './planInput';
import { countDailyLessons, countDailyQuestions } from './priorities';
import { createSchedule, getDayFocus, type DayFocus, type Schedule } from './schedule';
import { countStudyDays, findUpcomingExam } from './studyGoal';
import type { TodayPlan } from './todayPlan';

/** Beyond these, the outlook lists only simulations, the last days and the exams. */
const DETAILED_DAY_COUNT = 7;
/** A beginner's days before the written exam differ by their lessons, so more are listed. */
const DETAILED_LESSON_DAY_COUNT = 28;

export interface PlanDay {
  date: LocalDate;
  /** `repetition` is a learning day for which no new material will be left. */
  kind: DayFocus | 'repetition' | 'rest' | 'practical' | 'writtenExam' | 'practicalExam';
  /** What a beginner who keeps to the plan will read at least. */
  lessons: Lesson[];
  /** The days between the previous entry and this one. */
  skippedDayCount: number;
}

function getPlanDayKind(
  { studyGoal }: PlanInput,
  schedule: Schedule,
  day: number,
): PlanDay['kind'] {
  const date = fromDayNumber(day);
  const kind = getDayKind(studyGoal, date);
  if (kind === 'exam') return date === studyGoal.examDate ? 'writtenExam' : 'practicalExam';
  if (kind === 'written') return getDayFocus(schedule, day);
  return kind === 'practical' ? kind : 'rest';
}

function listDays({ studyGoal, today, calendarDate }: PlanInput, schedule: Schedule): number[] {
  if (getDayKind(studyGoal, today, calendarDate) === 'afterExams') return [];
  const tomorrow = toDayNumber(today) + 1;
  const exam = findUpcomingExam(studyGoal, calendarDate);
  const dayCount =
    exam?.part === 'written' && !studyGoal.hasCourse
      ? DETAILED_LESSON_DAY_COUNT
      : DETAILED_DAY_COUNT;
  const detailedDays = range(tomorrow, tomorrow + dayCount);
  if (!exam) return detailedDays;

  const examDay = toDayNumber(exam.date);
  const milestones =
    exam.part === 'written'
      ? [...schedule.simulationDays, ...range(schedule.firstFinalDay, examDay)]
      : [];
  const days = new Set([...detailedDays, ...milestones, examDay]);
  if (studyGoal.practicalExamDate) days.add(toDayNumber(studyGoal.practicalExamDate));
  // A single skipped day would take a row all the same.
  const singleGaps = [...days]
    .map((day) => day + 1)
    .filter((day) => !days.has(day) && days.has(day + 1));
  return [...days, ...singleGaps]
    .filter((day) => day >= tomorrow && day <= examDay)
    .sort((left, right) => left - right);
}

/** Returns the lessons that a beginner reads after today, in the order of the plan. */
function listLaterLessons(input: PlanInput, schedule: Schedule, todayLessons: Lesson[]): Lesson[] {
  const { catalog, studyGoal, finishedLessons } = input;
  if (studyGoal.hasCourse) return [];
  const lessons = findUnreadLessons(input).filter(
    (lesson) => !finishedLessons[lesson.id] && !todayLessons.includes(lesson),
  );
  const isLearningDay = getPlanDayKind(input, schedule, toDayNumber(input.today)) === 'learning';
  const dayCount = schedule.learningDayCount - Number(isLearningDay);
  return prioritizeLessons(catalog, lessons, dayCount * countDailyLessons(studyGoal.dailyMinutes));
}

function sumClosingQuestions(catalog: Catalog, lessons: Lesson[]): number {
  return sumBy(lessons, ({ id }) => countClosingQuestions(catalog, id));
}

/** Returns the days from tomorrow to the upcoming exam, given that `todayPlan` gets done. */
export function createOutlook(input: PlanInput, todayPlan: TodayPlan): PlanDay[] {
  const { catalog, studyGoal, summary, today } = input;
  const schedule = createSchedule(input);
  const todaySteps = todayPlan.kind === 'written' ? todayPlan.steps : [];
  const todayLessons = todaySteps.flatMap((step) =>
    step.kind === 'lessons' ? step.openLessons : [],
  );
  const lessonQueue = listLaterLessons(input, schedule, todayLessons);
  let unseenCount =
    catalog.questions.filter(({ id }) => !summary.questionStates[id]).length -
    sumBy(todaySteps, ({ kind, openCount }) => (kind === 'newQuestions' ? openCount : 0)) -
    sumClosingQuestions(catalog, todayLessons);

  function takeMaterial(): Pick<PlanDay, 'kind' | 'lessons'> {
    const lessons = lessonQueue.splice(0, countDailyLessons(studyGoal.dailyMinutes));
    const kind = lessons.length > 0 || unseenCount > 0 ? 'learning' : 'repetition';
    unseenCount -=
      lessons.length > 0
        ? sumClosingQuestions(catalog, lessons)
        : countDailyQuestions(studyGoal.dailyMinutes);
    return { kind, lessons };
  }

  function skipMaterial(dayCount: number): void {
    for (let index = 0; index < dayCount; index += 1) {
      if (takeMaterial().kind === 'repetition') return;
    }
  }

  return listDays(input, schedule).map((day, index, days) => {
    const firstSkippedDay = (days[index - 1] ?? toDayNumber(today)) + 1;
    skipMaterial(countStudyDays(studyGoal, firstSkippedDay, day));
    const kind = getPlanDayKind(input, schedule, day);
    return {
      ...(kind === 'learning' ? takeMaterial() : { kind, lessons: [] }),
      date: fromDayNumber(day),
      skippedDayCount: day - firstSkippedDay,
    };
  });
}
