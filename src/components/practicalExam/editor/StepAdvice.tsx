import { useState, type ReactNode } from 'react';

import type { ConceptStep } from '../../../domain/practicalExam/conceptSteps';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ExampleConcept } from '../../../schemas/practicalExam';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { ConceptEntryList } from '../concept/ConceptEntryList';

interface StepAdviceProps {
  step: ConceptStep;
  /** Undefined until the full pack is installed. */
  example: ExampleConcept | undefined;
}

export function StepAdvice({ step, example }: StepAdviceProps): ReactNode {
  const { t } = useTranslation();
  const [isExampleOpen, setIsExampleOpen] = useState(false);
  return (
    <>
      <Notice
        tone="primary"
        title={t('concept.advice')}
        message={t(`concept.steps.${step}.hint`)}
        action={
          example && { label: t('concept.showExample'), onPress: () => setIsExampleOpen(true) }
        }
      />
      {example && isExampleOpen && (
        <Sheet
          title={t('practicalExam.examples.single', { trade: example.trade })}
          onClose={() => setIsExampleOpen(false)}
        >
          <ConceptEntryList concept={example} step={step} />
        </Sheet>
      )}
    </>
  );
}
