import type { Content } from '../source/content';
import type { ChoiceQuestion, SourceQuestion } from '../source/schemas';
import { ABSOLUTE_WORD } from './wordingMarkers';

/** Guessing without knowledge: picks the highest-scoring options and breaks ties at random. */
interface CueStrategy {
  name: string;
  scoreOption: (text: string) => number;
}

export const CUE_STRATEGIES: CueStrategy[] = [
  { name: 'pick the longest', scoreOption: (text) => text.length },
  { name: 'pick the shortest', scoreOption: (text) => -text.length },
  { name: 'avoid absolute words', scoreOption: (text) => (ABSOLUTE_WORD.test(text) ? 0 : 1) },
];

const RANDOM_STRATEGY: CueStrategy = { name: 'pick at random', scoreOption: () => 0 };

function isMultipleChoice(question: SourceQuestion): question is ChoiceQuestion {
  return question.type === 'MC_SINGLE' || question.type === 'MC_MULTI';
}

function countCombinations(setSize: number, subsetSize: number): number {
  if (subsetSize === 0) return 1;
  return (countCombinations(setSize - 1, subsetSize - 1) * setSize) / subsetSize;
}

export function listMultipleChoiceQuestions({ topics }: Content): ChoiceQuestion[] {
  return topics.flatMap((topic) => topic.questions).filter(isMultipleChoice);
}

/** Returns the probability that `strategy`, given the answer count, picks exactly the key. */
export function calculateSolveProbability(
  { options }: ChoiceQuestion,
  { scoreOption }: CueStrategy,
): number {
  const correctScores = options
    .filter(({ correct }) => correct)
    .map(({ text }) => scoreOption(text));
  const wrongScores = options
    .filter(({ correct }) => !correct)
    .map(({ text }) => scoreOption(text));
  const cutoffScore = Math.min(...correctScores);
  if (wrongScores.some((score) => score > cutoffScore)) return 0;

  const tiedCorrectCount = correctScores.filter((score) => score === cutoffScore).length;
  const tiedWrongCount = wrongScores.filter((score) => score === cutoffScore).length;
  return 1 / countCombinations(tiedCorrectCount + tiedWrongCount, tiedCorrectCount);
}

/** Returns the expected ratio of `questions` that `strategy` solves; 0 for no questions. */
export function calculateSolveRate(questions: ChoiceQuestion[], strategy: CueStrategy): number {
  if (questions.length === 0) return 0;
  const probabilities = questions.map((question) => calculateSolveProbability(question, strategy));
  return probabilities.reduce((sum, probability) => sum + probability) / questions.length;
}

export function calculateChanceRate(questions: ChoiceQuestion[]): number {
  return calculateSolveRate(questions, RANDOM_STRATEGY);
}
