import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { createFakeServices } from '../../test/fakeServices';
import { createPack, createQuestion } from '../../test/packFixture';
import { createUserConcept } from '../../test/practicalExamFixture';
import { advanceTimers, pressControl, renderApp, renderPracticeSet } from '../../test/renderApp';
import { collectRenderedTexts } from '../../test/renderedTexts';
import { renderPracticalExam } from '../../test/renderPracticalExam';
import { createPausedSimulation } from '../../test/simulations';
import { StepForm } from '../components/practicalExam/editor/StepForm';
import { ScenarioLayout } from '../components/question/ScenarioLayout';
import { ScrollingTask } from '../components/question/ScrollingTask';

const question = createQuestion({ type: 'MC_MULTI', scenario: 'Lage' });

async function renderRunner(questions = [question]) {
  await renderApp(createFakeServices({ freePack: createPack(questions) }), ({ progress }) =>
    progress.saveOpenSimulation(createPausedSimulation(questions, 0)),
  );
  await pressControl(/^Continue, /);
}

test.each([
  ['practice', () => renderPracticeSet([question])],
  ['a simulation', () => renderRunner()],
])('choosing an option in %s re-renders no text but the count', async (_name, renderScreen) => {
  await renderScreen();
  await pressControl('Option A', 'checkbox');

  const texts = await collectRenderedTexts(() => pressControl('Option B', 'checkbox'));

  expect(texts).toEqual([expect.stringMatching(/2\schosen$/)]);
});

test('Check does not re-render the scroller', async () => {
  await renderPracticeSet([question]);
  await pressControl('Option A', 'checkbox');
  const { props } = screen.UNSAFE_getByType(ScrollingTask);

  await pressControl('Check');

  expect(screen.UNSAFE_getByType(ScrollingTask).props === props).toBe(true);
});

test.each([
  ['practice', renderPracticeSet, 'Skip'],
  ['a simulation', renderRunner, 'Next'],
])('the next question in %s does not re-render the layout', async (_name, renderScreen, label) => {
  await renderScreen(['a', 'b'].map((id) => createQuestion({ id, scenario: `Lage ${id}` })));
  const getLayoutProps = () => screen.UNSAFE_getByType(ScenarioLayout).findByType(View).props;
  const props = getLayoutProps();

  await pressControl(label);

  expect(screen.getByText('Lage b')).toBeOnTheScreen();
  expect(getLayoutProps() === props).toBe(true);
});

test('Next in a simulation re-renders neither the footer nor the scroller', async () => {
  const questions = ['a', 'b', 'c', 'd'].map((id) => createQuestion({ id }));
  await renderRunner(questions);
  await pressControl('Next');
  const { props } = screen.UNSAFE_getAllByType(ScrollView).at(-1);

  const texts = await collectRenderedTexts(() => pressControl('Next'));

  expect(texts).toContain('Fragetext c');
  expect(texts).not.toContain('Next');
  expect(screen.UNSAFE_getAllByType(ScrollView).at(-1).props === props).toBe(true);
});

test('a keystroke in the Konzept re-renders only its own step', async () => {
  await renderPracticalExam({ concepts: [createUserConcept()] });
  await pressControl('View');
  await pressControl('Edit Trainee and setting');

  const texts = await collectRenderedTexts(() => {
    fireEvent.changeText(screen.getAllByLabelText('Trainee').at(-1), 'M');
    return advanceTimers();
  });

  const step = within(screen.UNSAFE_getByType(StepForm));
  expect(texts).toContain('Trainee');
  expect(
    texts.filter((text) => step.queryAllByText(text, { includeHiddenElements: true }).length === 0),
  ).toEqual([]);
});
