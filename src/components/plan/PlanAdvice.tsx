import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import type { Advice } from '../../domain/plan/advice';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { FullVersionProgressNotice } from '../progress/FullVersionProgressNotice';
import { Notice } from '../ui/Notice';
import { OmissionNotice } from './OmissionNotice';

/** Records the day on which it is seen, after which `findAdvice` no longer returns it. */
function OmissionAdvice({ omission, examDate }: Extract<Advice, { kind: 'omission' }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress } = useStores();
  const shownOn = useStudyDate();
  useFocusEffect(
    useCallback(
      () => progress.saveValue('omissionNotice', { examDate, shownOn }),
      [examDate, progress, shownOn],
    ),
  );
  const action = { label: t('plan.adjust'), onPress: () => navigation.navigate('StudyGoal') };
  return <OmissionNotice omission={omission} action={action} />;
}

function FreeContentAdvice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') return null;
  return (
    <Notice
      tone="primary"
      icon="lock-open-outline"
      {...t('advice.freeContentUsed', { returnObjects: true })}
      action={{
        label: t(`missingContent.${access}.action`),
        onPress: () => navigation.navigate('Unlock'),
      }}
    />
  );
}

export function PlanAdvice({ advice }: { advice: Advice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { formatScore } = useFormatter();

  switch (advice.kind) {
    case 'fullPackMissing':
      return <FullVersionProgressNotice />;
    case 'freeContentUsed':
      return <FreeContentAdvice />;
    case 'omission':
      return <OmissionAdvice {...advice} />;
    case 'eve':
    case 'examDay':
      return (
        <Notice
          tone="primary"
          icon={advice.kind === 'eve' ? 'bag-check-outline' : 'school-outline'}
          {...t(`advice.${advice.kind}.${advice.part}`, { returnObjects: true })}
        />
      );
    case 'simulationBelowForecast':
      return (
        <Notice
          title={t('advice.simulationBelowForecast.title')}
          message={t('advice.simulationBelowForecast.message', {
            score: formatScore(advice.score),
          })}
        />
      );
    case 'simulationDue':
      return (
        <Notice
          tone="primary"
          icon="stopwatch-outline"
          title={t('advice.simulationDue.title')}
          message={t('advice.simulationDue.message')}
          action={{
            label: t('plan.openSimulation'),
            onPress: () => openTab('SimulationSetup'),
          }}
        />
      );
    case 'setup':
    case 'writtenExamOver':
    case 'examsOver':
      return (
        <Notice
          tone="primary"
          icon="calendar-outline"
          title={t(`advice.${advice.kind}.title`)}
          message={t(`advice.${advice.kind}.message`)}
          action={{
            label: t(`advice.${advice.kind}.action`),
            onPress: () => navigation.navigate('StudyGoal'),
          }}
        />
      );
  }
}
