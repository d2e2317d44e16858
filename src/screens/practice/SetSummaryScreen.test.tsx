import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createQuestion } from '../../../test/packFixture';
import { pressControl, renderPracticeSet } from '../../../test/renderApp';

beforeEach(async () => {
  await renderPracticeSet([0, 1, 2, 3].map((index) => createQuestion({ id: `q${index}` })));
  for (const option of ['Option A', 'Option B', 'Option B']) {
    await pressControl(option, 'radio');
    await pressControl('Check');
    await pressControl('Next');
  }
  await pressControl('Skip');
});

test('the total includes a skipped question', () => {
  expect(screen.getByText('1 of 4 correct')).toBeOnTheScreen();
});

test('a skipped question is offered again', async () => {
  await pressControl(/^Answer the skipped ones/);
  expect(screen.getByRole('heading', { name: 'Fragetext q3' })).toBeOnTheScreen();
});

test('a weak topic opens its screen', async () => {
  await pressControl('Thema HF1 0, 33% correct');
  expect(screen.getByRole('heading', { name: 'Thema HF1 0' })).toBeOnTheScreen();
});

test('a wrong question opens with the given answer', async () => {
  await pressControl(/Fragetext q1/);
  expect(screen.getByText('Wrongly chosen')).toBeOnTheScreen();
});

test('Next leads to the explanation of the next wrong question', async () => {
  await pressControl(/Fragetext q1/);
  await pressControl('Next');
  expect(screen.getByText('Erklärung zu q2')).toBeOnTheScreen();
});

test('Previous leads to the explanation of the previous wrong question', async () => {
  await pressControl(/Fragetext q2/);
  await pressControl('Previous');
  expect(screen.getByText('Erklärung zu q1')).toBeOnTheScreen();
});

test('the next wrong question starts at the top', async () => {
  await pressControl(/Fragetext q1/);
  ScrollView.prototype.scrollTo.mockClear();
  await pressControl('Next');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('an expanded rationale is collapsed after Next and Previous', async () => {
  await pressControl(/Fragetext q1/);
  await pressControl('Option C');
  await pressControl('Next');
  await pressControl('Previous');
  expect(screen.getByRole('button', { name: 'Option C' })).toBeCollapsed();
});

test('Done after the last wrong question returns to the summary', async () => {
  await pressControl(/Fragetext q2/);
  await pressControl('Done');
  expect(screen.getByText('1 of 4 correct')).toBeOnTheScreen();
});

test('closing the repeat of the wrong questions returns to the summary', async () => {
  await pressControl('Repeat wrong ones');
  await pressControl('Close');
  expect(screen.getByText('1 of 4 correct')).toBeOnTheScreen();
});
