import type { ReactNode } from 'react';

import { sumPhaseMinutes } from '../../../domain/practicalExam/phases';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ConceptDraft } from '../../../schemas/practicalExamProgress';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Layout';

export function ConceptBadges({ concept }: { concept: ConceptDraft }): ReactNode {
  const { t } = useTranslation();
  const { method, phases } = concept;
  if (!method && phases.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {method && <Badge tone="primary" label={t(`practicalExam.methods.${method}.title`)} />}
      {phases.length > 0 && (
        <Badge
          tone="primary"
          label={t('practicalExam.minutes', { count: sumPhaseMinutes(phases) })}
        />
      )}
    </Row>
  );
}
