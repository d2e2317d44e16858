import { MIN_FORECAST_OBSERVATIONS } from '../../src/domain/forecast/forecast';
import { DEFAULT_STUDY_GOAL } from '../../src/domain/plan/studyGoal';
import type { AppStores } from '../../src/store/appStores';
import { freePack, fullPack } from '../../test/realPacks';
import { createSampleProgress } from '../../test/sampleProgress';
import { practiseQuestions, startAnsweredSimulation } from '../../test/storeActions';
import { scrollScreen, scrollToEnd, TOUR_DATE, type Tour } from './tour';

const starters = freePack.questions.filter(({ id }) => freePack.starterQuestionIds.includes(id));
const otherFreeQuestions = freePack.questions.filter((question) => !starters.includes(question));

export const visitPlanSetup: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp((stores) => practiseQuestions(stores, starters));
  await captureState('home-before-setup', t('advice.setup.message'));
  await app.tapButton(t('advice.setup.action'));
  await captureState('study-goal');
  await app.tapRow(t('examDates.written.set'));
  await captureState('date-picker');
  await app.restartApp();
  await app.tapRow(t('placement.question'));
  await captureState('placement-offer');
  await app.tapButton(t('placement.start'));
  await app.tapButton(t('question.dontKnow'));
  await app.restartApp();
  await app.tapButton(t('openSet.end'));
  const count = MIN_FORECAST_OBSERVATIONS - 1;
  await captureState('placement-too-short', t('forecast.answersNeeded', { count }));
  await app.closeScreen();
  await app.openFromMore(t('plan.title'));
  await captureState('plan-without-date');

  await app.launchApp(async ({ practice }) => {
    const questions = otherFreeQuestions.slice(0, 20);
    const setId = practice.startSet(
      questions.map(({ id }) => ({ questionId: id })),
      'placement',
    );
    for (const [index, question] of questions.slice(0, -1).entries()) {
      await practice.checkAnswer(setId, question, index % 3 === 0 ? [] : question.correct);
      practice.advanceSet(setId);
    }
  });
  await app.tapButton(t('openSet.end'));
  await captureState('placement-result');
  await scrollScreen(app, 560);
  await captureState('placement-topics');

  await app.launchApp((stores) => {
    stores.progress.saveValue('studyGoal', { ...DEFAULT_STUDY_GOAL, hasCourse: true });
    return practiseQuestions(stores, freePack.questions);
  });
  await captureState('free-content-used', t('advice.freeContentUsed.message'));
  await app.tapRow(t('readiness.question'));
  await captureState('early-readiness-goals');
  await app.closeScreen();
  await app.tapRow(t('forecast.firstTitle'));
  await captureState('forecast-free');
  await scrollToEnd(app);
  await captureState('forecast-method');
  await app.goBack();
  await app.openFromMore(t('statistics.title'));
  await scrollToEnd(app);
  await captureState('statistics-without-simulation');
};

export const visitPlanStates: Tour = async (app, captureState) => {
  const { t } = app;
  const sample = createSampleProgress({
    questions: fullPack.questions,
    attemptCount: 600,
    simulationCount: 1,
    now: TOUR_DATE,
  });
  await app.launchAsBuyer(async ({ progress }) => {
    await progress.importProgress(sample);
    progress.saveValue('studyGoal', {
      examDate: '2027-01-28',
      practicalExamDate: '2027-02-10',
      hasCourse: false,
      dailyMinutes: 30,
      weekdays: [1, 2, 3, 4, 5, 6],
    });
  });
  await app.restartApp();
  await captureState('time-is-short', t('advice.omission.title'));
  await app.tapRow(t('readiness.question'));
  await captureState('readiness-goals');
  await app.closeScreen();
  await app.tapRow(t('forecast.title'));
  await captureState('forecast');
  await scrollScreen(app, 680);
  await captureState('forecast-fields');
  await app.goBack();
  await app.openFromMore(t('plan.title'));
  await captureState('plan');
  await scrollToEnd(app);
  await captureState('plan-last-days');
  await app.tapRow(t('plan.adjust'));
  await captureState('study-goal-with-dates');
  await app.page.getByRole('checkbox').first().tap();
  await captureState('study-days');
  await app.page.getByRole('checkbox').first().tap();

  for (const [name, date, expectedText] of [
    ['rest-day', '2027-01-10', t('agenda.rest.title')],
    ['learning-day', '2027-01-11'],
    ['simulation-day', '2027-01-23'],
    ['eve', '2027-01-27'],
    ['exam-day', '2027-01-28'],
    ['toward-practical-exam', '2027-01-29'],
    ['practical-rest-day', '2027-01-31', t('agenda.openPracticalExam')],
    ['practical-eve', '2027-02-09'],
    ['exams-over', '2027-02-11'],
  ] as const) {
    await app.page.clock.setSystemTime(`${date}T19:00:00+01:00`);
    await app.restartApp();
    await captureState(name, expectedText);
  }
};

function saveGraduateGoal({ progress }: AppStores, examDate: string | null = null) {
  progress.saveValue('studyGoal', { ...DEFAULT_STUDY_GOAL, hasCourse: true, examDate });
}

export const visitGraduatePlan: Tour = async (app, captureState) => {
  const { t, page } = app;
  const missedQuestions = fullPack.questions.filter((_, index) => index % 16 === 0);
  await app.launchAsBuyer((stores) => {
    saveGraduateGoal(stores, '2027-02-12');
    return practiseQuestions(stores, missedQuestions, false);
  });
  await captureState('not-ready');
  await app.tapRow(t('forecast.title'));
  await captureState('failing-forecast');
  await app.goBack();
  await app.openFromMore(t('plan.title'));
  await scrollToEnd(app);
  await captureState('distant-exam');
  await page.clock.setSystemTime('2027-02-13T19:00:00+01:00');
  await app.restartApp();
  await captureState('written-exam-over');

  // On the day of the prepared progress, its simulation is today's.
  await page.clock.setSystemTime('2027-01-08T19:00:00+01:00');
  const sample = createSampleProgress({
    questions: fullPack.questions,
    attemptCount: 1200,
    simulationCount: 0,
    now: TOUR_DATE,
  });
  for (const [name, correctCount] of [
    ['simulation-due', null],
    ['simulation-below-forecast', 45],
    ['ready', 78],
  ] as const) {
    await app.launchAsBuyer(async (stores) => {
      await stores.progress.importProgress(sample);
      saveGraduateGoal(stores);
      if (correctCount === null) return;
      startAnsweredSimulation(stores, correctCount, { kind: 'STANDARD' });
      await stores.simulation.submitSimulation();
    });
    await captureState(name);
  }
  await app.openFromMore(t('plan.title'));
  await captureState('day-finished');
};

export const visitExamsOnOneDay: Tour = async (app, captureState) => {
  const { t, page } = app;
  const examDate = '2027-01-10';
  await app.launchAsBuyer((stores) => {
    stores.progress.saveValue('studyGoal', {
      ...DEFAULT_STUDY_GOAL,
      hasCourse: true,
      examDate,
      practicalExamDate: examDate,
    });
    return practiseQuestions(stores, freePack.questions);
  });
  await captureState('eve', t('advice.eve.both.message'));
  await page.clock.setSystemTime(`${examDate}T07:00:00+01:00`);
  await app.restartApp();
  await captureState('exam-day', t('advice.examDay.both.message'));
};
