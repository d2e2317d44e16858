import { useContext, type ReactNode } from 'react';

import { Column } from '../ui/Layout';
import { ChoiceWidget } from './ChoiceWidget';
import { ClozeWidget } from './ClozeWidget';
import { DigitBoxes } from './DigitBoxes';
import { OrderSolution } from './OrderSolution';
import { useQuestion } from './useQuestion';
import { AnswerChangeContext, type MistakeRefProps } from './widgetProps';

export function AnswerWidget({ mistakeRef }: MistakeRefProps): ReactNode {
  'use memo';
  const { id, type } = useQuestion();
  const onAnswerChange = useContext(AnswerChangeContext);
  switch (type) {
    case 'MC_SINGLE':
    case 'MC_MULTI':
    case 'NUMBERS':
      return (
        <>
          <Column gap="sm">
            <ChoiceWidget mistakeRef={mistakeRef} />
          </Column>
          {type === 'NUMBERS' && onAnswerChange && (
            <DigitBoxes key={id} onAnswerChange={onAnswerChange} />
          )}
        </>
      );
    case 'CLOZE':
      return <ClozeWidget key={id} mistakeRef={mistakeRef} />;
    case 'ORDER':
      return <OrderSolution mistakeRef={mistakeRef} />;
  }
}
