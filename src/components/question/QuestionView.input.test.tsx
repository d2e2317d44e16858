import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startTransition, useState } from 'react';
import { ScrollView } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { createFakeServices } from '../../../test/fakeServices';
import { createQuestion } from '../../../test/packFixture';
import { DependencyContext } from '../../hooks/useStores';
import { I18nContext } from '../../hooks/useTranslation';
import { WindowSizeContext } from '../../hooks/useWindowSize';
import { createI18n } from '../../i18n/createI18n';
import { openAppStores } from '../../store/appStores';
import { QuestionView } from './QuestionView';

const SCENARIO = 'Sie bilden in einem Autohaus aus.';
const CASE_LABEL = 'Case 11 · Task 2 of 4';

function StatefulQuestionView(props) {
  const [answer, setAnswer] = useState([]);
  return <QuestionView answer={answer} onAnswerChange={setAnswer} {...props} />;
}

/** Returns a function that shows another question with the same scenario. */
async function renderQuestion(overrides, { width = 390, ...props } = {}) {
  const services = createFakeServices();
  const dependencies = { services, stores: await openAppStores(services) };
  const i18n = createI18n('en');
  const question = createQuestion({ scenario: SCENARIO, ...overrides });
  const wrapper = ({ children }) => (
    <DependencyContext value={dependencies}>
      <I18nContext value={i18n}>
        <WindowSizeContext value={{ width, height: 844, scale: 1, fontScale: 1 }}>
          <NavigationContainer>{children}</NavigationContainer>
        </WindowSizeContext>
      </I18nContext>
    </DependencyContext>
  );
  render(<StatefulQuestionView question={question} {...props} />, { wrapper });
  return () => screen.rerender(<StatefulQuestionView question={{ ...question, id: 'next' }} />);
}

test('a new scenario starts expanded', async () => {
  await renderQuestion();
  expect(screen.getByText(SCENARIO)).toBeOnTheScreen();
});

test('a repeated scenario starts collapsed', async () => {
  const showNextQuestion = await renderQuestion();
  showNextQuestion();
  expect(screen.queryByText(SCENARIO)).toBeNull();
});

test('a repeated scenario starts collapsed after the previous task was scrolled', async () => {
  const showNextQuestion = await renderQuestion();
  const { onScroll } = screen.UNSAFE_getByType(ScrollView).props;
  // A scroll event has a lower priority than a tap, like a transition.
  act(() => startTransition(() => onScroll({ nativeEvent: { contentOffset: { y: 10 } } })));
  showNextQuestion();
  expect(screen.queryByText(SCENARIO)).toBeNull();
});

test('a tablet shows a repeated scenario too', async () => {
  const showNextQuestion = await renderQuestion({}, { width: 820 });
  showNextQuestion();
  expect(screen.getByText(SCENARIO)).toBeOnTheScreen();
});

test.each([390, 820])('the case label shows at width %d', async (width) => {
  await renderQuestion({}, { caseLabel: CASE_LABEL, width });
  expect(screen.getByText(CASE_LABEL)).toBeOnTheScreen();
});

test('a number gap with other text gets a hint', async () => {
  await renderQuestion({ type: 'CLOZE' });
  fireEvent.changeText(screen.getByLabelText('Gap 1'), 'viele');
  expect(screen.getByText(/“viele” is not a number/)).toBeOnTheScreen();
});

test('a repeated digit gets a hint', async () => {
  await renderQuestion({ type: 'NUMBERS' });
  fireEvent.changeText(screen.getByLabelText('Digit 1'), '2');
  fireEvent.changeText(screen.getByLabelText('Digit 2'), '2');
  expect(screen.getByText('2 is repeated and counts only once.')).toBeOnTheScreen();
});

test('the explanation shows the takeaway, then each paragraph', async () => {
  await renderQuestion(
    { takeaway: 'Satz 1', explanation: 'Satz 2\n\nSatz 3' },
    { onAnswerChange: undefined },
  );
  const texts = screen.getAllByText(/^Satz/).flatMap(({ children }) => children);
  expect(texts).toEqual(['Satz 1', 'Satz 2', 'Satz 3']);
});

test('a drop at the same index remounts the rows, which clears their translation', async () => {
  await renderQuestion({ type: 'ORDER' });
  const handle = screen.getByTestId('drag-handle-0', { includeHiddenElements: true });
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  act(() => onDragEnd({ data, from: 0, to: 0 }));
  expect(screen.getByTestId('drag-handle-0', { includeHiddenElements: true }) === handle).toBe(
    false,
  );
});
