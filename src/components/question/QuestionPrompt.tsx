import { useContext, type ReactNode } from 'react';

import { getPrompt } from '../../domain/question/presentation';
import { countGivenParts } from '../../domain/question/scoring';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AnswerChangeContext, AnswerContext } from './widgetProps';

/** The stem and, while the answer is open, how to answer with a live count. */
export function QuestionPrompt({ question }: { question: Question }): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const isEditable = useContext(AnswerChangeContext) !== undefined;
  const count = question.correct.length;
  const givenCount = countGivenParts(question, useContext(AnswerContext));
  return (
    <Column gap="xs">
      <Text
        role="heading"
        variant="stem"
        accessibilityLanguage="de"
        testID={`question-${question.id}`}
      >
        {getPrompt(question)}
      </Text>
      {isEditable && (
        <Text variant="smallStrong" color={givenCount > count ? 'warning' : 'primaryText'}>
          {t(`question.instruction.${question.type}`, { count, givenCount })}
        </Text>
      )}
    </Column>
  );
}
