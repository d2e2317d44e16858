import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Field, Question } from '../../schemas/question';
import { ListCard } from '../ui/Card';
import { FieldTile } from './FieldTile';
import { StatisticsRow } from './StatisticsRow';

/** The progress on `questions`, at the top of a field's or a topic's screen. */
export function StatisticsCard({
  field,
  questions,
}: {
  field: Field;
  questions: Question[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <StatisticsRow
        title={t('topics.progress')}
        field={field}
        questions={questions}
        leading={<FieldTile field={field} />}
      />
    </ListCard>
  );
}
