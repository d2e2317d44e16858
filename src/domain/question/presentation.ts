import type { Option, Question } from '../../schemas/question';
import { createSeededRandom, shuffleItems, type Random } from '../../utils/random';

function shuffleOptions(question: Question, random: Random): Option[] {
  if (question.type === 'NUMBERS' || question.options.length < 2) return question.options;
  const options = shuffleItems(question.options, random);
  const isSolved =
    question.type === 'ORDER' && options.every(({ key }, index) => key === question.correct[index]);
  return isSolved ? shuffleOptions(question, random) : options;
}

/** Returns `question` with options and choices in display order, which is fixed per `sessionId`. */
export function shuffleQuestion(question: Question, sessionId: string): Question {
  const seed = `${sessionId}:${question.id}`;
  return {
    ...question,
    options: shuffleOptions(question, createSeededRandom(seed)),
    // Each gap restarts the generator, so gaps that share a choice list show it in one order.
    gaps: question.gaps.map((gap) => ({
      ...gap,
      choices: gap.choices && shuffleItems([...gap.choices].sort(), createSeededRandom(seed)),
    })),
  };
}

/** Returns the stem without the gap text of a CLOZE question. */
export function getPrompt({ type, stem }: Question): string {
  return type === 'CLOZE' ? stem.slice(0, stem.indexOf('\n')) : stem;
}

/** Returns the stem on one line, with an ellipsis for each gap. */
export function getStemPreview(question: Question): string {
  return question.stem.replace(/\{\{\w+\}\}/g, '…').replace(/\n+/g, ' ');
}

export function hasSameScenario(question: Question, other: Question): boolean {
  return question.scenario !== null && question.scenario === other.scenario;
}
