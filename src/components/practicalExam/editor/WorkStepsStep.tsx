import { memo, type ReactNode } from 'react';

import { EMPTY_WORK_STEP } from '../../../domain/practicalExam/concepts';
import { useTranslation } from '../../../hooks/useTranslation';
import { CONCEPT_LIMITS, type WorkStep } from '../../../schemas/practicalExam';
import { ConceptField } from './ConceptField';
import { ListEditor, type ItemFieldsProps } from './ListEditor';
import type { ConceptEditing } from './useConceptEditing';

const WORK_STEP_FIELDS = ['what', 'how', 'why'] as const;

const WorkStepFields = memo(function WorkStepFields({
  item: workStep,
  onChange,
}: ItemFieldsProps<WorkStep>): ReactNode {
  return WORK_STEP_FIELDS.map((name) => (
    <ConceptField
      key={name}
      name={name}
      value={workStep[name]}
      lengthLimit={CONCEPT_LIMITS.workStepTextLength}
      isShort
      onChange={(text) => onChange({ [name]: text })}
    />
  ));
});

export function WorkStepsStep({ concept, updateConcept }: ConceptEditing): ReactNode {
  const { t } = useTranslation();
  return (
    <ListEditor
      items={concept.workSteps}
      emptyItem={EMPTY_WORK_STEP}
      maxCount={CONCEPT_LIMITS.workStepCount}
      addLabel={t('concept.items.addWorkStep')}
      getTitle={(number) => t('concept.items.workStep', { number })}
      onChange={(workSteps) => updateConcept({ workSteps })}
      ItemFields={WorkStepFields}
    />
  );
}
