import type { ReactNode } from 'react';

import { getVerdict, type ScoreRange } from '../../domain/forecast/forecast';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ForecastSummary } from './ForecastSummary';

interface ForecastCardProps {
  title: string;
  range: ScoreRange;
  observationCount: number;
}

export function ForecastCard({ title, range, observationCount }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ForecastSummary title={title} range={range} />
      <Text>{t(`forecast.verdicts.${getVerdict(range)}.explanation`)}</Text>
      <Divider />
      <Text variant="small" color="textSubdued">
        {t('forecast.disclaimer', { observationCount })}
      </Text>
    </Card>
  );
}
