import type { ReactNode } from 'react';

import { hasText } from '../../../domain/practicalExam/conceptSteps';
import { useTranslation } from '../../../hooks/useTranslation';
import { CONCEPT_LIMITS } from '../../../schemas/practicalExam';
import { ConceptField } from './ConceptField';
import { FieldWarning } from './FieldWarning';
import { ObjectivePreview } from './ObjectivePreview';
import { PlanChoiceList } from './PlanChoiceList';
import type { ConceptEditing } from './useConceptEditing';

const COVER_FIELDS = ['title', 'occupation', 'candidateName'] as const;

type ProseFieldName =
  'learner' | 'setting' | 'methodReason' | 'motivation' | 'materials' | 'safety' | 'assessment';

function ProseField({
  name,
  concept,
  updateConcept,
}: ConceptEditing & { name: ProseFieldName }): ReactNode {
  return (
    <ConceptField
      name={name}
      value={concept[name]}
      onChange={(text) => updateConcept({ [name]: text })}
    />
  );
}

export function TopicStep(editing: ConceptEditing): ReactNode {
  const { concept, updateConcept } = editing;
  return (
    <>
      <PlanChoiceList {...editing} name="format" />
      {COVER_FIELDS.map((name) => (
        <ConceptField
          key={name}
          name={name}
          value={concept[name]}
          lengthLimit={CONCEPT_LIMITS.titleLength}
          isShort
          autoCapitalize={name === 'candidateName' ? 'words' : 'sentences'}
          onChange={(text) => updateConcept({ [name]: text })}
        />
      ))}
    </>
  );
}

export function LearnerStep(editing: ConceptEditing): ReactNode {
  return (
    <>
      <ProseField {...editing} name="learner" />
      <ProseField {...editing} name="setting" />
    </>
  );
}

export function MethodStep(editing: ConceptEditing): ReactNode {
  return (
    <>
      <PlanChoiceList {...editing} name="method" />
      <FieldWarning concept={editing.concept} kind="unsuitableMethod" />
      <ProseField {...editing} name="methodReason" />
      <ProseField {...editing} name="motivation" />
    </>
  );
}

export function MaterialsStep(editing: ConceptEditing): ReactNode {
  return (
    <>
      <ProseField {...editing} name="materials" />
      <ProseField {...editing} name="safety" />
    </>
  );
}

export function AssessmentStep(editing: ConceptEditing): ReactNode {
  const { t } = useTranslation();
  const { objective } = editing.concept;
  return (
    <>
      {hasText(objective.behavior) && (
        <ObjectivePreview title={t('concept.fields.objective')} objective={objective} />
      )}
      <ProseField {...editing} name="assessment" />
    </>
  );
}
