import { groupBy } from 'es-toolkit/array/groupBy';
import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Catalog } from '../../src/domain/content/catalog';
import { FIELDS, type Question } from '../../src/schemas/question';
import { createSeededRandom } from '../../src/utils/random';

// A simulated candidate. Every number here is an assumption, and none comes from the app's own
// forecast, plan or review schedule.

const FACTS_PER_LESSON = 4;
const PRIOR_KNOWLEDGE = { beginner: [0.1, 0.3], graduate: [0.4, 0.65], any: [0.1, 0.95] } as const;
/** The chance of applying a known fact correctly, by level. */
const APPLICATION_RATES: Record<number, number> = { 1: 0.98, 2: 0.9, 3: 0.7, 4: 0.55 };
/** The chance of a correct answer without the fact, at level 2. */
const GUESS_RATES = { MC_SINGLE: 0.3, MC_MULTI: 0.15, NUMBERS: 0.08, ORDER: 0.1, CLOZE: 0.12 };
const GUESS_FACTORS: Record<number, number> = { 1: 1.5, 2: 1, 3: 0.7, 4: 0.5 };
const EXAM_FIELD_RATIOS = { HF1: 0.2, HF2: 0.25, HF3: 0.4, HF4: 0.1, CROSS: 0.05 };
const EXAM_LEVEL_RATIOS = { 1: 0.25, 2: 0.6, 3: 0.15 };
/** A card shows a bare term or figure, so it teaches this part of what an explanation does. */
export const CARD_EFFECT = 0.3;

export type Background = keyof typeof PRIOR_KNOWLEDGE;

/** Fades hyperbolically. Each exposure on a later day slows the fading. */
interface Trace {
  strength: number;
  halfLifeDays: number;
  lastDay: number;
}

function getStrength(trace: Trace | undefined, day: number) {
  return trace ? trace.strength / (1 + (day - trace.lastDay) / trace.halfLifeDays) : 0;
}

function reinforceTrace(trace: Trace, day: number, rate: number): Trace {
  const strength = getStrength(trace, day);
  const spacing = Math.min(1, (day - trace.lastDay) / 3);
  return {
    strength: strength + rate * (1 - strength),
    halfLifeDays: trace.halfLifeDays * (1 + 3 * rate * spacing),
    lastDay: day,
  };
}

/**
 * Each question tests one of its main lesson's facts. A lesson teaches each of its facts as much as
 * one explanation does. Apart from the facts, the learner remembers solutions for a while.
 */
export function createLearner(catalog: Catalog, seed: string, background: Background) {
  const random = createSeededRandom(seed);
  const drawFixed = (key: string, min: number, max: number) =>
    min + (max - min) * createSeededRandom(`${seed}:${key}`)();
  const [minKnowledge, maxKnowledge] = PRIOR_KNOWLEDGE[background];
  const baseKnowledge = drawFixed('knowledge', minKnowledge, maxKnowledge);
  const learningRate = drawFixed('rate', 0.4, 0.65);
  const factHalfLifeDays = drawFixed('half-life', 10, 30);
  const traces = new Map<string, Trace>();

  const getFactId = (lessonId: string | undefined, itemId: string) =>
    `${lessonId}:${Math.floor(drawFixed(itemId, 0, FACTS_PER_LESSON))}`;
  const items = new Map(
    catalog.questions.map(({ id, field, topic, lessonIds }) => {
      const factId = getFactId(lessonIds[0], id);
      const offset =
        drawFixed(field, -0.1, 0.1) + drawFixed(topic, -0.2, 0.2) + drawFixed(factId, -0.2, 0.2);
      return [id, { factId, priorKnowledge: clamp(baseKnowledge + offset, 0, 1) }];
    }),
  );

  function learnTrace(id: string, day: number, rate: number, halfLifeDays = factHalfLifeDays) {
    const trace = traces.get(id) ?? { strength: 0, halfLifeDays, lastDay: day };
    traces.set(id, reinforceTrace(trace, day, rate));
  }

  /** The chance of solving a task like `question` that the learner has never seen. */
  function getTransferRate(question: Question, day: number) {
    const { factId, priorKnowledge } = items.get(question.id)!;
    const knowledge = priorKnowledge + (1 - priorKnowledge) * getStrength(traces.get(factId), day);
    const guessRate = GUESS_RATES[question.type] * GUESS_FACTORS[question.points]!;
    return knowledge * APPLICATION_RATES[question.points]! + (1 - knowledge) * guessRate;
  }

  const strata = groupBy(catalog.questions, ({ field, points }): string => `${field}:${points}`);

  return {
    answerQuestion(question: Question, day: number) {
      const isRemembered = random() < getStrength(traces.get(question.id), day);
      const isCorrect = isRemembered || random() < getTransferRate(question, day);
      learnTrace(items.get(question.id)!.factId, day, learningRate);
      learnTrace(question.id, day, 0.7, 3);
      return isCorrect;
    },
    readLesson(lessonId: string, day: number) {
      for (let index = 0; index < FACTS_PER_LESSON; index += 1) {
        learnTrace(`${lessonId}:${index}`, day, learningRate);
      }
    },
    /** Returns whether the card was known. */
    reviewCard({ id, lessonId }: { id: string; lessonId: string }, day: number) {
      const factId = getFactId(lessonId, id);
      const isKnown = [id, factId].some((key) => random() < getStrength(traces.get(key), day));
      learnTrace(factId, day, CARD_EFFECT * learningRate);
      learnTrace(id, day, 0.7, 3);
      return isKnown || random() < baseKnowledge;
    },
    getFactId,
    listFactIds: (lessonId: string) =>
      range(FACTS_PER_LESSON).map((index) => `${lessonId}:${index}`),
    /** Returns, by fact ID, the points that knowing the fact would add to the true score. */
    getMissingPoints(day: number) {
      const points = new Map<string, number>();
      for (const field of FIELDS) {
        for (const [level, ratio] of Object.entries(EXAM_LEVEL_RATIOS)) {
          const questions = strata[`${field}:${level}`] ?? [];
          const weight = (100 * EXAM_FIELD_RATIOS[field] * ratio) / questions.length;
          for (const question of questions) {
            const { factId } = items.get(question.id)!;
            const gap = APPLICATION_RATES[question.points]! - getTransferRate(question, day);
            points.set(factId, (points.get(factId) ?? 0) + weight * gap);
          }
        }
      }
      return points;
    },
    /** The expected score in an exam of unseen tasks on `day`. */
    getTrueScore(day: number) {
      return sumBy(FIELDS, (field) => {
        const levels = Object.entries(EXAM_LEVEL_RATIOS).flatMap(([level, ratio]) => {
          const questions = strata[`${field}:${level}`];
          return questions ? [{ ratio, questions }] : [];
        });
        const solvedRatio = sumBy(
          levels,
          ({ ratio, questions }) =>
            ratio * meanBy(questions, (question) => getTransferRate(question, day)),
        );
        return (100 * EXAM_FIELD_RATIOS[field] * solvedRatio) / sumBy(levels, ({ ratio }) => ratio);
      });
    },
  };
}
