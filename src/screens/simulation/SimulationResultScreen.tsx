import type { ReactNode } from 'react';

import { RepeatFooter } from '../../components/practice/RepeatFooter';
import { ResultReport } from '../../components/simulation/ResultReport';
import { useFinishedSimulation } from '../../components/simulation/useFinishedSimulation';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findQuestions } from '../../domain/content/catalog';
import { countMissingQuestionIds } from '../../domain/content/missingQuestions';
import { filterTaskIds } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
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
    const header = <ScreenHeader kind="close" title={t('result.title')} />;
    if (state.status === 'loading') return <Screen header={header}>{null}</Screen>;
    const canRetry = state.status === 'failed';
    const footer = canRetry ? (
      <Button label={t('common.retry')} onPress={state.retryRead} />
    ) : (
      <Button label={t('common.back')} onPress={navigation.goBack} />
    );
    return (
      <Screen header={header} footer={footer}>
        <ScrollArea key={state.status}>
          <EmptyState
            icon="document-outline"
            color="warning"
            {...t(canRetry ? 'result.readFailed' : 'result.unreadable', { returnObjects: true })}
          />
        </ScrollArea>
      </Screen>
    );
  }

  const { session } = state;
  const subtitle = t('result.subtitle', {
    kind: t(`simulation.shortKinds.${session.kind}`),
    day: formatDay(session.localDate),
    minutes: Math.max(1, Math.round((session.durationSec - session.remainingSec) / 60)),
  });
  const { notInstalledCount } = countMissingQuestionIds(catalog, session.questionIds);
  const wrongIds = notInstalledCount > 0 ? [] : filterTaskIds(session, 'wrong');
  return (
    <Screen
      header={<ScreenHeader kind="close" title={t('result.title')} subtitle={subtitle} />}
      footer={<RepeatFooter wrongQuestions={findQuestions(catalog, wrongIds)} />}
    >
      <ScrollArea>
        <ResultReport session={session} />
      </ScrollArea>
    </Screen>
  );
}
