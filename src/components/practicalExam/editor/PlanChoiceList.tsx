import { useState, type ReactNode } from 'react';

import {
  getPhaseAction,
  getProposedPhases,
  type PlanChoice,
} from '../../../domain/practicalExam/phases';
import { useTranslation } from '../../../hooks/useTranslation';
import { EXAM_FORMATS, TRAINING_METHODS } from '../../../schemas/practicalExam';
import { RadioList } from './RadioList';
import { ReplacePhasesDialog } from './ReplacePhasesDialog';
import type { ConceptEditing } from './useConceptEditing';

/** Chooses the format or the method, and proposes the matching phases. */
export function PlanChoiceList({
  name,
  ...editing
}: ConceptEditing & { name: keyof PlanChoice }): ReactNode {
  const { t } = useTranslation();
  const { concept, updateConcept } = editing;
  const [isConfirming, setIsConfirming] = useState(false);

  function applyChoice(choice: Partial<PlanChoice>): void {
    const action = getPhaseAction(concept, choice);
    const phases =
      action === 'replace' ? getProposedPhases({ ...concept, ...choice }) : concept.phases;
    updateConcept({ ...choice, phases });
    setIsConfirming(action === 'confirm');
  }

  return (
    <>
      {name === 'format' ? (
        <RadioList
          label={t('concept.fields.format')}
          values={EXAM_FORMATS}
          texts={t('practicalExam.formats', { returnObjects: true })}
          selectedValue={concept.format}
          onSelect={(format) => applyChoice({ format })}
        />
      ) : (
        <RadioList
          label={t('concept.fields.method')}
          values={TRAINING_METHODS}
          texts={t('practicalExam.methods', { returnObjects: true })}
          selectedValue={concept.method}
          onSelect={(method) => applyChoice({ method })}
        />
      )}
      {isConfirming && <ReplacePhasesDialog {...editing} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
