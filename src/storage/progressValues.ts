import {
  mergeById,
  mergeRecords,
  mergeSets,
  preferChangedFields,
  preferDevice,
} from '../domain/backup/mergeRules';
import { mergeFinishedLessons } from '../domain/course/lessonProgress';
import { DEFAULT_STUDY_GOAL } from '../domain/plan/studyGoal';
import { DEFAULT_PRACTICE_FILTER } from '../domain/practice/practiceFilter';
import { mergeConcepts } from '../domain/practicalExam/concepts';
import { mergeRehearsals } from '../domain/practicalExam/rehearsal';
import { finishedLessonsSchema, readingPositionSchema } from '../schemas/courseProgress';
import { rehearsalSchema, userConceptSchema } from '../schemas/practicalExamProgress';
import { practiceFilterSchema } from '../schemas/practiceFilter';
import { practiceSetSchema, questionIdsSchema } from '../schemas/progress';
import { omissionNoticeSchema, studyGoalSchema } from '../schemas/studyGoal';
import * as z from '../schemas/zod';
import { salvageItems, type StoredValue } from './storedValue';

interface ValueDeclaration<T> extends Omit<StoredValue<T>, 'key' | 'isRequired'> {
  onReset: 'clear' | 'keep';
}

function declareValue<T>(declaration: ValueDeclaration<T>): ValueDeclaration<T> {
  return declaration;
}

/** Each name is the value's storage key, its field in the progress store and in a backup. */
const PROGRESS_VALUES = {
  /** Newest first. */
  bookmarks: declareValue({
    schema: questionIdsSchema,
    defaultValue: [],
    merge: mergeSets,
    onReset: 'clear',
  }),
  /** The first one is the current Konzept. */
  concepts: declareValue({
    schema: z.array(userConceptSchema),
    defaultValue: [],
    merge: mergeConcepts,
    salvage: salvageItems(userConceptSchema),
    onReset: 'keep',
  }),
  finishedLessons: declareValue({
    schema: finishedLessonsSchema,
    defaultValue: {},
    merge: mergeFinishedLessons,
    onReset: 'clear',
  }),
  omissionNotice: declareValue({
    schema: z.nullable(omissionNoticeSchema),
    defaultValue: null,
    merge: preferDevice,
    onReset: 'clear',
  }),
  /** The last choices in the practice setup. */
  practiceFilter: declareValue({
    schema: practiceFilterSchema,
    defaultValue: DEFAULT_PRACTICE_FILTER,
    merge: preferChangedFields(DEFAULT_PRACTICE_FILTER),
    onReset: 'clear',
  }),
  practiceSet: declareValue({
    schema: z.nullable(practiceSetSchema),
    defaultValue: null,
    merge: preferDevice,
    onReset: 'clear',
  }),
  /** Most recently read first. */
  readingPositions: declareValue({
    schema: z.array(readingPositionSchema),
    defaultValue: [],
    merge: mergeById,
    onReset: 'clear',
  }),
  /** Oldest first. */
  rehearsals: declareValue({
    schema: z.array(rehearsalSchema),
    defaultValue: [],
    merge: mergeRehearsals,
    salvage: salvageItems(rehearsalSchema),
    onReset: 'clear',
  }),
  /** The question IDs of the last simulations that were started, newest first. */
  recentDraws: declareValue({
    schema: z.array(questionIdsSchema),
    defaultValue: [],
    merge: (device, incoming) => (device.length > 0 ? device : incoming),
    onReset: 'clear',
  }),
  /** Per simulation ID, the tasks of its result that the user has opened. */
  reviewedTaskIndexes: declareValue({
    schema: z.record(z.string(), z.array(z.int())),
    defaultValue: {},
    merge: mergeRecords<number[]>(mergeSets),
    onReset: 'clear',
  }),
  /** Per field, the last question practised in sequential order. Newest first. */
  sequentialCursorIds: declareValue({
    schema: questionIdsSchema,
    defaultValue: [],
    merge: mergeSets,
    onReset: 'clear',
  }),
  /** The questions that were skipped when they were last shown. */
  skippedIds: declareValue({
    schema: questionIdsSchema,
    defaultValue: [],
    merge: mergeSets,
    onReset: 'clear',
  }),
  studyGoal: declareValue({
    schema: studyGoalSchema,
    defaultValue: DEFAULT_STUDY_GOAL,
    merge: preferChangedFields(DEFAULT_STUDY_GOAL),
    onReset: 'keep',
  }),
  /** The day numbers of study that no log records, such as reading or an open simulation. */
  unloggedStudyDays: declareValue({
    schema: z.array(z.int()),
    defaultValue: [],
    merge: mergeSets,
    onReset: 'clear',
  }),
};

export type ValueName = keyof typeof PROGRESS_VALUES;
export type ProgressValues = {
  [Name in ValueName]: (typeof PROGRESS_VALUES)[Name]['defaultValue'];
};

export const VALUE_NAMES = Object.keys(PROGRESS_VALUES) as ValueName[];

export function getValueDeclaration<Name extends ValueName>(
  name: Name,
): ValueDeclaration<ProgressValues[Name]> {
  const declarations: { [Key in ValueName]: ValueDeclaration<ProgressValues[Key]> } =
    PROGRESS_VALUES;
  return declarations[name];
}

export function createValues(
  getValue: <Name extends ValueName>(name: Name) => ProgressValues[Name],
): ProgressValues {
  return Object.fromEntries(VALUE_NAMES.map((name) => [name, getValue(name)])) as ProgressValues;
}
