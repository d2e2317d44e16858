import type { ReactNode } from 'react';

import { FieldForecasts } from '../../components/forecast/FieldForecasts';
import { ForecastCard } from '../../components/forecast/ForecastCard';
import { ForecastHistory } from '../../components/forecast/ForecastHistory';
import { PlacementRow } from '../../components/forecast/PlacementRow';
import { TopicGains } from '../../components/forecast/TopicGains';
import { useForecast } from '../../components/forecast/useForecast';
import { usePlacementTest } from '../../components/forecast/usePlacementTest';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { PointList } from '../../components/ui/PointList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { findTopGains } from '../../domain/forecast/forecast';
import { isPlacementUseful } from '../../domain/forecast/placement';
import { hasFullPack } from '../../domain/purchase/contentAccess';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useTranslation } from '../../hooks/useTranslation';

export function ForecastScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useContentAccess();
  const forecast = useForecast();
  const { questionCount, minutes, startTest } = usePlacementTest();
  const { range, observationCount, fields } = forecast;

  if (!range) {
    return (
      <Screen
        header={<ScreenHeader title={t('placement.title')} />}
        footer={<Button icon="play" label={t('placement.start')} onPress={startTest} />}
      >
        <ScrollArea>
          <EmptyState
            icon="compass-outline"
            title={t('placement.question')}
            message={t('placement.description', { questionCount, minutes })}
          />
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('forecast.title')} />}>
      <ScrollArea>
        <ForecastCard
          title={t('examDates.written.title')}
          range={range}
          observationCount={observationCount}
        />
        {isPlacementUseful(observationCount, questionCount) && (
          <ListCard>
            <PlacementRow onPress={startTest} />
          </ListCard>
        )}
        {!hasFullPack(access) && <MissingContentNotice title={t('forecast.needsNewQuestions')} />}
        <TopicGains title={t('forecast.gains.title')} gains={findTopGains(forecast)} />
        <FieldForecasts fields={fields} />
        <ForecastHistory currentRange={range} />
        <Section title={t('forecast.method.title')}>
          <Card>
            <PointList points={t('forecast.method.points', { returnObjects: true })} />
          </Card>
        </Section>
      </ScrollArea>
    </Screen>
  );
}
