import type { ReactNode } from 'react';

import { proposeVerbs, replaceUnobservableVerb } from '../../../domain/practicalExam/objective';
import { useTranslation } from '../../../hooks/useTranslation';
import { CONCEPT_LIMITS, LEARNING_DOMAINS, type Concept } from '../../../schemas/practicalExam';
import { LinkChip } from '../../content/LinkChip';
import { Row } from '../../ui/Layout';
import { ConceptField } from './ConceptField';
import { FieldWarning } from './FieldWarning';
import { ObjectivePreview } from './ObjectivePreview';
import { RadioList } from './RadioList';
import type { ConceptEditing } from './useConceptEditing';

type ObjectivePart = keyof Concept['objective'];

const PARENT_OBJECTIVES = ['intermediateObjective', 'broadObjective'] as const;

export function ObjectivesStep({ concept, updateConcept }: ConceptEditing): ReactNode {
  const { t } = useTranslation();
  const { objective, learningDomain } = concept;

  function updatePart(part: ObjectivePart, text: string): void {
    updateConcept({ objective: { ...objective, [part]: text } });
  }

  function renderPartField(part: ObjectivePart): ReactNode {
    return (
      <ConceptField
        name={part}
        value={objective[part]}
        lengthLimit={CONCEPT_LIMITS.objectivePartLength}
        isShort
        autoCapitalize="none"
        onChange={(text) => updatePart(part, text)}
      />
    );
  }

  return (
    <>
      {renderPartField('behavior')}
      <FieldWarning concept={concept} kind="unobservableVerb">
        <Row isWrapping>
          {proposeVerbs(objective.behavior, learningDomain).map((verb) => (
            <LinkChip
              key={verb}
              label={verb}
              accessibilityLabel={t('concept.useVerb', { verb })}
              onPress={() =>
                updatePart('behavior', replaceUnobservableVerb(objective.behavior, verb))
              }
            />
          ))}
        </Row>
      </FieldWarning>
      {renderPartField('condition')}
      {renderPartField('standard')}
      <FieldWarning concept={concept} kind="missingStandard" />
      <ObjectivePreview title={t('concept.objectivePreview')} objective={objective} />
      <RadioList
        label={t('concept.fields.learningDomain')}
        values={LEARNING_DOMAINS}
        texts={t('practicalExam.learningDomains', { returnObjects: true })}
        selectedValue={learningDomain}
        onSelect={(value) => updateConcept({ learningDomain: value })}
      />
      {PARENT_OBJECTIVES.map((name) => (
        <ConceptField
          key={name}
          name={name}
          value={concept[name]}
          isShort
          onChange={(text) => updateConcept({ [name]: text })}
        />
      ))}
    </>
  );
}
