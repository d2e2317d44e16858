import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { proposeVerbs, replaceUnobservableVerb } from '../../../domain/practicalExam/objective';
import { createStylesHook } from '../../../hooks/useTheme';
import { CONCEPT_LIMITS, LEARNING_DOMAINS, type Concept } from '../../../schemas/practicalExam';
import { layout, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ConceptField } from './ConceptField';
import { FieldWarning } from './FieldWarning';
import { ObjectivePreview } from './ObjectivePreview';
import { RadioList } from './RadioList';
import type { ConceptEditing } from './useConceptEditing';

type ObjectivePart = keyof Concept['objective'];

const PARENT_OBJECTIVES = ['intermediateObjective', 'broadObjective'] as const;

function VerbChips({
  verbs,
  onSelect,
}: {
  verbs: string[];
  onSelect(verb: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" isWrapping>
      {verbs.map((verb) => (
        <Touchable
          key={verb}
          label={t('concept.useVerb', { verb })}
          onPress={() => onSelect(verb)}
          style={[layout.centered, styles.chip]}
        >
          <Text variant="smallStrong" color="primaryText">
            {verb}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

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
        <VerbChips
          verbs={proposeVerbs(objective.behavior, learningDomain)}
          onSelect={(verb) =>
            updatePart('behavior', replaceUnobservableVerb(objective.behavior, verb))
          }
        />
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

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryBackground,
  },
}));
