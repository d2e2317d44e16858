import { countBy } from 'es-toolkit/array/countBy';

import { FIELDS, QUESTION_TYPES } from '../../../src/schemas/question';
import { type Content, listScenarios } from '../source/content';
import {
  countLessonWords,
  listKeyFigures,
  listLessonQuestions,
  listLessons,
  listTerms,
} from '../source/course';
import {
  countAllQuestions,
  countFieldQuestions,
  countLevelQuestions,
  countTypeQuestions,
  type QuestionCounts,
} from './countQuestions';
import {
  calculateChanceRate,
  calculateSolveProbability,
  calculateSolveRate,
  CUE_STRATEGIES,
  listMultipleChoiceQuestions,
} from './cueStrategies';
import { formatPercentage } from './formatPercentage';
import { calculateNormalCoreRatio, calculateNormalMedianWordCount } from './normalQuestions';
import { formatOptionBalance } from './optionBalance';

const LEVELS = [1, 2, 3, 4];
const LABEL_WIDTH = 28;
const CELL_WIDTH = 10;
const MIN_LISTED_PROBABILITY = 0.5;

function formatRow(label: string, cells: (string | number)[]): string {
  return (
    label.padEnd(LABEL_WIDTH) + cells.map((cell) => String(cell).padStart(CELL_WIDTH)).join('')
  );
}

function formatCountRow(
  label: string,
  { total, withScenario, hard, free }: QuestionCounts,
): string {
  return formatRow(label, [total, withScenario, hard, free]);
}

function formatCounts({ topics }: Content): string[] {
  const fields = FIELDS.filter((field) => topics.some((topic) => topic.blueprint.field === field));
  return [
    formatRow('', ['questions', 'scenario', 'HARD', 'free']),
    ...topics.map((topic) => formatCountRow(topic.blueprint.id, countAllQuestions([topic]))),
    ...fields.map((field) => formatCountRow(field, countFieldQuestions(topics, field))),
    ...QUESTION_TYPES.map((type) => formatCountRow(type, countTypeQuestions(topics, type))),
    ...LEVELS.map((level) => formatCountRow(`Level ${level}`, countLevelQuestions(topics, level))),
    formatCountRow('Total', countAllQuestions(topics)),
  ];
}

function formatCueRates(content: Content): string[] {
  const questions = listMultipleChoiceQuestions(content);
  const chance = formatPercentage(calculateChanceRate(questions));
  return [
    `Solve rates on ${questions.length} MC questions:`,
    ...CUE_STRATEGIES.map((strategy) => {
      const solveRate = formatPercentage(calculateSolveRate(questions, strategy));
      return `  ${strategy.name}: ${solveRate} (chance ${chance})`;
    }),
  ];
}

function formatNormalQuestions(content: Content): string {
  const wordCount = calculateNormalMedianWordCount(content);
  const corePercentage = formatPercentage(calculateNormalCoreRatio(content));
  return `NORMAL questions: median of ${wordCount} words, ${corePercentage} under a core point`;
}

function formatCaseSizes({ topics }: Content): string {
  const counts = countBy(topics.flatMap(listScenarios), ({ questions }) => questions.length);
  const parts = Object.entries(counts).map(([size, count]) => `${count} of size ${size}`);
  return `Cases: ${parts.join(', ') || 'none'}`;
}

function formatCourseCounts(content: Content): string {
  return [
    `Lessons: ${listLessons(content).length}`,
    `terms: ${listTerms(content).length}`,
    `key figures: ${listKeyFigures(content).length}`,
    `examiner questions: ${content.examinerQuestions.length}`,
    `examples: ${content.exampleConcepts.length}`,
  ].join(', ');
}

export function formatLessonSizes(content: Content): string {
  const lines = listLessons(content).map((lesson) => {
    const questionCount = listLessonQuestions(content, lesson.id).length;
    return `  ${lesson.id}: ${countLessonWords(lesson)} words, ${questionCount} questions`;
  });
  return ['Lesson sizes:', ...lines].join('\n');
}

export function formatMetrics(content: Content): string {
  if (content.topics.length === 0) return formatCourseCounts(content);
  return [
    ...formatCounts(content),
    formatNormalQuestions(content),
    formatCaseSizes(content),
    formatCourseCounts(content),
    ...formatOptionBalance(content),
    ...formatCueRates(content),
  ].join('\n');
}

export function formatSolvedQuestions(content: Content): string {
  const questions = listMultipleChoiceQuestions(content);
  const lines = CUE_STRATEGIES.map((strategy) => {
    const ids = questions
      .filter((question) => calculateSolveProbability(question, strategy) >= MIN_LISTED_PROBABILITY)
      .map((question) => question.id);
    return `  ${strategy.name}: ${ids.join(' ') || 'none'}`;
  });
  return [`Solved with a probability of at least ${MIN_LISTED_PROBABILITY}:`, ...lines].join('\n');
}
