import type { ReactNode } from 'react';

import { toggleDigit, toggleOption } from '../../domain/question/answerInput';
import { Column } from '../ui/Layout';
import { RevealedOption } from './RevealedOption';
import { SelectableOption } from './SelectableOption';
import type { WidgetProps } from './widgetProps';

/** The options of MC_SINGLE and MC_MULTI, and the statements of NUMBERS. */
export function ChoiceWidget({ question, answer, onAnswerChange }: WidgetProps): ReactNode {
  const isNumbered = question.type === 'NUMBERS';
  const shape = question.type === 'MC_SINGLE' ? 'radio' : 'checkbox';
  return (
    <Column gap="sm">
      {question.options.map((option) => {
        const { key } = option;
        const mark = {
          shape,
          digit: isNumbered ? key : undefined,
          isChosen: answer.includes(key),
        } as const;
        return onAnswerChange ? (
          <SelectableOption
            key={key}
            {...mark}
            text={option.text}
            onPress={() =>
              onAnswerChange(
                isNumbered ? toggleDigit(answer, key) : toggleOption(question, answer, key),
              )
            }
          />
        ) : (
          <RevealedOption
            key={key}
            {...mark}
            option={option}
            isCorrect={question.correct.includes(key)}
          />
        );
      })}
    </Column>
  );
}
