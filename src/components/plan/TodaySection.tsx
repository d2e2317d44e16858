import type { ReactNode } from 'react';

import type { PlanInput } from '../../domain/plan/planInput';
import { countOpenMinutes, type TodayPlan } from '../../domain/plan/todayPlan';
import { useTranslation } from '../../hooks/useTranslation';
import { Column, Row } from '../ui/Layout';
import { SectionLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { TodayCard } from './TodayCard';

/** From here on, the time is rounded to half hours. */
const MIN_MINUTES_AS_HOURS = 110;

export function TodaySection({ input, plan }: { input: PlanInput; plan: TodayPlan }): ReactNode {
  const { t } = useTranslation();
  if (plan.kind === 'exam' || plan.kind === 'afterExams') return null;
  const openMinutes = countOpenMinutes(plan);
  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <SectionLabel>{t('agenda.title')}</SectionLabel>
        {openMinutes > 0 && (
          <Text variant="small" color="textSubdued">
            {openMinutes < MIN_MINUTES_AS_HOURS
              ? t('agenda.minutesLeft', { count: openMinutes })
              : t('agenda.hoursLeft', { hours: Math.round(openMinutes / 30) / 2 })}
          </Text>
        )}
      </Row>
      <TodayCard input={input} plan={plan} />
    </Column>
  );
}
