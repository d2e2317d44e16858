import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { PhaseTotal } from '../../components/practicalExam/editor/PhaseTotal';
import { StepForm } from '../../components/practicalExam/editor/StepForm';
import { StepSheet } from '../../components/practicalExam/editor/StepSheet';
import { LockedFeature } from '../../components/practicalExam/LockedFeature';
import { TASK_TILES } from '../../components/practicalExam/taskTiles';
import { Button, ButtonRow } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { ProgressHeader } from '../../components/ui/ProgressHeader';
import { Screen } from '../../components/ui/Screen';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Text } from '../../components/ui/Text';
import { findConcept } from '../../domain/practicalExam/concepts';
import { CONCEPT_STEPS, type ConceptStep } from '../../domain/practicalExam/conceptSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function ConceptEditorScreen({
  navigation,
  route,
}: ScreenProps<'ConceptEditor'>): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();
  const isLocked = useContentAccess() === 'locked';
  const { conceptId } = route.params;
  const [step, setStep] = useState(route.params.step ?? 'topic');
  const [isStepSheetOpen, setIsStepSheetOpen] = useState(false);
  const stepIndex = CONCEPT_STEPS.indexOf(step);
  const previousStep = CONCEPT_STEPS[stepIndex - 1];
  const nextStep = CONCEPT_STEPS[stepIndex + 1];
  const title = t(`concept.steps.${step}.title`);
  useAnnouncement(title);

  function openStep(targetStep: ConceptStep): void {
    Keyboard.dismiss();
    setIsStepSheetOpen(false);
    setStep(targetStep);
  }

  function finishEditing(): void {
    const isStored = findConcept(progress.getState().concepts, conceptId) !== undefined;
    if (isStored) navigation.popTo('Concept', { conceptId });
    else navigation.goBack();
  }

  if (isLocked) {
    return (
      <LockedFeature
        {...TASK_TILES.concept}
        title={t('concept.title')}
        {...t('concept.lockedEditor', { returnObjects: true })}
      />
    );
  }

  const header = (
    <ProgressHeader
      title={t('concept.position', { number: stepIndex + 1, totalCount: CONCEPT_STEPS.length })}
      fraction={(stepIndex + 1) / CONCEPT_STEPS.length}
      accessory={
        <IconButton
          icon="list"
          label={t('concept.allSteps')}
          onPress={() => setIsStepSheetOpen(true)}
        />
      }
    />
  );
  const footer = (
    <>
      {step === 'phases' && <PhaseTotal conceptId={conceptId} />}
      <ButtonRow>
        {previousStep && (
          <Button
            label={t('common.back')}
            variant="secondary"
            onPress={() => openStep(previousStep)}
          />
        )}
        {nextStep ? (
          <Button label={t('common.next')} onPress={() => openStep(nextStep)} />
        ) : (
          <Button label={t('concept.done')} onPress={finishEditing} />
        )}
      </ButtonRow>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollArea key={step}>
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSubdued">{t(`concept.steps.${step}.question`)}</Text>
        </Column>
        <StepForm conceptId={conceptId} step={step} />
      </ScrollArea>
      {isStepSheetOpen && (
        <StepSheet
          conceptId={conceptId}
          onSelect={openStep}
          onClose={() => setIsStepSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
