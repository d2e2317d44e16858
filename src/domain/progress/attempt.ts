import type { Answer, Attempt } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { toStudyDate } from '../../utils/localDate';
import { isAnswerCorrect } from '../question/scoring';

export function createAttempt(
  question: Question,
  answer: Answer,
  context: Pick<Attempt, 'id' | 'sessionId' | 'source' | 'isLookup' | 'isAfterLesson'> & {
    date: Date;
  },
): Attempt {
  return {
    id: context.id,
    questionId: question.id,
    field: question.field,
    sessionId: context.sessionId,
    answeredAt: context.date.toISOString(),
    localDate: toStudyDate(context.date),
    answer,
    correct: isAnswerCorrect(question, answer),
    source: context.source,
    ...(context.isLookup && { isLookup: true }),
    ...(context.isAfterLesson && { isAfterLesson: true }),
  };
}
