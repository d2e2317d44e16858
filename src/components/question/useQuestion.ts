import { createContext, useContext } from 'react';

import type { Question } from '../../schemas/question';

/** Passes the question around the layout and the scroller, so that Next re-renders neither. */
export const QuestionContext = createContext<Question | null>(null);

/** Returns the question of the surrounding `QuestionView`. */
export function useQuestion(): Question {
  const question = useContext(QuestionContext);
  if (!question) throw new Error('QuestionContext has no provider');
  return question;
}
