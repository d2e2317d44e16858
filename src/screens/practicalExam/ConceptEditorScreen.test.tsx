import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/fakeServices';
import { createUserConcept } from '../../../test/practicalExamFixture';
import { advanceTimers, pressControl, readStoredProgress } from '../../../test/renderApp';
import { renderPracticalExam } from '../../../test/renderPracticalExam';
import { PHASE_PLANS } from '../../domain/practicalExam/phasePlans';
import type { UserConcept } from '../../schemas/practicalExamProgress';

const EDITED_PHASES = [{ title: 'Mein Einstieg', minutes: 2, notes: '' }];

async function renderStep(title: string, overrides: Partial<UserConcept> = {}) {
  const services = await renderPracticalExam({ concepts: [createUserConcept(overrides)] });
  await pressControl(/, Current/);
  await pressControl(`Edit ${title}`);
  return services;
}

async function changeText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await advanceTimers();
}

async function readConcept(services: FakeServices) {
  return (await readStoredProgress(services)).concepts[0];
}

test('a Konzept without an edit is not stored', async () => {
  const services = await renderPracticalExam();
  await pressControl('Begin your Konzept');
  await pressControl('Close');

  expect(await readConcept(services)).toBeUndefined();
});

test("a second Konzept starts with the candidate's name and leaves the first unchanged", async () => {
  const firstConcept = createUserConcept();
  const services = await renderPracticalExam({ concepts: [firstConcept] });
  await pressControl('New Konzept');
  await changeText('Topic', 'Feilen');

  expect((await readStoredProgress(services)).concepts).toMatchObject([
    { title: 'Feilen', candidateName: 'Sandra Berger' },
    firstConcept,
  ]);
});

describe('a paste past the limit', () => {
  async function pasteLongText() {
    const services = await renderStep('Trainee and setting', { learner: 'Mia' });
    await changeText('Trainee', 'x'.repeat(650));
    return services;
  }

  test('is refused with both lengths', async () => {
    const services = await pasteLongText();

    expect(
      screen.getByText(/would have 650 characters, and this field holds 600/),
    ).toBeOnTheScreen();
    expect((await readConcept(services))?.learner).toBe('Mia');
  });

  test('can be shortened and applied', async () => {
    const services = await pasteLongText();
    await pressControl('Shorten the text');
    fireEvent.changeText(screen.getByDisplayValue('x'.repeat(650)), 'x'.repeat(600));
    await pressControl('Apply');

    expect((await readConcept(services))?.learner).toBe('x'.repeat(600));
  });
});

test.each([
  [{}, 'Format and topic, Filled in'],
  [{ occupation: '' }, 'Format and topic, Missing: Occupation'],
  [{ title: '', occupation: '' }, 'Format and topic, Still open'],
  [{ learningDomain: 'cognitive' }, 'Method and motivation, 1 warning'],
])('with %j, the list of steps has "%s"', async (overrides, expectedLabel) => {
  await renderStep('Objectives', overrides);
  await pressControl('All steps');

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a proposed verb replaces the unobservable one', async () => {
  await renderStep('Objectives');
  await changeText('Observable behaviour', 'den Messschieber kennen');
  await pressControl('Replace with “einstellen”');

  expect(screen.getByDisplayValue('den Messschieber einstellen')).toBeOnTheScreen();
});

test.each([
  ['Keep my phases', EDITED_PHASES],
  ['Replace the phases', PHASE_PLANS['guided-discovery']],
])('"%s" decides on edited phases after a change of method', async (label, expectedPhases) => {
  const services = await renderStep('Method and motivation', { phases: EDITED_PHASES });
  await pressControl(/^Erarbeitende Methode/, 'radio');
  await pressControl(label);

  expect(await readConcept(services)).toMatchObject({
    method: 'guided-discovery',
    phases: expectedPhases,
  });
});

test('a filled work step is removed only after a confirmation', async () => {
  const { workSteps } = createUserConcept();
  const services = await renderStep('Work steps');
  await pressControl('Remove: Work step 1');
  expect((await readConcept(services))?.workSteps).toEqual(workSteps);

  await pressControl('Remove');
  expect((await readConcept(services))?.workSteps).toEqual(workSteps.slice(1));
});

test('a phase moves up', async () => {
  const services = await renderStep('Phases and time');
  await pressControl('Move up: Phase 2');

  expect((await readConcept(services))?.phases[0]?.title).toBe('Vormachen');
});
