import { createContext, useContext, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

import { findFirstMistakeIndex } from '../../domain/question/feedback';
import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { useQuestion } from './useQuestion';

/** Passes the answer around the layout and the scroller, so that an input re-renders neither. */
export const AnswerContext = createContext<Answer>([]);

/** Passes `onAnswerChange` the same way, so that Check re-renders neither. */
export const AnswerChangeContext = createContext<WidgetProps['onAnswerChange']>(undefined);

export interface WidgetProps {
  /** With options and choices in display order. */
  question: Question;
  answer: Answer;
  /** Omitted once the answer is checked or under review; the widget then shows the solution. */
  onAnswerChange?(answer: Answer): void;
}

export interface SolutionWidgetProps extends WidgetProps {
  /** The solution attaches `ref` to its part at `index`; see `findFirstMistakeIndex`. */
  firstMistake?: { index: number; ref: Ref<View> };
}

export interface MistakeRefProps {
  /** Attached to the solution's first mistake. */
  mistakeRef: Ref<View>;
}

export function useWidgetProps(mistakeRef: Ref<View>): SolutionWidgetProps {
  const question = useQuestion();
  const answer = useContext(AnswerContext);
  const onAnswerChange = useContext(AnswerChangeContext);
  const firstMistake = onAnswerChange
    ? undefined
    : { index: findFirstMistakeIndex(question, answer), ref: mistakeRef };
  return { question, answer, onAnswerChange, firstMistake };
}

/** A widget with the content that scrolls above and below it. */
export interface TaskProps {
  header: ReactNode;
  footer: ReactNode;
  onScrollOffsetChange(offset: number): void;
}
