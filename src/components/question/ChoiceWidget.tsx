import type { ReactNode } from 'react';

import { toggleDigit, toggleOption } from '../../domain/question/answerInput';
import { useStableCallback } from '../../hooks/useStableCallback';
import { Column } from '../ui/Layout';
import { RevealedOption } from './RevealedOption';
import { SelectableOption } from './SelectableOption';
import type { SolutionWidgetProps } from './widgetProps';

/** The options of MC_SINGLE and MC_MULTI, and the statements of NUMBERS. */
export function ChoiceWidget(props: SolutionWidgetProps): ReactNode {
  const { question, answer, onAnswerChange, firstMistake } = props;
  const isNumbered = question.type === 'NUMBERS';
  const shape = question.type === 'MC_SINGLE' ? 'radio' : 'checkbox';
  const toggleKey = useStableCallback((key: string) =>
    onAnswerChange?.(isNumbered ? toggleDigit(answer, key) : toggleOption(question, answer, key)),
  );
  return (
    <Column gap="sm">
      {question.options.map((option, index) => {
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
            value={key}
            text={option.text}
            onSelect={toggleKey}
          />
        ) : (
          <RevealedOption
            key={key}
            {...mark}
            ref={index === firstMistake?.index ? firstMistake.ref : undefined}
            option={option}
            isCorrect={question.correct.includes(key)}
          />
        );
      })}
    </Column>
  );
}
