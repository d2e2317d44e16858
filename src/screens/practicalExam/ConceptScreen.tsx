import type { ReactNode } from 'react';

import { ConceptReader } from '../../components/practicalExam/concept/ConceptReader';
import { DeleteConceptButton } from '../../components/practicalExam/concept/DeleteConceptButton';
import { ExportButton } from '../../components/practicalExam/concept/ExportButton';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findConcept, setCurrentConcept } from '../../domain/practicalExam/concepts';
import type { ConceptStep } from '../../domain/practicalExam/conceptSteps';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { UserConcept } from '../../schemas/practicalExamProgress';

export function ConceptScreen({ navigation, route }: ScreenProps<'Concept'>): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();
  const isLocked = useContentAccess() === 'locked';
  const { conceptId } = route.params;
  const concepts = useProgress((state) => state.concepts);
  const concept = useRetainedValue(findConcept(concepts, conceptId) ?? null);
  if (!concept) return null;

  function editStep(step: ConceptStep): void {
    navigation.navigate('ConceptEditor', { conceptId, step });
  }

  function selectConcept(selectedConcept: UserConcept): void {
    progress.saveValue('concepts', setCurrentConcept(concepts, selectedConcept));
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('concept.title')} />}
      footer={<ExportButton concept={concept} variant="primary" />}
    >
      <ScrollArea>
        {isLocked && (
          <Notice
            icon="lock-closed-outline"
            message={t('concept.locked')}
            action={{
              label: t('missingContent.locked.action'),
              onPress: () => navigation.navigate('Unlock'),
            }}
          />
        )}
        {!isLocked && concepts.indexOf(concept) > 0 && (
          <Button
            label={t('concept.makeCurrent')}
            icon="swap-horizontal"
            variant="secondary"
            onPress={() => selectConcept(concept)}
          />
        )}
        <ConceptReader concept={concept} onEdit={isLocked ? undefined : editStep} />
        <DeleteConceptButton concept={concept} />
      </ScrollArea>
    </Screen>
  );
}
