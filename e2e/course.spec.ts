import { getGroupCards, getLessonCards } from '../src/domain/cards/cards';
import { findGlossaryTerm, findLesson, getLessonQuestions } from '../src/domain/content/catalog';
import { selectClosingQuestions } from '../src/domain/course/lessonQuestions';
import { createPracticeItems } from '../src/domain/practice/practice';
import { practiseQuestions } from '../test/storeActions';
import {
  firstLesson,
  freeCatalog,
  fullCatalog,
  getHeading,
  openLesson,
  rateCard,
  storeFinishedLessons,
  turnToPage,
} from './support/course';
import { expect, test } from './support/fixtures';
import { openQuestion } from './support/flows';
import { findOverflow } from './support/overflow';

const lessonQuestions = getLessonQuestions(freeCatalog, firstLesson.id);
const cardCount = getLessonCards(freeCatalog, firstLesson.id).length;

test('the reader keeps its page across a restart', async ({ app }) => {
  await app.launchApp();
  await openLesson(app, firstLesson);
  await turnToPage(app, firstLesson, 2);
  await app.restartApp();
  await app.openTab('course');
  await app.tapButton(`Continue reading: ${firstLesson.title}`);
  await expect(getHeading(app, firstLesson.pages[2]!.title)).toBeVisible();
});

test('a lesson ends with its questions and then counts as finished', async ({ app }) => {
  const questionCount = selectClosingQuestions(freeCatalog, firstLesson.id).length;
  await app.launchApp();
  await openLesson(app, firstLesson);
  await turnToPage(app, firstLesson);
  await app.tapButton('Finish');
  await app.tapButton(`Answer ${questionCount} questions`);
  for (let index = 0; index < questionCount; index += 1) {
    await app.tapButton(app.t('question.dontKnow'));
    await app.tapButton('Next');
  }
  await expect(app.getText(`0 of ${questionCount} correct`)).toBeVisible();
  await app.tapButton('Done');
  await expect(
    app.getText(`Your course · 1 of ${freeCatalog.fullCounts.lessons} lessons`),
  ).toBeVisible();
});

test('a question leads to its lesson and back into the same set', async ({ app }) => {
  await app.launchApp(({ practice }) => practice.startSet(createPracticeItems(lessonQuestions)));
  await app.tapRow('Resume practice');
  await app.tapButton(app.t('question.dontKnow'));
  await app.tapButton(`Lesson: ${firstLesson.title}`);
  await turnToPage(app, firstLesson);
  await app.tapButton('Done');
  await app.tapButton('Next');
  await expect(app.getText(`Question 2 of ${lessonQuestions.length}`)).toBeVisible();
});

test('a question that was failed three times offers its lesson', async ({ app }) => {
  const question = lessonQuestions.find(
    ({ lessonIds }) => lessonIds.find((id) => findLesson(freeCatalog, id)) === firstLesson.id,
  )!;
  await app.launchApp(async (stores) => {
    for (let count = 0; count < 3; count += 1) await practiseQuestions(stores, [question], false);
  });
  await openQuestion(app, question);
  await app.tapButton('Read lesson');
  await expect(getHeading(app, firstLesson.pages[0]!.title)).toBeVisible();
});

test('a term in an explanation opens its definition', async ({ app, page }) => {
  const findFirstTerm = ({ explanationMarks }: (typeof lessonQuestions)[number]) =>
    findGlossaryTerm(freeCatalog, explanationMarks[0]?.termId ?? '');
  const question = freeCatalog.questions.find(findFirstTerm)!;
  await app.launchApp();
  await openQuestion(app, question);
  await app.tapButton(app.t('question.dontKnow'));
  await page.getByRole('link').first().tap();
  await expect(app.getText(findFirstTerm(question)!.definition)).toBeVisible();
});

test('the glossary finds a term by its everyday name, and leads to its lesson', async ({ app }) => {
  const term = fullCatalog.glossary.find(({ aliases }) => aliases.includes('Berichtsheft'))!;
  await app.launchAsBuyer();
  await app.openTab('course');
  await app.tapButton('Glossary');
  await app.typeText('Find a term', 'berichtsheft');
  await app.tapButton(term.term);
  await app.tapButton('Open lesson');
  await expect(
    getHeading(app, findLesson(fullCatalog, term.lessonId)!.pages[0]!.title),
  ).toBeVisible();
});

test('a group of key figures can be drilled to its end', async ({ app }) => {
  const count = getGroupCards(freeCatalog, 'deadlines').length;
  await app.launchApp();
  await app.openTab('course');
  await app.tapButton('Figures');
  await app.tapRow('Deadlines', 'radio');
  await app.tapButton(app.t('cards.drill', { count }));
  for (let index = 0; index < count; index += 1) await rateCard(app, 'good');
  await expect(app.getText(app.t('cards.end.title', { count }))).toBeVisible();
});

test('ratings and an undo survive a restart', async ({ app }) => {
  await app.launchApp((stores) => storeFinishedLessons(stores, [firstLesson]));
  await app.openTab('course');
  await app.tapButton(`${cardCount} cards due`);
  await app.tapButton(`Review ${cardCount} cards`);
  await rateCard(app, 'good');
  await rateCard(app, 'good');
  await app.tapButton('Undo last rating');
  await expect(app.getText(`Card 2 of ${cardCount}`)).toBeVisible();
  await app.restartApp();
  await app.openTab('course');
  await expect(app.getButton(app.t('cards.due', { count: cardCount - 1 }))).toBeVisible();
});

test.describe('with large text on a small phone', () => {
  test.use({ viewport: { width: 320, height: 480 }, fontScale: 2 });

  test('revealing a card scrolls to its answer', async ({ app }) => {
    await app.launchApp();
    await app.openTab('course');
    await app.tapButton('Cards');
    await app.tapRow('Deadlines,');
    await app.tapButton('Show answer');
    await expect(app.getText(/^(Keine|1 bis 4 Monate)$/)).toBeInViewport({ ratio: 1 });
  });
});

test('a locked lesson leads to Unlock, which counts the lessons', async ({ app }) => {
  await app.launchApp();
  await openLesson(
    app,
    fullCatalog.lessons.find(({ id }) => !findLesson(freeCatalog, id))!,
  );
  await app.tapButton(app.t('missingContent.locked.action'));
  await expect(
    app.getText(app.t('unlock.features.course.title', fullCatalog.fullCounts)),
  ).toBeVisible();
});

test('the overflow check reports a page that is too narrow for its words', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await openLesson(app, firstLesson);
  const content = page.getByTestId('lesson-page');
  expect(await content.evaluate(findOverflow)).toEqual([]);
  await content.evaluate((element) => (element.style.width = '40px'));
  expect(await content.evaluate(findOverflow)).not.toEqual([]);
});
