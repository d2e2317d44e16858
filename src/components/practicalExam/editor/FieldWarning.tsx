import type { ReactNode } from 'react';

import {
  findConceptWarnings,
  type ConceptWarning,
} from '../../../domain/practicalExam/conceptWarnings';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ConceptDraft } from '../../../schemas/practicalExamProgress';
import { Column } from '../../ui/Layout';
import { formatWarning, WarningText } from '../concept/WarningText';

interface FieldWarningProps {
  concept: ConceptDraft;
  kind: ConceptWarning['kind'];
  /** Controls that resolve the warning. */
  children?: ReactNode;
}

/** Shows and announces the warning of `kind` while `concept` has it. */
export function FieldWarning({ concept, kind, children }: FieldWarningProps): ReactNode {
  const { t } = useTranslation();
  const warning = findConceptWarnings(concept).find((candidate) => candidate.kind === kind);
  useAnnouncement(warning ? formatWarning(warning, t) : null);
  if (!warning) return null;
  return (
    <Column gap="sm">
      <WarningText warning={warning} />
      {children}
    </Column>
  );
}
