import type { ReactNode } from 'react';

import { isPassingScore } from '../../domain/question/scoring';
import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useIsRowStacked } from '../ui/RowContent';
import { getScoreTone } from './scoreTone';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Set it unless another control follows the row. */
  hasChevron?: boolean;
}

export function HistoryRow({ entry, hasChevron }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatScore } = useFormatter();
  const { id, kind, score, grade, localDate } = entry;
  const title = `${t(`simulation.shortKinds.${kind}`)} · ${t('result.score', { score: formatScore(score) })}`;
  const subtitle = `${formatDay(localDate)} · ${t(isPassingScore(score) ? 'result.passed' : 'result.failed')}`;
  const gradeLabel = t('result.grade', { grade });
  const badge = <Badge tone={getScoreTone(score)} label={gradeLabel} />;
  const isStacked = useIsRowStacked();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${gradeLabel}`}
      leading={isStacked && badge}
      trailing={
        <>
          {!isStacked && badge}
          {hasChevron && <Icon name="chevron-forward" color="textHint" size={18} />}
        </>
      }
      onPress={() => navigation.navigate('SimulationResult', { simulationId: id })}
    />
  );
}
