import type { Answer, Attempt } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { toStudyDate } from '../../utils/localDate';
import { isAnswerCorrect } from '../question/scoring';

type AttemptTime = Pick<Attempt, 'answeredAt' | 'localDate'>;

export function formatAttemptTime(date: Date): AttemptTime {
  return { answeredAt: date.toISOString(), localDate: toStudyDate(date) };
}

export function createAttempt(
  question: Question,
  answer: Answer,
  context: Pick<Attempt, 'id' | 'sessionId' | 'source' | 'isLookup' | 'isAfterLesson'> & {
    time: AttemptTime;
  },
): Attempt {
  return {
    id: context.id,
    questionId: question.id,
    field: question.field,
    sessionId: context.sessionId,
    answeredAt: context.time.answeredAt,
    localDate: context.time.localDate,
    answer,
    correct: isAnswerCorrect(question, answer),
    source: context.source,
    ...(context.isLookup && { isLookup: true }),
    ...(context.isAfterLesson && { isAfterLesson: true }),
  };
}
