import type { ReactNode } from 'react';

import { findTopGains, MIN_FORECAST_OBSERVATIONS } from '../../domain/forecast/forecast';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';
import { ForecastCard } from './ForecastCard';
import { TopicGains } from './TopicGains';
import { useForecast } from './useForecast';

/** What the summary of a placement test adds: the forecast and the topics to start with. */
export function PlacementResult(): ReactNode {
  const { t } = useTranslation();
  const forecast = useForecast();
  const { range, observationCount } = forecast;
  if (!range) {
    const count = MIN_FORECAST_OBSERVATIONS - observationCount;
    return <Notice message={t('forecast.answersNeeded', { count })} />;
  }
  return (
    <>
      <ForecastCard
        title={t('forecast.firstTitle')}
        range={range}
        observationCount={observationCount}
      />
      <TopicGains title={t('placement.startingTopics')} gains={findTopGains(forecast)} />
    </>
  );
}
