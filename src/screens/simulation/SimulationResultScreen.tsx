import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RepeatFooter } from '../../components/practice/RepeatFooter';
import { FullPackNotice } from '../../components/progress/FullPackNotice';
import { ResultReport } from '../../components/simulation/ResultReport';
import { ResultSummary } from '../../components/simulation/ResultSummary';
import { useFinishedSimulation } from '../../components/simulation/useFinishedSimulation';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findQuestions } from '../../domain/content/catalog';
import { countMissingQuestionIds } from '../../domain/content/missingQuestions';
import { filterTaskIds } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function SimulationResultScreen({
  route,
  navigation,
}: ScreenProps<'SimulationResult'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const catalog = useCatalog();
  const state = useFinishedSimulation(route.params.simulationId);

  if (state.status !== 'loaded') {
    return (
      <Screen header={<ScreenHeader kind="close" title={t('result.title')} />}>
        {state.status !== 'loading' && (
          <EmptyState
            icon="document-outline"
            color="warning"
            {...t(state.status === 'failed' ? 'result.readFailed' : 'result.unreadable', {
              returnObjects: true,
            })}
            action={
              state.status === 'failed'
                ? { label: t('common.retry'), onPress: state.retryRead }
                : { label: t('common.back'), onPress: navigation.goBack }
            }
          />
        )}
      </Screen>
    );
  }

  const { session } = state;
  const subtitle = t('result.subtitle', {
    kind: t(`simulation.shortKinds.${session.kind}`),
    day: formatDay(session.localDate),
    minutes: Math.max(1, Math.round((session.durationSec - session.remainingSec) / 60)),
  });
  const header = <ScreenHeader kind="close" title={t('result.title')} subtitle={subtitle} />;
  const missingCounts = countMissingQuestionIds(catalog, session.questionIds);
  if (missingCounts.notInstalledCount > 0) {
    return (
      <Screen header={header} footer={<RepeatFooter wrongQuestions={[]} />}>
        <ScrollArea>
          <FullPackNotice title={t('result.notInstalled')} />
          <ResultSummary session={session} />
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <RepeatFooter wrongQuestions={findQuestions(catalog, filterTaskIds(session, 'wrong'))} />
      }
    >
      <ResultReport session={session} withdrawnCount={missingCounts.withdrawnCount} />
    </Screen>
  );
}
