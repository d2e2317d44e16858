import type { ReactNode } from 'react';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { RunningRehearsal } from '../../components/practicalExam/rehearsal/RunningRehearsal';
import { findConcept } from '../../domain/practicalExam/concepts';
import { createRehearsal } from '../../domain/practicalExam/rehearsal';
import { useProgress, useServices, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import type { PhaseTime, UserConcept } from '../../schemas/practicalExamProgress';

export function RehearsalTimerScreen({
  navigation,
  route,
}: ScreenProps<'RehearsalTimer'>): ReactNode {
  const { clock, cryptography } = useServices();
  const { progress } = useStores();
  const concept = useProgress(({ concepts }) => findConcept(concepts, route.params.conceptId));

  function saveRehearsal(rehearsedConcept: UserConcept, phases: PhaseTime[]): void {
    const date = clock.getDate();
    const rehearsal = createRehearsal(rehearsedConcept, phases, {
      id: cryptography.createUuid(),
      date,
    });
    progress.saveValue('rehearsals', [...progress.getState().rehearsals, rehearsal]);
    progress.recordStudyDay(date);
    navigation.replace('RehearsalResult', { rehearsalId: rehearsal.id });
  }

  if (!concept) return <UnavailableContent />;
  return (
    <RunningRehearsal
      phases={concept.phases}
      onFinish={(phases) => saveRehearsal(concept, phases)}
      onDiscard={() => navigation.popTo('Rehearsals')}
    />
  );
}
