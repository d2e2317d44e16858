import { useContext, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

import { findFirstMistakeIndex } from '../../domain/question/feedback';
import { ChoiceWidget } from './ChoiceWidget';
import { ClozeWidget } from './ClozeWidget';
import { DigitBoxes } from './DigitBoxes';
import { OrderSolution } from './OrderSolution';
import { AnswerChangeContext, AnswerContext, type WidgetProps } from './widgetProps';

interface AnswerWidgetProps extends Pick<WidgetProps, 'question'> {
  /** Attached to the solution's first mistake. */
  mistakeRef: Ref<View>;
}

export function AnswerWidget({ question, mistakeRef }: AnswerWidgetProps): ReactNode {
  const answer = useContext(AnswerContext);
  const onAnswerChange = useContext(AnswerChangeContext);
  const firstMistake = onAnswerChange
    ? undefined
    : { index: findFirstMistakeIndex(question, answer), ref: mistakeRef };
  const props = { question, answer, onAnswerChange, firstMistake };
  switch (question.type) {
    case 'MC_SINGLE':
    case 'MC_MULTI':
    case 'NUMBERS':
      return (
        <>
          <ChoiceWidget {...props} />
          {question.type === 'NUMBERS' && onAnswerChange && (
            <DigitBoxes key={question.id} {...props} onAnswerChange={onAnswerChange} />
          )}
        </>
      );
    case 'CLOZE':
      return <ClozeWidget key={question.id} {...props} />;
    case 'ORDER':
      return <OrderSolution {...props} />;
  }
}
