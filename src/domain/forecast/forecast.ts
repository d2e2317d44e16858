import { sumBy } from 'es-toolkit/math/sumBy';

import type { Lesson } from '../../schemas/course';
import type { FinishedLessons } from '../../schemas/courseProgress';
import type { Topic } from '../../schemas/pack';
import { FIELDS, type Field } from '../../schemas/question';
import { fromDayNumber, toDayNumber, type LocalDate } from '../../utils/localDate';
import { findChapter, findLesson, type Catalog } from '../content/catalog';
import { isPassingScore } from '../question/scoring';
import { weightTopics, type WeightedTopic } from './examWeights';
import { estimateGroups, type GroupEstimate } from './groupEstimates';
import type { Observation } from './observations';

export const MIN_FORECAST_OBSERVATIONS = 15;
const MIN_SETTLED_OBSERVATIONS = 50;
/** The half-width of an 85 % interval in standard deviations. */
const RANGE_Z_SCORE = 1.44;
/** The standard deviation, in points, allowed for the model's own assumptions. */
const MODEL_ERROR = 3;
/** What study can realistically reach in a topic. */
const ATTAINABLE_SUCCESS_RATE = 0.9;
const MIN_GAIN_POINTS = 0.1;
const TOP_GAIN_COUNT = 3;
const HISTORY_LENGTH = 5;

/** In whole points out of 100. */
export interface ScoreRange {
  low: number;
  expected: number;
  high: number;
}

export interface TopicGain extends WeightedTopic {
  /** The exam points that study of the topic can still add. */
  gainPoints: number;
}

export interface Forecast {
  /** Null below `MIN_FORECAST_OBSERVATIONS`. */
  range: ScoreRange | null;
  observationCount: number;
  /** A field without an observation has no range. */
  fields: { field: Field; range: ScoreRange | null; observationCount: number }[];
  /** All topics, the largest gain first. */
  topicGains: TopicGain[];
}

export type Verdict = 'pass' | 'uncertain' | 'fail';

function combineGroups(groups: GroupEstimate[]): ScoreRange {
  const scale = 100 / sumBy(groups, (group) => group.examPoints);
  const expected = scale * sumBy(groups, (group) => group.examPoints * group.successRate);
  const variance = sumBy(groups, (group) => (scale * group.examPoints) ** 2 * group.variance);
  const margin = RANGE_Z_SCORE * Math.sqrt(variance + MODEL_ERROR ** 2);
  return {
    low: Math.max(0, Math.round(expected - margin)),
    expected: Math.round(expected),
    high: Math.min(100, Math.round(expected + margin)),
  };
}

function summarizeGroups(
  groups: GroupEstimate[],
  minObservationCount: number,
): Pick<Forecast, 'range' | 'observationCount'> {
  const observationCount = sumBy(groups, (group) => group.observationCount);
  const range = observationCount < minObservationCount ? null : combineGroups(groups);
  return { range, observationCount };
}

function calculateTopicGains(topics: Topic[], groups: GroupEstimate[]): TopicGain[] {
  const gains: Record<string, number> = {};
  for (const { topic, examPoints, successRate } of groups.flatMap((group) => group.parts)) {
    const gainPoints = examPoints * Math.max(0, ATTAINABLE_SUCCESS_RATE - successRate);
    gains[topic.id] = (gains[topic.id] ?? 0) + gainPoints;
  }
  return weightTopics(topics)
    .map(({ topic, examPoints }) => ({ topic, examPoints, gainPoints: gains[topic.id] ?? 0 }))
    .sort((left, right) => right.gainPoints - left.gainPoints);
}

function createForecast(catalog: Catalog, observations: Observation[], today: LocalDate): Forecast {
  const groups = estimateGroups(catalog, observations, toDayNumber(today));
  return {
    ...summarizeGroups(groups, MIN_FORECAST_OBSERVATIONS),
    fields: FIELDS.map((field) => {
      const fieldGroups = groups.filter((group) => group.field === field);
      return { field, ...summarizeGroups(fieldGroups, 1) };
    }),
    topicGains: calculateTopicGains(catalog.topics, groups),
  };
}

const cachedForecasts = new WeakMap<
  Observation[],
  { catalog: Catalog; today: LocalDate; forecast: Forecast }
>();

/** Caches its result, which Home, its advice and the draw of the next step all need. */
export function calculateForecast(
  catalog: Catalog,
  observations: Observation[],
  today: LocalDate,
): Forecast {
  const cached = cachedForecasts.get(observations);
  if (cached?.catalog === catalog && cached.today === today) return cached.forecast;
  const forecast = createForecast(catalog, observations, today);
  cachedForecasts.set(observations, { catalog, today, forecast });
  return forecast;
}

/** A pass or a fail is forecast only if the whole range lies on that side of the pass mark. */
export function getVerdict({ low, high }: ScoreRange): Verdict {
  if (isPassingScore(low)) return 'pass';
  return isPassingScore(high) ? 'uncertain' : 'fail';
}

export function isPreliminary(observationCount: number): boolean {
  return observationCount < MIN_SETTLED_OBSERVATIONS;
}

export function findTopGains({ topicGains }: Forecast): TopicGain[] {
  return topicGains.slice(0, TOP_GAIN_COUNT).filter((gain) => gain.gainPoints >= MIN_GAIN_POINTS);
}

/** Returns the topic's first unfinished lesson or, if all are finished, its first one. */
export function findTopicLesson(
  catalog: Catalog,
  topicId: string,
  finishedLessons: FinishedLessons,
): Lesson | undefined {
  const outlines = findChapter(catalog, topicId)?.lessons ?? [];
  const lessons = outlines.flatMap(({ id }) => findLesson(catalog, id) ?? []);
  return lessons.find(({ id }) => !finishedLessons[id]) ?? lessons[0];
}

/** Returns the forecast at the end of a few evenly chosen study days before `today`, oldest first. */
export function calculateForecastHistory(
  catalog: Catalog,
  observations: Observation[],
  today: LocalDate,
): { date: LocalDate; range: ScoreRange }[] {
  const todayNumber = toDayNumber(today);
  const days = [...new Set(observations.slice(MIN_FORECAST_OBSERVATIONS - 1).map(({ day }) => day))]
    .filter((day) => day < todayNumber)
    .sort((left, right) => left - right);
  const stride = Math.ceil(days.length / HISTORY_LENGTH);
  return days
    .filter((_, index) => index % stride === 0)
    .flatMap((day) => {
      const earlierObservations = observations.filter((observation) => observation.day <= day);
      const groups = estimateGroups(catalog, earlierObservations, day);
      const { range } = summarizeGroups(groups, MIN_FORECAST_OBSERVATIONS);
      return range ? [{ date: fromDayNumber(day), range }] : [];
    });
}
