import type { ReactNode } from 'react';

import { findConcept } from '../../../domain/practicalExam/concepts';
import { sumPhaseMinutes, TIME_LIMIT_MINUTES } from '../../../domain/practicalExam/phases';
import { useProgress } from '../../../hooks/useStores';
import { useTranslation } from '../../../hooks/useTranslation';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

/** The planned minutes against the limit. It sits in the footer, to stay visible beside any phase. */
export function PhaseTotal({ conceptId }: { conceptId: string }): ReactNode {
  const { t } = useTranslation();
  const minutes = useProgress(({ concepts }) =>
    sumPhaseMinutes(findConcept(concepts, conceptId)?.phases ?? []),
  );
  const isOverLimit = minutes > TIME_LIMIT_MINUTES;
  const color = isOverLimit ? 'warning' : 'primaryText';
  return (
    <Row>
      <Icon name={isOverLimit ? 'alert-circle-outline' : 'time-outline'} color={color} size={18} />
      <Text
        variant="smallStrong"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isTabular
      >
        {t('concept.phases.total', { minutes, limit: TIME_LIMIT_MINUTES })}
      </Text>
      <Column isFlexible>
        <ProgressBar fraction={Math.min(1, minutes / TIME_LIMIT_MINUTES)} color={color} />
      </Column>
    </Row>
  );
}
