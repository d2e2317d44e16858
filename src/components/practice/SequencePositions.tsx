import type { ReactNode } from 'react';

import { countByField } from '../../domain/content/fieldCounts';
import { getSequentialPositions } from '../../domain/practice/sequence';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FIELDS, type Field } from '../../schemas/question';
import { FieldTile } from '../content/FieldTile';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** Lists those of `fields` in which sequential order has begun, each with a reset button. */
export function SequencePositions({ fields }: { fields: Field[] }): ReactNode {
  const { t } = useTranslation();
  const { practice } = useStores();
  const { questions } = useCatalog();
  const cursorIds = useProgress((progress) => progress.sequentialCursorIds);
  const positions = getSequentialPositions(questions, cursorIds);
  const totalCounts = countByField(questions);
  const startedFields = FIELDS.filter((field) => fields.includes(field) && positions[field] > 0);
  if (startedFields.length === 0) return null;

  function describePosition(field: Field): string {
    if (positions[field] === totalCounts[field]) return t('practice.sequence.finished');
    return t('practice.sequence.position', {
      number: positions[field] + 1,
      totalCount: totalCounts[field],
    });
  }

  return (
    <ListCard>
      {startedFields.map((field) => (
        <ListRow
          key={field}
          title={t(`fields.${field}.title`)}
          subtitle={describePosition(field)}
          leading={<FieldTile field={field} />}
          trailing={
            <IconButton
              icon="refresh"
              color="primaryText"
              label={t('practice.sequence.reset', { title: t(`fields.${field}.title`) })}
              onPress={() => practice.resetSequence([field])}
            />
          }
        />
      ))}
    </ListCard>
  );
}
