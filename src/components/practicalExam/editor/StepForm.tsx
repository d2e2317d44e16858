import type { ComponentType, ReactNode } from 'react';

import { findClosestExample, type ConceptStep } from '../../../domain/practicalExam/conceptSteps';
import { useCatalog } from '../../../hooks/useStores';
import { ObjectivesStep } from './ObjectivesStep';
import { PhasesStep } from './PhasesStep';
import { StepAdvice } from './StepAdvice';
import { AssessmentStep, LearnerStep, MaterialsStep, MethodStep, TopicStep } from './TextSteps';
import { useConceptEditing, type ConceptEditing } from './useConceptEditing';
import { WorkStepsStep } from './WorkStepsStep';

const STEP_COMPONENTS: Record<ConceptStep, ComponentType<ConceptEditing>> = {
  topic: TopicStep,
  learner: LearnerStep,
  objectives: ObjectivesStep,
  method: MethodStep,
  workSteps: WorkStepsStep,
  materials: MaterialsStep,
  phases: PhasesStep,
  assessment: AssessmentStep,
};

/** The editor's only subscriber of the Konzept, so that a keystroke re-renders nothing else. */
export function StepForm({ conceptId, step }: { conceptId: string; step: ConceptStep }): ReactNode {
  const editing = useConceptEditing(conceptId);
  const example = findClosestExample(useCatalog().exampleConcepts, editing.concept);
  const StepFields = STEP_COMPONENTS[step];
  return (
    <>
      <StepFields {...editing} />
      <StepAdvice step={step} example={example} />
    </>
  );
}
