import type { ReactNode } from 'react';

import {
  CONCEPT_STEPS,
  hasText,
  type ConceptStep,
} from '../../../domain/practicalExam/conceptSteps';
import { findConceptWarnings } from '../../../domain/practicalExam/conceptWarnings';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ConceptDraft } from '../../../schemas/practicalExamProgress';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, layout, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ConceptBadges } from './ConceptBadges';
import { getConceptTitle } from './conceptEntries';
import { ConceptEntryList } from './ConceptEntryList';
import { WarningText } from './WarningText';

interface ConceptReaderProps {
  concept: ConceptDraft;
  /** Gives each step an edit button. */
  onEdit?(step: ConceptStep): void;
}

/** A whole Konzept, as one card per step. */
export function ConceptReader({ concept, onEdit }: ConceptReaderProps): ReactNode {
  const { t } = useTranslation();
  const warnings = findConceptWarnings(concept);

  function renderEditButton(step: ConceptStep): ReactNode {
    const label = t('concept.editStep', { title: t(`concept.steps.${step}.title`) });
    return (
      onEdit && (
        <IconButton
          icon="create-outline"
          color="primaryText"
          label={label}
          onPress={() => onEdit(step)}
        />
      )
    );
  }

  return (
    <>
      <Card>
        <Row isTopAligned>
          <Column gap="xs" isFlexible>
            <Text variant="label" color="textHint">
              {t(`practicalExam.formats.${concept.format}.title`)}
            </Text>
            <Text role="heading" variant="heading">
              {getConceptTitle(concept.title, t)}
            </Text>
            {hasText(concept.occupation) && <Text color="textSubdued">{concept.occupation}</Text>}
          </Column>
          {renderEditButton('topic')}
        </Row>
        <ConceptBadges concept={concept} />
      </Card>
      {CONCEPT_STEPS.filter((step) => step !== 'topic').map((step) => (
        <Card key={step}>
          <Row>
            <Text role="heading" variant="metric" style={layout.flexible}>
              {t(`concept.steps.${step}.title`)}
            </Text>
            {renderEditButton(step)}
          </Row>
          <ConceptEntryList concept={concept} step={step} />
          {warnings
            .filter((warning) => warning.step === step)
            .map((warning) => (
              <WarningText key={warning.kind} warning={warning} />
            ))}
        </Card>
      ))}
    </>
  );
}
