import type { ReactNode } from 'react';

import {
  CONCEPT_STEPS,
  findRemainingField,
  isStepComplete,
  type ConceptStep,
} from '../../../domain/practicalExam/conceptSteps';
import { findConceptWarnings } from '../../../domain/practicalExam/conceptWarnings';
import { useTranslation } from '../../../hooks/useTranslation';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useConceptEditing } from './useConceptEditing';

interface StepSheetProps {
  conceptId: string;
  onSelect(step: ConceptStep): void;
  onClose(): void;
}

export function StepSheet({ conceptId, onSelect, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const { concept } = useConceptEditing(conceptId);
  const warnings = findConceptWarnings(concept);

  function getStatusProps(
    step: ConceptStep,
    index: number,
  ): { subtitle: string; leading: ReactNode } {
    if (!isStepComplete(concept, step)) {
      const fieldName = findRemainingField(concept, step);
      return {
        subtitle: fieldName
          ? t('concept.remainingField', { name: t(`concept.fields.${fieldName}`) })
          : t('concept.incomplete'),
        leading: <IconTile text={String(index + 1)} />,
      };
    }
    const warningCount = warnings.filter((warning) => warning.step === step).length;
    if (warningCount > 0) {
      return {
        subtitle: t('concept.warningCount', { count: warningCount }),
        leading: <IconTile icon="alert-circle-outline" color="warning" />,
      };
    }
    return {
      subtitle: t('concept.complete'),
      leading: <IconTile icon="checkmark" color="success" />,
    };
  }

  return (
    <Sheet title={t('concept.allSteps')} onClose={onClose}>
      <ListCard>
        {CONCEPT_STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`concept.steps.${step}.title`)}
            {...getStatusProps(step, index)}
            onPress={() => onSelect(step)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
