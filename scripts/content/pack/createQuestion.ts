import type { Question } from '../../../src/schemas/question';
import { findScenarioText, isCoreQuestion, type QuestionContext } from '../source/content';
import type { SourceQuestion } from '../source/schemas';
import { createTermLinker, type TermFinder } from './termLinks';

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
  context: QuestionContext,
  packVersion: number,
  findTerms: TermFinder,
): Question {
  const { question, topic } = context;
  const linkTerms = createTermLinker(findTerms);
  return {
    id: question.id,
    packVersion,
    field: topic.blueprint.field,
    topic: topic.blueprint.id,
    type: question.type,
    scenarioId: question.scenario === undefined ? null : `${topic.topic}/${question.scenario}`,
    scenario: findScenarioText(context) ?? null,
    stem: question.stem,
    ...createAnswerFields(question),
    points: question.points,
    takeaway: question.takeaway ?? null,
    explanation: question.explanation,
    explanationMarks: linkTerms({ text: question.explanation, marks: [] }).marks,
    lessonIds: question.lessons,
    legalRefs: question.legalRefs,
    difficulty: question.difficulty,
    core: isCoreQuestion(context),
    free: question.free ?? false,
  };
}
