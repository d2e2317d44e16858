import { useMemo, type ReactNode } from 'react';

import { FieldTile } from '../../components/content/FieldTile';
import { StatisticsRow } from '../../components/content/StatisticsRow';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeOverview } from '../../components/home/HomeOverview';
import { Shortcuts } from '../../components/home/Shortcuts';
import { NextStepButton } from '../../components/plan/NextStepButton';
import { StudyGoalRow } from '../../components/plan/StudyGoalRow';
import { usePlanInput } from '../../components/plan/usePlanInput';
import { PurchaseStatusCard } from '../../components/purchase/PurchaseStatusCard';
import { RevocationNotice } from '../../components/purchase/RevocationNotice';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { findQuestions, getFieldQuestions } from '../../domain/content/catalog';
import { countOpenMinutes, createTodayPlan } from '../../domain/plan/todayPlan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FIELDS } from '../../schemas/question';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const access = useContentAccess();
  const bookmarks = useProgress((progress) => progress.bookmarks);
  const openSimulationId = useProgress(({ openSimulation }) => openSimulation?.id);
  const input = usePlanInput();
  const plan = useMemo(() => createTodayPlan(input), [input]);

  return (
    <Screen
      header={<HomeHeader />}
      footer={countOpenMinutes(plan) > 0 && <NextStepButton input={input} plan={plan} />}
    >
      {/* The key scrolls back to the top, where a new simulation's Continue card appears. */}
      <ScrollArea key={openSimulationId}>
        <RevocationNotice />
        <HomeOverview input={input} plan={plan} />
        <Shortcuts />
        {access !== 'complete' && <PurchaseStatusCard />}
        <ListCard>
          <StudyGoalRow title={t('plan.title')} onPress={() => navigation.navigate('StudyPlan')} />
          <ListRow
            title={t('bookmarks.title')}
            subtitle={t('home.bookmarks', { count: findQuestions(catalog, bookmarks).length })}
            leading={<IconTile icon="bookmark-outline" color="warning" />}
            onPress={() => navigation.navigate('Bookmarks')}
          />
          <ListRow
            title={t('info.title')}
            subtitle={t('info.description')}
            leading={<IconTile icon="school-outline" />}
            onPress={() => navigation.navigate('Info')}
          />
        </ListCard>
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
        {access === 'complete' && <PurchaseStatusCard />}
      </ScrollArea>
    </Screen>
  );
}
