import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useState, type ReactNode } from 'react';

import { getProposedPhases } from '../../../domain/practicalExam/phases';
import { useTranslation } from '../../../hooks/useTranslation';
import { CONCEPT_LIMITS, type Phase } from '../../../schemas/practicalExam';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { NumberStepper } from '../../ui/NumberStepper';
import { ConceptField } from './ConceptField';
import { FieldWarning } from './FieldWarning';
import { ListEditor, type ItemFieldsProps } from './ListEditor';
import { ReplacePhasesDialog } from './ReplacePhasesDialog';
import type { ConceptEditing } from './useConceptEditing';

const EMPTY_PHASE: Phase = { title: '', minutes: 1, notes: '' };

const PhaseFields = memo(function PhaseFields({
  item: phase,
  onChange,
}: ItemFieldsProps<Phase>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <ConceptField
        name="phaseTitle"
        value={phase.title}
        lengthLimit={CONCEPT_LIMITS.phaseTitleLength}
        isShort
        onChange={(title) => onChange({ title })}
      />
      <NumberStepper
        label={t('concept.fields.minutes')}
        value={phase.minutes}
        range={{ min: 1, max: CONCEPT_LIMITS.phaseMinutes }}
        step={1}
        onChange={(minutes) => onChange({ minutes })}
      />
      <ConceptField
        name="notes"
        value={phase.notes}
        lengthLimit={CONCEPT_LIMITS.phaseNotesLength}
        onChange={(notes) => onChange({ notes })}
      />
    </Column>
  );
});

export function PhasesStep(editing: ConceptEditing): ReactNode {
  const { t } = useTranslation();
  const { concept, updateConcept } = editing;
  const [isConfirming, setIsConfirming] = useState(false);
  const proposal = getProposedPhases(concept);

  function applyProposal(): void {
    if (concept.phases.length > 0) setIsConfirming(true);
    else updateConcept({ phases: proposal });
  }

  return (
    <>
      {proposal.length === 0 && <Notice message={t('concept.phases.noMethod')} />}
      <ListEditor
        items={concept.phases}
        emptyItem={EMPTY_PHASE}
        maxCount={CONCEPT_LIMITS.phaseCount}
        addLabel={t('concept.items.addPhase')}
        getTitle={(number) => t('rehearsal.phase', { number })}
        onChange={(phases) => updateConcept({ phases })}
        ItemFields={PhaseFields}
      />
      <FieldWarning concept={concept} kind="overTimeLimit" />
      {proposal.length > 0 && !isEqual(proposal, concept.phases) && (
        <Button
          label={t('concept.phases.applyProposal')}
          icon="refresh"
          variant="plain"
          onPress={applyProposal}
        />
      )}
      {isConfirming && <ReplacePhasesDialog {...editing} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
