import type { ReactNode } from 'react';

import { findUpcomingExam } from '../../domain/plan/studyGoal';
import { useProgress } from '../../hooks/useStores';
import { useHour, useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { SearchButton } from '../search/SearchButton';
import { Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { useIsRowStacked } from '../ui/RowContent';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function Countdown(): ReactNode {
  const { t } = useTranslation();
  const studyGoal = useProgress((progress) => progress.studyGoal);
  const exam = findUpcomingExam(studyGoal, useToday());
  if (!exam) return t('home.tagline');
  if (exam.daysLeft === 0) return t(`home.examToday.${exam.part}`);
  return (
    <>
      <Text variant="smallStrong" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('home.daysLeft', { count: exam.daysLeft })}
      </Text>{' '}
      {t(`home.untilExam.${exam.part}`)}
    </>
  );
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const isFirstUse = useProgress(({ summary }) => summary.attemptCount === 0);
  const isTextLarge = useIsRowStacked();
  const dayPeriod = getDayPeriod(useHour());
  return (
    <Row gap="md">
      {!isTextLarge && <Logo size={34} />}
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {isFirstUse ? 'Vierfeld' : t(`home.greeting.${dayPeriod}`)}
        </Text>
        <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          <Countdown />
        </Text>
      </Column>
      <SearchButton />
    </Row>
  );
}
