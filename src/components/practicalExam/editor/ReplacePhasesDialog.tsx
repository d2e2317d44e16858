import type { ReactNode } from 'react';

import { getProposedPhases } from '../../../domain/practicalExam/phases';
import { useTranslation } from '../../../hooks/useTranslation';
import { Dialog } from '../../ui/Dialog';
import type { ConceptEditing } from './useConceptEditing';

export function ReplacePhasesDialog({
  concept,
  updateConcept,
  onClose,
}: ConceptEditing & { onClose(): void }): ReactNode {
  const { t } = useTranslation();

  function replacePhases(): void {
    updateConcept({ phases: getProposedPhases(concept) });
    onClose();
  }

  return (
    <Dialog
      {...t('concept.phases.replace', { returnObjects: true })}
      isDestructive
      onConfirm={replacePhases}
      onCancel={onClose}
    />
  );
}
