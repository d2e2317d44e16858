import type { Question } from '../../../src/schemas/question';
import type { QuestionContext } from '../source/content';
import type { SourceQuestion } from '../source/schemas';

type AnswerFields = Pick<Question, 'options' | 'correct' | 'gaps'>;

function getOptionKey({ type }: SourceQuestion, index: number): string {
  return type === 'NUMBERS' ? String(index + 1) : String.fromCharCode('a'.charCodeAt(0) + index);
}

export function createAnswerFields(question: SourceQuestion): AnswerFields {
  if (question.type === 'CLOZE') {
    return {
      options: [],
      correct: question.gaps.map((gap) => gap.answer),
      gaps: question.gaps.map(({ id, choices }) => ({ id, choices: choices ?? null })),
    };
  }
  if (question.type === 'ORDER') {
    const options = question.items.map((text, index) => ({
      key: getOptionKey(question, index),
      text,
      rationale: null,
    }));
    return { options, correct: options.map((option) => option.key), gaps: [] };
  }
  return {
    options: question.options.map(({ text, rationale }, index) => ({
      key: getOptionKey(question, index),
      text,
      rationale: rationale ?? null,
    })),
    correct: question.options.flatMap((option, index) =>
      option.correct ? [getOptionKey(question, index)] : [],
    ),
    gaps: [],
  };
}

export function createQuestion(
  { question, topic }: QuestionContext,
  packVersion: number,
): Question {
  const scenario = question.scenario === undefined ? null : topic.scenarios[question.scenario];
  return {
    id: question.id,
    packVersion,
    field: topic.blueprint.field,
    topic: topic.blueprint.id,
    type: question.type,
    scenario: scenario ?? null,
    stem: question.stem,
    ...createAnswerFields(question),
    points: question.points,
    explanation: question.explanation,
    legalRefs: question.legalRefs,
    difficulty: question.difficulty,
    free: question.free ?? false,
  };
}
