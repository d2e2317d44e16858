import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldTile } from '../../components/content/FieldTile';
import { StatisticsRow } from '../../components/content/StatisticsRow';
import { HomeHeader } from '../../components/home/HomeHeader';
import { ReadinessCard } from '../../components/home/ReadinessCard';
import { Shortcuts } from '../../components/home/Shortcuts';
import { ExamDateRow } from '../../components/plan/ExamDateRow';
import { PlanAdvice } from '../../components/plan/PlanAdvice';
import { PlanButton } from '../../components/plan/PlanButton';
import { PlanProgressRow } from '../../components/plan/PlanProgressRow';
import { ContinuePracticeCard } from '../../components/practice/ContinuePracticeCard';
import { FullVersionProgressNotice } from '../../components/progress/FullVersionProgressNotice';
import { ContinueSimulationCard } from '../../components/simulation/ContinueSimulationCard';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { PurchaseStatusCard } from '../../components/purchase/PurchaseStatusCard';
import { RevocationNotice } from '../../components/purchase/RevocationNotice';
import { getFieldQuestions } from '../../domain/content/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDailyPlan } from '../../components/plan/useDailyPlan';
import { useReadiness } from '../../components/progress/useReadiness';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { FIELDS } from '../../schemas/question';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const access = useContentAccess();
  const plan = useDailyPlan();
  const readiness = useReadiness();
  const attemptCount = useProgress(({ summary }) => summary.attemptCount);
  const openSimulationId = useProgress(({ openSimulation }) => openSimulation?.id);
  const isFirstUse = attemptCount === 0;
  const openStudyPlan = (): void => navigation.navigate('StudyPlan');

  return (
    <Screen header={<HomeHeader isFirstUse={isFirstUse} daysUntilExam={plan.daysUntilExam} />}>
      {/* The key scrolls back to the top, where a new simulation's Continue card appears. */}
      <ScrollArea key={openSimulationId}>
        <RevocationNotice />
        <FullVersionProgressNotice />
        <ReadinessCard readiness={readiness} attemptCount={attemptCount}>
          <PlanButton plan={plan} isFirstUse={isFirstUse} />
        </ReadinessCard>
        <ContinueSimulationCard />
        <ContinuePracticeCard />
        {!readiness.isFullPackMissing && <PlanAdvice plan={plan} onAdjust={openStudyPlan} />}
        <ListCard>
          {(!isFirstUse || plan.daysUntilExam !== null) && (
            <PlanProgressRow plan={plan} onPress={openStudyPlan} />
          )}
          {plan.daysUntilExam === null && <ExamDateRow />}
        </ListCard>
        <Shortcuts />
        {access !== 'complete' && <PurchaseStatusCard />}
        <Section title={t('fields.title')}>
          <ListCard>
            {FIELDS.map((field) => (
              <StatisticsRow
                key={field}
                title={t(`fields.${field}.title`)}
                field={field}
                questions={getFieldQuestions(catalog, field)}
                leading={<FieldTile field={field} />}
                onPress={() => navigation.navigate('Field', { field })}
              />
            ))}
          </ListCard>
        </Section>
        <ListCard>
          <ListRow
            title={t('statistics.title')}
            subtitle={t('statistics.description')}
            leading={<IconTile icon="bar-chart-outline" />}
            onPress={() => navigation.navigate('Statistics')}
          />
          <ListRow
            title={t('info.title')}
            subtitle={t('info.description')}
            leading={<IconTile icon="school-outline" />}
            onPress={() => navigation.navigate('Info')}
          />
        </ListCard>
        {access === 'complete' && <PurchaseStatusCard />}
      </ScrollArea>
    </Screen>
  );
}
