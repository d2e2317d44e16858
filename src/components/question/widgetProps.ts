import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';

export interface WidgetProps {
  /** With options and choices in display order. */
  question: Question;
  answer: Answer;
  /** Omitted once the answer is checked or under review; the widget then shows the solution. */
  onAnswerChange?(answer: Answer): void;
}
