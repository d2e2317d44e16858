import { useContext, type ReactNode } from 'react';

import { getPrompt } from '../../domain/question/presentation';
import { countGivenParts } from '../../domain/question/scoring';
import { useTranslation } from '../../hooks/useTranslation';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useQuestion } from './useQuestion';
import { AnswerChangeContext, AnswerContext } from './widgetProps';

function Stem(): ReactNode {
  const question = useQuestion();
  return (
    <Text
      role="heading"
      variant="stem"
      accessibilityLanguage="de"
      testID={`question-${question.id}`}
    >
      {getPrompt(question)}
    </Text>
  );
}

function Instruction(): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const question = useQuestion();
  const isEditable = useContext(AnswerChangeContext) !== undefined;
  const count = question.correct.length;
  const givenCount = countGivenParts(question, useContext(AnswerContext));
  if (!isEditable) return null;
  return (
    <Text variant="smallStrong" color={givenCount > count ? 'warning' : 'primaryText'}>
      {t(`question.instruction.${question.type}`, { count, givenCount })}
    </Text>
  );
}

/** The stem and, while the answer is open, how to answer with a live count. */
export function QuestionPrompt(): ReactNode {
  return (
    <Column gap="xs">
      <Stem />
      <Instruction />
    </Column>
  );
}
