import { MAX_CONCEPT_COUNT } from '../../src/domain/practicalExam/concepts';
import { CONVERSATION_QUESTION_COUNT } from '../../src/domain/practicalExam/conversation';
import { EMPTY_PROGRESS_DATA } from '../../src/storage/progressData';
import { createTestRehearsal, createUserConcept } from '../../test/practicalExamFixture';
import {
  getConceptField,
  launchPracticalExam,
  openConceptStep,
  openPracticalExam,
  rateExaminerQuestions,
} from '../support/practicalExam';
import { scrollScreen, scrollToEnd, type Tour } from './tour';

export const visitLockedPracticalExam: Tour = async (app, captureState) => {
  const { t } = app;
  await launchPracticalExam(app, 'FREE');
  await captureState('hub');
  const rowTitles = {
    lessons: t('practicalExam.lessons.title'),
    rehearsals: t('rehearsal.title'),
    conversation: t('conversation.title'),
    examples: t('practicalExam.examples.title'),
  };
  for (const [name, title] of Object.entries(rowTitles)) {
    await app.tapRow(title);
    await captureState(name);
    await app.goBack();
  }

  const concepts = Array.from({ length: MAX_CONCEPT_COUNT }, (_, index) =>
    createUserConcept({ id: `concept-${index}` }),
  );
  await launchPracticalExam(app, 'FREE', { concepts, rehearsals: [createTestRehearsal()] });
  await captureState('hub-with-concepts');
  await app.tapRow(t('rehearsal.title'));
  await captureState('own-rehearsals');
  await app.goBack();
  await app.tapButton(t('concept.view'));
  await captureState('own-concept');
  await app.tapButton(t('concept.delete.action'));
  await captureState('delete');

  await app.launchAsBuyer(async ({ content, progress }) => {
    await content.uninstallFullPack();
    await progress.importProgress({ concepts });
  });
  await openPracticalExam(app);
  await captureState('hub-not-downloaded');
  await scrollToEnd(app);
  await captureState('concept-limit');
  await app.tapRow(t('conversation.title'));
  await captureState('conversation-not-downloaded');
};

export const visitConceptEditor: Tour = async (app, captureState) => {
  const { t } = app;
  const openNextStep = () => app.tapButton(t('common.next'));
  await launchPracticalExam(app, 'FULL');
  await captureState('empty-hub');
  await app.tapRow(t('conversation.title'));
  await captureState('general-conversation');
  await app.goBack();
  await app.tapRow(t('rehearsal.title'));
  await captureState('no-phases');
  await app.tapButton(t('rehearsal.openConcept'));
  await captureState('topic');
  await openConceptStep(app, 'phases');
  await captureState('phases-empty');
  await openConceptStep(app, 'topic');
  await getConceptField(app, 'title').fill('Messen mit dem Messschieber');
  await openNextStep();
  await getConceptField(app, 'learner').fill('Jannik ist 17 und im ersten Jahr. '.repeat(19));
  await app.getButton(t('concept.length.shorten')).scrollIntoViewIfNeeded();
  await captureState('paste-refused');
  await app.tapButton(t('concept.length.shorten'));
  await captureState('shorten');
  await app.closeScreen();
  await openNextStep();
  await getConceptField(app, 'condition').fill('selbstständig an drei Werkstücken');
  await getConceptField(app, 'behavior').fill('den Messschieber kennen');
  await captureState('objectives');
  await app.tapRow(t('practicalExam.learningDomains.cognitive.title'), 'radio');
  await scrollToEnd(app);
  await captureState('objectives-end');
  await app.tapButton(t('concept.showExample'));
  await captureState('step-example');
  await app.closeScreen();
  await openNextStep();
  await app.tapRow(t('practicalExam.methods.four-step.title'), 'radio');
  await captureState('method');
  await openNextStep();
  await getConceptField(app, 'what').fill('Messflächen säubern');
  await captureState('work-steps');
  await app.tapButton(
    t('concept.items.remove', { title: t('concept.items.workStep', { number: 1 }) }),
  );
  await captureState('remove-item');
  await app.tapButton(t('common.cancel'));
  await openNextStep();
  await captureState('materials');
  await openNextStep();
  await getConceptField(app, 'minutes').fill('6');
  await captureState('phases');
  await scrollToEnd(app);
  await captureState('phases-end');
  await app.tapButton(t('concept.phases.applyProposal'));
  await captureState('replace-phases');
  await app.tapButton(t('concept.phases.replace.cancelLabel'));
  await openNextStep();
  await captureState('assessment');
  await app.tapButton(t('concept.allSteps'));
  await captureState('steps');
  await app.closeScreen();
  await app.tapButton(t('concept.done'));
  await captureState('draft');
  await scrollToEnd(app);
  await captureState('draft-end');
  // The stand-in for the PDF export fails if the browser blocks its print tab.
  await app.page.evaluate('void (window.open = () => null)');
  await app.tapButton(t('concept.export.share'));
  await captureState('export-failed', t('concept.export.failed'));
};

export const visitRehearsal: Tour = async (app, captureState) => {
  const { t, page } = app;
  await launchPracticalExam(app, 'FULL', {
    concepts: [
      createUserConcept({ materials: '', assessment: '', learningDomain: 'cognitive' }),
      createUserConcept({ id: 'second', title: 'Ein Werkstück entgraten' }),
    ],
    rehearsals: [createTestRehearsal({ metCriteria: ['objective', 'safety', 'media'] })],
    studyGoal: { ...EMPTY_PROGRESS_DATA.studyGoal, practicalExamDate: '2027-02-06' },
  });
  await captureState('hub');
  await scrollToEnd(app);
  await captureState('hub-end');
  await app.tapRow('Ein Werkstück entgraten');
  await captureState('other-concept');
  await app.goBack();
  await app.tapRow(t('rehearsal.title'));
  await app.tapButton(t('rehearsal.start'));
  for (const duration of ['02:40', '04:20']) {
    await page.clock.fastForward(duration);
    await app.tapButton(t('rehearsal.nextPhase'));
  }
  await page.clock.fastForward('01:40');
  await captureState('running');
  await page.clock.fastForward('02:30');
  await app.tapButton(t('rehearsal.pause'));
  await captureState('paused-overrun');
  await app.closeScreen();
  await captureState('discard');
  await app.tapButton(t('rehearsal.discard.cancelLabel'));
  await app.tapButton(t('rehearsal.nextPhase'));
  await page.clock.fastForward('02:30');
  await app.tapButton(t('rehearsal.finish'));
  await captureState('result');
  await app.tapRow(t('rehearsal.criteria.objective'), 'checkbox');
  await scrollToEnd(app);
  await captureState('self-assessment');
  await app.tapButton(t('rehearsal.result.done'));
  await captureState('history');
  await app.tapRow('16:10');
  await captureState('result-overtime');
  await app.tapButton(t('rehearsal.result.delete'));
  await captureState('deleted');
  await app.tapButton(t('rehearsal.start'));
  await page.clock.fastForward('02:40');
  for (const label of ['nextPhase', 'nextPhase', 'nextPhase', 'finish'] as const) {
    await app.tapButton(t(`rehearsal.${label}`));
  }
  await captureState('result-short', 'Vormachen');
};

export const visitConversation: Tour = async (app, captureState) => {
  const { t } = app;
  await launchPracticalExam(app, 'FULL', { concepts: [createUserConcept()] });
  await app.tapRow(t('conversation.title'));
  await app.tapButton(t('conversation.mock.start'));
  await captureState('question');
  await app.tapButton(t('conversation.reveal'));
  await captureState('answer');
  await app.tapButton(t('conversation.revealFollowUp'));
  await captureState('follow-up');
  await app.tapRow(`${t('cards.ratings.hard')},`);
  await rateExaminerQuestions(app, CONVERSATION_QUESTION_COUNT - 1);
  await captureState('end');
  await app.closeScreen();
  await captureState('subjects');
  await app.goBack();
  await app.tapRow(t('practicalExam.examples.title'));
  await captureState('examples');
  await app.tapRow('Küche');
  await captureState('example');
  await scrollScreen(app, 1500);
  await captureState('example-work-steps');
};
