import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPassingScore } from '../../domain/question/scoring';
import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { useIsRowStacked } from '../ui/RowContent';
import { getScoreTone } from './scoreTone';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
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
      trailing={!isStacked && badge}
      onPress={() => navigation.navigate('SimulationResult', { simulationId: id })}
    />
  );
}
