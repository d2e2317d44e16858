import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { fullPack } from '../../../test/realPacks';
import { pressControl, renderApp } from '../../../test/renderApp';
import { practiseQuestions } from '../../../test/storeActions';
import { createPracticeItems } from '../../domain/practice/practice';

/** Opens a set with one question for each of `failureCounts`. */
async function renderFailedQuestions(failureCounts) {
  const questions = fullPack.questions
    .filter(({ type, lessonIds }) => type === 'MC_SINGLE' && lessonIds.length > 0)
    .slice(0, failureCounts.length);
  await renderApp(createFakeServices({ freePack: fullPack }), async (stores) => {
    for (const [index, question] of questions.entries()) {
      for (let count = 0; count < failureCounts[index]; count += 1) {
        await practiseQuestions(stores, [question], false);
      }
    }
    stores.practice.startSet(createPracticeItems(questions));
  });
  await pressControl(/^Resume practice/);
}

test('the offer appears with a question that was failed three times', async () => {
  await renderFailedQuestions([0, 3]);
  await pressControl('Skip');
  expect(screen.getByRole('button', { name: 'Read lesson' })).toBeOnTheScreen();
});

test('the offer disappears with its question', async () => {
  await renderFailedQuestions([3, 0]);
  await pressControl('Skip');
  expect(screen.queryByRole('button', { name: 'Read lesson' })).toBeNull();
});

test('the third failure adds no offer above its own solution', async () => {
  await renderFailedQuestions([2]);
  await pressControl('I don’t know');
  expect(screen.queryByRole('button', { name: 'Read lesson' })).toBeNull();
});
