import { useState } from 'react';

import {
  createConcept,
  findConcept,
  setCurrentConcept,
} from '../../../domain/practicalExam/concepts';
import { useProgress, useServices, useStores } from '../../../hooks/useStores';
import type { UserConcept } from '../../../schemas/practicalExamProgress';

export interface ConceptEditing {
  concept: UserConcept;
  /** Stores `changes` at once. */
  updateConcept(changes: Partial<UserConcept>): void;
}

/** An unknown `conceptId` starts a new Konzept, which is stored with its first change. */
export function useConceptEditing(conceptId: string): ConceptEditing {
  const { clock } = useServices();
  const { progress } = useStores();
  const storedConcept = useProgress(({ concepts }) => findConcept(concepts, conceptId));
  const [newConcept] = useState(() =>
    createConcept(conceptId, clock.getDate(), progress.getState().concepts[0]?.candidateName),
  );

  function updateConcept(changes: Partial<UserConcept>): void {
    const date = clock.getDate();
    const { concepts } = progress.getState();
    const concept = findConcept(concepts, conceptId) ?? newConcept;
    const updatedConcept = { ...concept, ...changes, updatedAt: date.toISOString() };
    progress.saveValue('concepts', setCurrentConcept(concepts, updatedConcept));
    progress.recordStudyDay(date);
  }

  return { concept: storedConcept ?? newConcept, updateConcept };
}
