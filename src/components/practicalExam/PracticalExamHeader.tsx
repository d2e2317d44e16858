import type { ReactNode } from 'react';

import { useProgress } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { toDayNumber } from '../../utils/localDate';
import { ScreenHeader } from '../ui/ScreenHeader';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

export function PracticalExamHeader(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const examDate = useProgress(({ studyGoal }) => studyGoal.practicalExamDate);
  const format = useProgress(({ concepts }) => concepts[0]?.format);
  const formatTitle = format && t(`practicalExam.formats.${format}.title`);

  function renderSubtitle(): ReactNode {
    if (!examDate || examDate < today) return formatTitle ?? t('practicalExam.description');
    const dayCount = toDayNumber(examDate) - toDayNumber(today);
    return (
      <>
        <Text variant="smallStrong" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {dayCount === 0
            ? t('practicalExam.examToday')
            : t('practicalExam.daysLeft', { count: dayCount })}
        </Text>
        {formatTitle && ` · ${formatTitle}`}
      </>
    );
  }

  return <ScreenHeader title={t('practicalExam.title')} subtitle={renderSubtitle()} />;
}
