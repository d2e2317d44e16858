import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findConcept } from '../../../domain/practicalExam/concepts';
import {
  CONCEPT_STEPS,
  isStepComplete,
  type ConceptStep,
} from '../../../domain/practicalExam/conceptSteps';
import { useProgress } from '../../../hooks/useStores';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

interface StepSheetProps {
  conceptId: string;
  onSelect(step: ConceptStep): void;
  onClose(): void;
}

export function StepSheet({ conceptId, onSelect, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const concept = useProgress(({ concepts }) => findConcept(concepts, conceptId));
  return (
    <Sheet title={t('concept.allSteps')} onClose={onClose}>
      <ListCard>
        {CONCEPT_STEPS.map((step, index) => {
          const isComplete = concept !== undefined && isStepComplete(concept, step);
          return (
            <ListRow
              key={step}
              title={t(`concept.steps.${step}.title`)}
              subtitle={t(isComplete ? 'concept.complete' : 'concept.incomplete')}
              leading={
                isComplete ? (
                  <IconTile icon="checkmark" color="success" />
                ) : (
                  <IconTile text={String(index + 1)} />
                )
              }
              onPress={() => onSelect(step)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
