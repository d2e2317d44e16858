import { createWrongAnswer } from '../../../test/answers';
import { fullPack } from '../../../test/realPacks';
import { isAnswerCorrect } from './scoring';

test('every question of the full pack accepts its key', () => {
  const rejected = fullPack.questions.filter(
    (question) => !isAnswerCorrect(question, question.correct),
  );
  expect(rejected).toEqual([]);
});

test('every question of the full pack rejects a changed answer', () => {
  const accepted = fullPack.questions.filter((question) =>
    isAnswerCorrect(question, createWrongAnswer(question)),
  );
  expect(accepted).toEqual([]);
});
