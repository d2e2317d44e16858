import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useStores';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function Countdown({ daysUntilExam }: { daysUntilExam: number | null }): ReactNode {
  const { t } = useTranslation();
  if (daysUntilExam === null || daysUntilExam < 0) return t('home.tagline');
  if (daysUntilExam === 0) return t('home.examToday');
  return (
    <>
      <Text variant="smallStrong" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('home.daysLeft', { count: daysUntilExam })}
      </Text>{' '}
      {t('home.untilExam')}
    </>
  );
}

export function HomeHeader({
  isFirstUse,
  daysUntilExam,
}: {
  isFirstUse: boolean;
  daysUntilExam: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dayPeriod = getDayPeriod(useServices().clock.getDate().getHours());
  return (
    <Row gap="md">
      <Logo size={34} />
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {isFirstUse ? 'Vierfeld' : t(`home.greeting.${dayPeriod}`)}
        </Text>
        <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          <Countdown daysUntilExam={daysUntilExam} />
        </Text>
      </Column>
      <IconButton
        icon="search-outline"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
    </Row>
  );
}
