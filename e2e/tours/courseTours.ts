import { getLessonCards } from '../../src/domain/cards/cards';
import {
  findLesson,
  getLessonQuestions,
  getTopicQuestions,
} from '../../src/domain/content/catalog';
import { countClosingQuestions } from '../../src/domain/course/lessonQuestions';
import type { Block } from '../../src/schemas/course';
import { fullPack } from '../../test/realPacks';
import { practiseQuestions } from '../../test/storeActions';
import {
  expandPart,
  firstLesson,
  freeCatalog,
  fullCatalog,
  openLesson,
  rateCard,
  storeFinishedLessons,
  turnToPage,
} from '../support/course';
import { openQuestion } from '../support/flows';
import { scrollScreen, scrollToEnd, type Tour } from './tour';

/** The other kinds of block appear on the same pages. */
const BLOCK_SAMPLES: Record<string, (block: Block) => boolean> = {
  list: (block) => block.kind === 'list',
  table: (block) => block.kind === 'table' && block.columns.length === 3,
  steps: (block) => block.kind === 'steps',
  cycle: (block) => block.kind === 'cycle' && block.items.length === 6,
  pyramid: (block) => block.kind === 'pyramid' && block.items.length === 5,
  matrix: (block) => block.kind === 'matrix' && block.rows === null,
  'matrix-with-axes': (block) => block.kind === 'matrix' && block.rows !== null,
  timeline: (block) => block.kind === 'timeline' && block.items[0]!.minutes !== null,
};

export const visitBlocks: Tour = async (app, captureState) => {
  await app.launchAsBuyer();
  const pages = fullCatalog.lessons.flatMap((lesson) =>
    lesson.pages.map(({ blocks }, pageIndex) => ({ lesson, pageIndex, blocks })),
  );
  for (const [name, isSample] of Object.entries(BLOCK_SAMPLES)) {
    const { lesson, pageIndex, blocks } = pages.find((page) => page.blocks.some(isSample))!;
    await app.restartApp();
    await openLesson(app, lesson);
    await turnToPage(app, lesson, pageIndex);
    await app.page
      .getByTestId('lesson-blocks')
      .locator('> *')
      .nth(blocks.findIndex(isSample))
      .evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    await captureState(name);
  }
};

export const visitFreeCourse: Tour = async (app, captureState) => {
  const { t } = app;
  const question = getLessonQuestions(freeCatalog, firstLesson.id)[0]!;
  await app.launchApp(async (stores) => {
    for (let count = 0; count < 3; count += 1) await practiseQuestions(stores, [question], false);
  });
  await app.openTab('course');
  await captureState('tab');
  await app.tapRow(t('course.nextLesson'));
  await captureState('first-page');
  await turnToPage(app, firstLesson);
  await app.tapButton(firstLesson.pages.at(-1)!.legalRefs[0]!);
  await captureState('section-sheet');
  await app.closeScreen();
  await app.tapButton(t('lesson.finish'));
  await captureState('lesson-end');
  const questionCount = countClosingQuestions(freeCatalog, firstLesson.id);
  await app.tapButton(t('lesson.end.startQuestions', { count: questionCount }));
  for (let index = 0; index < questionCount; index += 1) {
    await app.tapButton(t('question.dontKnow'));
    await app.tapButton(t('common.next'));
  }
  await captureState('lesson-result');
  await app.closeScreen();
  await app.tapButton(t('glossary.title'));
  await captureState('glossary');
  await app.goBack();
  await app.tapButton(t('keyFigures.shortTitle'));
  await captureState('key-figures');
  await app.tapRow(t('keyFigures.groups.leave'), 'radio');
  await captureState('locked-key-figures');
  await app.goBack();
  await expandPart(app, t('fields.HF1.title'));
  await scrollScreen(app, 400);
  await captureState('locked-field');
  await openLesson(
    app,
    fullCatalog.lessons.find(({ id }) => !findLesson(freeCatalog, id))!,
  );
  await captureState('locked-lesson');
  await app.closeScreen();
  await captureState('locked-topic');
  await app.goBack();
  await app.openFromMore(t('legal.title'));
  await captureState('locked-laws');
  await app.tapRow('BBiG ·');
  await captureState('locked-sections');
  await app.tapRow('§ 1 BBiG');
  await captureState('locked-section');
  await app.goBack();
  await app.tapRow('§ 2 BBiG');
  await captureState('free-section', t('legal.onlyFreeQuestions'));
  await app.restartApp();
  await openQuestion(app, question);
  await captureState('lesson-offer');
  await app.tapButton(t('question.dontKnow'));
  await app.page.getByRole('button', { name: t('topics.summary') }).tap({ trial: true });
  await captureState('explanation-links');
  await app.launchApp((stores) => storeFinishedLessons(stores, freeCatalog.lessons.slice(1)));
  await app.openTab('course');
  await app.tapRow(t('course.nextLesson'));
  await turnToPage(app, firstLesson);
  await app.tapButton(t('lesson.finish'));
  await captureState('last-free-lesson-end', t('missingContent.locked.action'));
  await app.closeScreen();
  await captureState('finished');
  await app.openFromMore(t('statistics.title'));
  await captureState('statistics-without-answers', t('statistics.reset.action'));
};

export const visitCourse: Tour = async (app, captureState) => {
  const { t } = app;
  const finishedLessons = fullCatalog.lessons.slice(0, 68);
  await app.launchAsBuyer(async (stores) => {
    storeFinishedLessons(stores, finishedLessons);
    await practiseQuestions(stores, getTopicQuestions(fullCatalog, 'probation').slice(0, 6), false);
    await practiseQuestions(stores, getTopicQuestions(fullCatalog, 'probation').slice(6, 12));
  });
  await app.openTab('course');
  await captureState('tab');
  await scrollScreen(app, 420);
  await captureState('path');
  const lesson = finishedLessons.find(
    ({ chapterId, advanced }) => chapterId === 'probation' && advanced,
  )!;
  await openLesson(app, lesson);
  await turnToPage(app, lesson);
  await app.tapRow(t('lesson.advanced.title'));
  await captureState('advanced');
  await app.closeScreen();
  await captureState('topic');
  await app.goBack();
  await app.tapButton(t('glossary.title'));
  await captureState('glossary');
  await app.typeText(t('glossary.filter'), 'Berichtsheft');
  await app.tapRow('Ausbildungsnachweis');
  await captureState('term');
  await app.closeScreen();
  await app.typeText(t('glossary.filter'), 'xyz');
  await captureState('glossary-without-match');
  await app.goBack();
  await app.tapButton(t('keyFigures.shortTitle'));
  await captureState('key-figures');
  await app.tapRow(fullCatalog.keyFigures.find(({ group }) => group === 'working-time')!.label);
  await captureState('key-figure');
  await app.launchAsBuyer((stores) => storeFinishedLessons(stores, fullCatalog.lessons));
  await app.openTab('course');
  await captureState('finished');
  await app.launchAsBuyer(undefined, { ...fullPack, version: 1, chapters: [] });
  await app.openTab('course');
  await captureState('update-needed');
};

export const visitCards: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp();
  await app.openTab('course');
  await app.tapButton(t('cards.title'));
  await captureState('first-use');
  await scrollToEnd(app);
  await captureState('locked-topics');
  await scrollScreen(app, 0);
  await app.tapRow(`${t('keyFigures.groups.deadlines')},`);
  await captureState('figure-front');
  await app.tapButton(t('cards.reveal'));
  await captureState('figure-back');

  const count = getLessonCards(freeCatalog, firstLesson.id).length;
  await app.launchAsBuyer((stores) => storeFinishedLessons(stores, [firstLesson]));
  await app.openTab('course');
  await app.tapButton(t('cards.due', { count }));
  await captureState('due');
  await app.tapButton(t('cards.review', { count }));
  await captureState('term-front');
  for (let index = 1; index < count; index += 1) await rateCard(app, 'good');
  await app.tapButton(t('cards.reveal'));
  await captureState('back-with-undo');
  await app.tapRow(t('cards.ratings.hard'));
  await captureState('session-end');
  await app.tapButton(t('course.done'));
  await captureState('none-due');
};
