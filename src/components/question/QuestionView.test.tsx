import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { createWrongAnswer } from '../../../test/answers';
import { createFakeServices } from '../../../test/fakeServices';
import { fullPack } from '../../../test/realPacks';
import { getPrompt, shuffleQuestion } from '../../domain/question/presentation';
import { DependencyContext } from '../../hooks/useStores';
import { I18nContext } from '../../hooks/useTranslation';
import { createI18n } from '../../i18n/createI18n';
import { openAppStores } from '../../store/appStores';
import { QuestionView } from './QuestionView';

const i18n = createI18n('de');
const dependencies = { services: createFakeServices({ freePack: fullPack }) };

function Providers({ children }) {
  return (
    <DependencyContext value={dependencies}>
      <I18nContext value={i18n}>
        <NavigationContainer>{children}</NavigationContainer>
      </I18nContext>
    </DependencyContext>
  );
}

function collectText(node) {
  if (typeof node === 'string') return node;
  // A glossary link splits a sentence into several children of one Text.
  return (node.children ?? []).map(collectText).join(node.type === 'Text' ? '' : ' ');
}

function renderText(question, props) {
  render(<QuestionView question={shuffleQuestion(question, 'session')} {...props} />, {
    wrapper: Providers,
  });
  const text = collectText(screen.toJSON());
  screen.unmount();
  return text;
}

beforeAll(async () => {
  dependencies.stores = await openAppStores(dependencies.services);
});

describe.each(fullPack.topics.map(({ id }) => id))('every question on %s', (topicId) => {
  const questions = fullPack.questions.filter(({ topic }) => topic === topicId);

  test('renders for input', () => {
    for (const question of questions) {
      const text = renderText(question, { answer: [], onAnswerChange: jest.fn() });
      const expectedParts = [getPrompt(question), ...question.options.map((option) => option.text)];
      expect(expectedParts.filter((part) => !text.includes(part))).toEqual([]);
      expect(text).not.toMatch(/[{}]/);
    }
  });

  test('renders its solution', () => {
    for (const question of questions) {
      const text = renderText(question, { answer: createWrongAnswer(question) });
      const expectedParts = [
        question.takeaway ?? '',
        ...question.explanation.split('\n\n'),
        ...question.legalRefs,
        ...(question.type === 'CLOZE' ? question.correct : []),
      ];
      expect(expectedParts.filter((part) => !text.includes(part))).toEqual([]);
    }
  });
});
