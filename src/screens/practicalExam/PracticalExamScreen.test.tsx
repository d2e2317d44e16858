import { screen } from '@testing-library/react-native';

import { createUserConcept } from '../../../test/practicalExamFixture';
import { advanceTimers, pressControl, readStoredProgress } from '../../../test/renderApp';
import { renderPracticalExam } from '../../../test/renderPracticalExam';
import { MAX_CONCEPT_COUNT } from '../../domain/practicalExam/concepts';
import { EMPTY_PROGRESS_DATA } from '../../storage/progressData';

const concepts = [createUserConcept()];
const conceptsAtLimit = Array.from({ length: MAX_CONCEPT_COUNT }, (_, index) =>
  createUserConcept({ id: `concept-${index}` }),
);

test('the header counts the days to the practical exam', async () => {
  await renderPracticalExam({
    studyGoal: { ...EMPTY_PROGRESS_DATA.studyGoal, practicalExamDate: '2027-02-05' },
  });

  expect(screen.getByText('28 days left')).toBeOnTheScreen();
});

test('a complete Konzept still shows its warning count', async () => {
  await renderPracticalExam({ concepts: [createUserConcept({ learningDomain: 'cognitive' })] });

  expect(screen.getByText('1 warning')).toBeOnTheScreen();
});

test('the PDF is German although the app is English', async () => {
  const { pdfExporter } = await renderPracticalExam({ concepts });
  await pressControl('PDF');

  expect(pdfExporter.sharedFiles).toEqual([
    {
      fileName: 'Konzept-Messen-mit-dem-Messschieber.pdf',
      html: expect.stringContaining('Begründung der Methode'),
    },
  ]);
});

test('a failed export shows a message and can be repeated', async () => {
  const { pdfExporter } = await renderPracticalExam({ concepts });
  jest.spyOn(pdfExporter, 'sharePdf').mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('PDF');

  expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'PDF' })).toBeEnabled();
});

test('the message of a failed export is still shown after five seconds', async () => {
  const { pdfExporter } = await renderPracticalExam({ concepts });
  jest.spyOn(pdfExporter, 'sharePdf').mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('PDF');
  await advanceTimers(5000);

  expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();
});

test('a Konzept is deleted only after a confirmation', async () => {
  const services = await renderPracticalExam({ concepts });
  await pressControl('View');
  await pressControl('Delete Konzept');
  expect((await readStoredProgress(services)).concepts).toEqual(concepts);

  await pressControl('Delete for good');
  expect((await readStoredProgress(services)).concepts).toEqual([]);
});

test('another Konzept can become the current one', async () => {
  const otherConcept = createUserConcept({ id: 'other', title: 'Feilen' });
  const services = await renderPracticalExam({ concepts: [...concepts, otherConcept] });
  await pressControl(/^Feilen/);
  await pressControl('Use this Konzept');

  expect((await readStoredProgress(services)).concepts).toEqual([otherConcept, ...concepts]);
});

test('no Konzept can be added at the limit', async () => {
  await renderPracticalExam({ concepts: conceptsAtLimit });

  expect(screen.queryByRole('button', { name: 'New Konzept' })).toBeNull();
  expect(screen.getByText(/up to 10 Konzepte/)).toBeOnTheScreen();
});

test('an example can be neither exported nor edited', async () => {
  await renderPracticalExam();
  await pressControl(/^Example Konzepte/);
  await pressControl(/Metall/);

  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
  ]);
});

describe('in the free version', () => {
  test('an own Konzept is readable but not editable', async () => {
    await renderPracticalExam({ concepts }, { tier: 'FREE' });
    await pressControl('View');

    expect(screen.getByText('Ein Bolzen passt nicht in seine Bohrung.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });

  test('the limit does not suggest deleting a Konzept, since no new one could follow', async () => {
    await renderPracticalExam({ concepts: conceptsAtLimit }, { tier: 'FREE' });

    expect(screen.queryByText(/Delete one/)).toBeNull();
  });

  test.each([/^Rehearsal/, /^Fachgespräch/, /^Example Konzepte/])('%s is locked', async (name) => {
    await renderPracticalExam({ concepts }, { tier: 'FREE' });
    await pressControl(name);

    expect(screen.getByRole('button', { name: /^Unlock/ })).toBeOnTheScreen();
  });
});

test('the free lesson ends with the count of the locked practical lessons', async () => {
  await renderPracticalExam({}, { tier: 'FREE' });
  await pressControl(/first of 2 lessons/);
  await pressControl(/^Lektion practical-exam-lesson-0/);
  await pressControl('Next');
  await pressControl('Next');
  await pressControl(/^Finish/);

  expect(screen.getByRole('button', { name: /^1 more lesson/ })).toBeOnTheScreen();
});
