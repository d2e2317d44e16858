import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { SectionLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { OptionCard } from './OptionCard';
import { useWidgetProps, type MistakeRefProps } from './widgetProps';

/** Lists the items in the correct sequence, each with the position that the user gave it. */
export function OrderSolution({ mistakeRef }: MistakeRefProps): ReactNode {
  const { question, answer, firstMistake } = useWidgetProps(mistakeRef);
  const { t } = useTranslation();
  const items = sortBy(question.options, [({ key }) => question.correct.indexOf(key)]);
  const isAnswered = answer.length > 0;
  return (
    <Column gap="sm">
      <SectionLabel>{t('question.correctOrder')}</SectionLabel>
      {items.map(({ key, text }, index) => {
        const givenIndex = answer.indexOf(key);
        const verdict = givenIndex === index ? 'success' : 'error';
        return (
          <OptionCard
            key={key}
            ref={index === firstMistake?.index ? firstMistake.ref : undefined}
            tone={verdict === 'success' ? verdict : 'neutral'}
            leading={<IconTile text={String(index + 1)} color="text" size={36} />}
          >
            <Text>{text}</Text>
            {isAnswered && (
              <Text variant="smallStrong" color={verdict}>
                {verdict === 'success'
                  ? t('question.placedCorrectly')
                  : t('question.placedAt', { number: givenIndex + 1 })}
              </Text>
            )}
          </OptionCard>
        );
      })}
    </Column>
  );
}
