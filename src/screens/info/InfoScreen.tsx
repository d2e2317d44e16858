import type { ReactNode } from 'react';

import { GradeTable } from '../../components/info/GradeTable';
import { WeightingBar } from '../../components/simulation/WeightingBar';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { PointSection } from '../../components/ui/PointSection';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { PRESET_SIMULATIONS } from '../../domain/simulation/simulationDraw';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function InfoScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatFullDate } = useFormatter();
  const date = formatFullDate(useCatalog().legalReferenceDate);
  const cards = t('info.cards', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={t('info.title')} subtitle={t('legal.date', { date })} />}>
      <ScrollArea>
        <Section title={t('info.fixedByAevo')}>
          <PointSection icon="layers-outline" {...cards.structure} />
          <PointSection icon="grid-outline" {...cards.fields} />
          <PointSection
            icon="easel-outline"
            {...cards.practicalPart}
            footer={
              <Button
                label={t('practicalExam.open')}
                variant="secondary"
                onPress={() => navigation.navigate('PracticalExam')}
              />
            }
          />
          <PointSection icon="refresh" {...cards.retakes} />
        </Section>
        <Section title={t('info.chamberPractice')}>
          <PointSection icon="tablet-portrait-outline" {...cards.procedure} />
          <PointSection icon="ribbon-outline" {...cards.grades}>
            <GradeTable />
          </PointSection>
        </Section>
        <Section title={t('info.thisApp')}>
          <PointSection icon="calendar-outline" {...cards.studying} />
          <PointSection icon="stopwatch-outline" {...cards.weighting}>
            <WeightingBar taskCounts={PRESET_SIMULATIONS.STANDARD.taskCounts} />
          </PointSection>
          <PointSection icon="list-outline" {...cards.questionTypes} />
          <PointSection icon="speedometer-outline" {...cards.readiness} />
        </Section>
        <Notice {...t('info.disclaimer', { returnObjects: true })} />
      </ScrollArea>
    </Screen>
  );
}
