import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getProposedPhases,
  sumPhaseMinutes,
  TIME_LIMIT_MINUTES,
} from '../../../domain/practicalExam/phases';
import { CONCEPT_LIMITS, type Phase } from '../../../schemas/practicalExam';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { NumberStepper } from '../../ui/NumberStepper';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { ConceptField } from './ConceptField';
import { FieldWarning } from './FieldWarning';
import { ListEditor } from './ListEditor';
import { ReplacePhasesDialog } from './ReplacePhasesDialog';
import type { ConceptEditing } from './useConceptEditing';

const EMPTY_PHASE: Phase = { title: '', minutes: 1, notes: '' };

function PhaseFields({
  phase,
  onChange,
}: {
  phase: Phase;
  onChange(changes: Partial<Phase>): void;
}): ReactNode {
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
}

export function PhasesStep(editing: ConceptEditing): ReactNode {
  const { t } = useTranslation();
  const { concept, updateConcept } = editing;
  const [isConfirming, setIsConfirming] = useState(false);
  const proposal = getProposedPhases(concept);
  const minutes = sumPhaseMinutes(concept.phases);

  function applyProposal(): void {
    if (concept.phases.length > 0) setIsConfirming(true);
    else updateConcept({ phases: proposal });
  }

  return (
    <>
      <Card>
        <Text variant="metric" isTabular>
          {t('concept.phases.total', { minutes, limit: TIME_LIMIT_MINUTES })}
        </Text>
        <ProgressBar
          fraction={Math.min(1, minutes / TIME_LIMIT_MINUTES)}
          color={minutes > TIME_LIMIT_MINUTES ? 'warning' : 'success'}
        />
        <FieldWarning concept={concept} kind="overTimeLimit" />
      </Card>
      {proposal.length === 0 && <Notice message={t('concept.phases.noMethod')} />}
      <ListEditor
        items={concept.phases}
        emptyItem={EMPTY_PHASE}
        maxCount={CONCEPT_LIMITS.phaseCount}
        addLabel={t('concept.items.addPhase')}
        getTitle={(number) => t('rehearsal.phase', { number })}
        onChange={(phases) => updateConcept({ phases })}
        renderFields={(phase, updatePhase) => <PhaseFields phase={phase} onChange={updatePhase} />}
      />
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
