import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanAdvice } from '../../components/plan/PlanAdvice';
import { PlanButton } from '../../components/plan/PlanButton';
import { PlanProgressRow } from '../../components/plan/PlanProgressRow';
import { ReminderCard } from '../../components/plan/ReminderCard';
import { StudyGoalCard } from '../../components/plan/StudyGoalCard';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { useDailyPlan } from '../../components/plan/useDailyPlan';

export function StudyPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const plan = useDailyPlan();
  const parts = [
    { reason: 'mistake', count: plan.mistakeCount, icon: 'refresh', color: 'error' },
    { reason: 'review', count: plan.reviewCount, icon: 'repeat', color: 'HF2' },
    { reason: 'new', count: plan.newCount, icon: 'sparkles-outline', color: 'HF3' },
  ] as const;
  return (
    <Screen header={<ScreenHeader title={t('plan.title')} />} footer={<PlanButton plan={plan} />}>
      <ScrollArea>
        <StudyGoalCard />
        <PlanAdvice plan={plan} />
        <Section title={t('plan.today')}>
          <ListCard>
            <PlanProgressRow plan={plan} />
            {parts
              .filter(({ count }) => count > 0)
              .map(({ reason, count, icon, color }) => (
                <ListRow
                  key={reason}
                  title={t(`plan.reasons.${reason}.title`, { count })}
                  subtitle={t(`plan.reasons.${reason}.explanation`)}
                  leading={<IconTile icon={icon} color={color} />}
                />
              ))}
          </ListCard>
        </Section>
        <ReminderCard />
      </ScrollArea>
    </Screen>
  );
}
