import { createEmptyConcept, createUserConcept } from '../../../test/practicalExamFixture';
import { conceptSchema } from '../../schemas/practicalExam';
import { PHASE_PLANS } from './phasePlans';
import { getPhaseAction, sumPhaseMinutes } from './phases';

const EDITED_PHASES = [{ title: 'Mein Einstieg', minutes: 2, notes: '' }];

describe.each(Object.entries(PHASE_PLANS))('the plan %s', (_name, phases) => {
  test('takes 14 minutes', () => {
    expect(sumPhaseMinutes(phases)).toBe(14);
  });

  test('is within the length limits', () => {
    expect(conceptSchema.shape.phases.parse(phases)).toEqual(phases);
  });
});

describe('getPhaseAction', () => {
  test('the first method fills the empty phases', () => {
    expect(getPhaseAction(createEmptyConcept(), { method: 'four-step' })).toBe('replace');
  });

  test('another method replaces an unedited proposal', () => {
    expect(getPhaseAction(createUserConcept(), { method: 'teaching-dialogue' })).toBe('replace');
  });

  test.each([{ method: 'teaching-dialogue' }, { format: 'presentation' }] as const)(
    '%j needs a confirmation to replace edited phases',
    (choice) => {
      expect(getPhaseAction(createUserConcept({ phases: EDITED_PHASES }), choice)).toBe('confirm');
    },
  );

  test('the same method keeps edited phases', () => {
    const concept = createUserConcept({ phases: EDITED_PHASES });

    expect(getPhaseAction(concept, { method: concept.method })).toBe('keep');
  });

  test('the method of a Präsentation does not affect its phases', () => {
    const concept = createUserConcept({ format: 'presentation', phases: EDITED_PHASES });

    expect(getPhaseAction(concept, { method: 'teaching-dialogue' })).toBe('keep');
  });

  test('a choice without a proposal keeps edited phases', () => {
    const concept = createEmptyConcept({ format: 'presentation', phases: EDITED_PHASES });

    expect(getPhaseAction(concept, { format: 'performance' })).toBe('keep');
  });
});
