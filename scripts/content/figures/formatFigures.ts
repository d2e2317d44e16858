import { FIELDS, QUESTION_TYPES } from '../../../src/schemas/question';
import type { Content } from '../source/content';
import {
  countAllQuestions,
  countFieldQuestions,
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
import { formatOptionBalance } from './optionBalance';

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

export function formatFigures(content: Content): string {
  return [
    ...formatCounts(content),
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
