import type { ReactNode } from 'react';

import { TREND_LENGTH } from '../../domain/progress/progressSummary';
import { calculateAnswerStatistics } from '../../domain/progress/statistics';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FIELDS } from '../../schemas/question';
import { MetricCard } from '../ui/MetricCard';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FieldTrendCard } from './FieldTrendCard';
import { FullVersionProgressNotice } from './FullVersionProgressNotice';
import { ScoreChart } from './ScoreChart';
import { useStreak } from './useStreak';

/** Everything on Statistics above the list of simulations. */
export function StatisticsOverview(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { formatPercent } = useFormatter();
  const { questionStates } = useProgress((progress) => progress.summary);
  const history = useProgress((progress) => progress.history);
  const { answeredCount, correctRatio } = calculateAnswerStatistics(
    useCatalog().questions,
    questionStates,
  );
  const streak = useStreak();
  return (
    <>
      <FullVersionProgressNotice />
      <MetricCard
        metrics={[
          { label: t('statistics.questions'), value: t('common.number', { value: answeredCount }) },
          { label: t('question.correct'), value: formatPercent(correctRatio) },
          { label: t('statistics.streak'), value: t('statistics.days', { count: streak }) },
        ]}
      />
      <Section title={t('fields.title')}>
        <Text variant="small" color="textSubdued">
          {t('statistics.fieldLegend', { sessionCount: TREND_LENGTH })}
        </Text>
        {FIELDS.map((field) => (
          <FieldTrendCard key={field} field={field} />
        ))}
      </Section>
      <Section title={t('statistics.simulations')}>
        {history.length > 0 ? (
          <ScoreChart history={history} />
        ) : (
          <Notice
            icon="stopwatch-outline"
            message={t('statistics.noSimulations')}
            action={{ label: t('plan.openSimulation'), onPress: () => openTab('SimulationSetup') }}
          />
        )}
      </Section>
    </>
  );
}
