import type { ReactNode } from 'react';

import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { useTranslation } from '../../hooks/useTranslation';
import { HistoryRow } from '../simulation/HistoryRow';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';

export function HistoryCard({
  entry,
  onDelete,
}: {
  entry: HistoryEntry;
  onDelete(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Row>
        <Column isFlexible>
          <HistoryRow entry={entry} />
        </Column>
        <IconButton
          icon="trash-outline"
          color="textSubdued"
          label={t('history.delete')}
          onPress={onDelete}
        />
      </Row>
    </ListCard>
  );
}
