import type { Field, QuestionType } from '../../../src/schemas/question';
import type { LoadedTopic } from '../source/content';
import type { SourceQuestion } from '../source/schemas';

export interface QuestionCounts {
  total: number;
  withScenario: number;
  hard: number;
  free: number;
}

function countQuestions(questions: SourceQuestion[]): QuestionCounts {
  return {
    total: questions.length,
    withScenario: questions.filter((question) => question.scenario !== undefined).length,
    hard: questions.filter((question) => question.difficulty === 'HARD').length,
    free: questions.filter((question) => question.free).length,
  };
}

export function countAllQuestions(topics: LoadedTopic[]): QuestionCounts {
  return countQuestions(topics.flatMap((topic) => topic.questions));
}

export function countFieldQuestions(topics: LoadedTopic[], field: Field): QuestionCounts {
  return countAllQuestions(topics.filter((topic) => topic.blueprint.field === field));
}

export function countTypeQuestions(topics: LoadedTopic[], type: QuestionType): QuestionCounts {
  const questions = topics.flatMap((topic) => topic.questions);
  return countQuestions(questions.filter((question) => question.type === type));
}

export function countLevelQuestions(topics: LoadedTopic[], level: number): QuestionCounts {
  const questions = topics.flatMap((topic) => topic.questions);
  return countQuestions(questions.filter((question) => question.points === level));
}
