import { fireEvent, screen } from '@testing-library/react-native';

import { createQuestion } from '../../../test/packFixture';
import { pressControl, renderPracticeSet } from '../../../test/renderApp';

const renderQuestion = (type) => renderPracticeSet([createQuestion({ type })]);
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('MC_SINGLE keeps only the last choice', async () => {
  await renderQuestion('MC_SINGLE');
  await pressControl('Option A', 'radio');
  await pressControl('Option B', 'radio');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Option B');
});

describe('MC_MULTI', () => {
  beforeEach(() => renderQuestion('MC_MULTI'));

  test('states the number of answers, with a live count', async () => {
    await pressControl('Option C', 'checkbox');
    expect(screen.getByText('Choose 2 answers · 1 chosen')).toBeOnTheScreen();
  });

  test('enables Check on an incomplete answer', async () => {
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
    await pressControl('Option C', 'checkbox');
    expect(screen.getByRole('button', { name: 'Check' })).toBeEnabled();
  });

  test('shows why a chosen option is wrong', async () => {
    await pressControl('Option C', 'checkbox');
    await pressControl('Check');
    expect(screen.getByText('Wrongly chosen · Begründung C')).toBeOnTheScreen();
  });

  test('shows the rationale of an unchosen option on a tap', async () => {
    await pressControl('Option A', 'checkbox');
    await pressControl('Check');
    expect(screen.queryByText('Begründung D')).toBeNull();
    await pressControl('Option D');
    expect(screen.getByText('Begründung D')).toBeOnTheScreen();
  });
});

describe('NUMBERS', () => {
  beforeEach(() => renderQuestion('NUMBERS'));

  test('states the number of statements, with a live count', () => {
    typeText('Digit 1', '2');
    expect(screen.getByText(/the 3 correct numbers · 1 chosen/)).toBeOnTheScreen();
  });

  test.each(['6', '0', 'x'])('rejects %s at input', (text) => {
    typeText('Digit 1', text);
    expect(screen.getByLabelText('Digit 1')).toHaveDisplayValue('');
    expect(screen.getByText('There are only statements 1 to 5.')).toBeOnTheScreen();
  });

  test.each(['24', '42'])('replaces the digit 2 when the box receives %s', (text) => {
    typeText('Digit 1', '2');
    typeText('Digit 1', text);
    expect(screen.getByLabelText('Digit 1')).toHaveDisplayValue('4');
  });

  test('enters and removes a digit on taps on its statement', async () => {
    await pressControl('3. Aussage 3', 'checkbox');
    expect(screen.getByLabelText('Digit 1')).toHaveDisplayValue('3');
    await pressControl('3. Aussage 3', 'checkbox');
    expect(screen.getByLabelText('Digit 1')).toHaveDisplayValue('');
  });
});

describe('CLOZE', () => {
  beforeEach(() => renderQuestion('CLOZE'));

  test.each([
    ['Gap 1', 'numeric'],
    ['Gap 2', 'text'],
  ])('%s opens the %s keyboard without corrections', (label, inputMode) => {
    expect(screen.getByLabelText(label).props).toMatchObject({
      inputMode,
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
    });
  });

  test('accepts typed and chosen gaps', async () => {
    typeText('Gap 1', '40');
    typeText('Gap 2', ' pruefung');
    await pressControl('Gap 3: Choose');
    await pressControl('Kammer', 'radio');
    await pressControl('Check');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('shows the solution beside a wrong gap', async () => {
    typeText('Gap 1', '48');
    await pressControl('Check');
    expect(screen.getByLabelText('Wrong: 48')).toBeOnTheScreen();
    expect(screen.getByLabelText('Solution: 40')).toBeOnTheScreen();
  });
});

describe('ORDER', () => {
  beforeEach(() => renderQuestion('ORDER'));

  test('can be checked untouched', async () => {
    await pressControl('Check');
    expect(screen.getByText('Incorrect')).toBeOnTheScreen();
  });

  test('can be solved without dragging', async () => {
    for (const letter of ['C', 'B', 'A']) {
      await pressControl(new RegExp(`Schritt ${letter}`));
      for (let moveCount = 0; moveCount < 3; moveCount += 1) await pressControl('Move up');
    }
    await pressControl('Check');
    expect(screen.getAllByText('Placed correctly')).toHaveLength(4);
  });
});
