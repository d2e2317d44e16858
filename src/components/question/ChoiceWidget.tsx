import type { ComponentProps, ReactNode } from 'react';

import { toggleDigit, toggleOption } from '../../domain/question/answerInput';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceOption } from './ChoiceOption';
import { useWidgetProps, type MistakeRefProps } from './widgetProps';

/** The options of MC_SINGLE and MC_MULTI, and the statements of NUMBERS. */
export function ChoiceWidget({ mistakeRef }: MistakeRefProps): ReactNode {
  const { question, answer, onAnswerChange, firstMistake } = useWidgetProps(mistakeRef);
  const { t } = useTranslation();
  const isNumbered = question.type === 'NUMBERS';
  const toggleKey = useStableCallback((key: string) =>
    onAnswerChange?.(isNumbered ? toggleDigit(answer, key) : toggleOption(question, answer, key)),
  );

  function getVerdict(key: string): ComponentProps<typeof ChoiceOption>['verdict'] {
    const isChosen = answer.includes(key);
    if (question.correct.includes(key)) {
      return {
        tone: 'success',
        label: t(isChosen ? 'question.chosenCorrectly' : 'question.missed'),
      };
    }
    return isChosen ? { tone: 'error', label: t('question.chosenWrongly') } : undefined;
  }

  return question.options.map((option, index) => (
    <ChoiceOption
      key={index}
      ref={index === firstMistake?.index ? firstMistake.ref : undefined}
      option={option}
      shape={question.type === 'MC_SINGLE' ? 'radio' : 'checkbox'}
      digit={isNumbered ? option.key : undefined}
      isChosen={answer.includes(option.key)}
      onSelect={onAnswerChange && toggleKey}
      verdict={onAnswerChange ? undefined : getVerdict(option.key)}
    />
  ));
}
