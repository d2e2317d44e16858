import { createFreePack } from '../../test/packFixture';
import {
  launchStores,
  practiseQuestions,
  restartStores,
  startAnsweredSimulation,
} from '../../test/storeActions';
import { createCardReview } from '../domain/cards/cardLog';
import { calculateStreak, listStudyDays } from '../domain/progress/streak';

const { questions } = createFreePack();

let app;

beforeEach(async () => {
  app = await launchStores();
  app.services.clock.date = new Date('2027-01-08T23:50');
});

const getStreak = (today) => calculateStreak(listStudyDays(app.progress.getState()), today);

test('answers at 23:50 and 00:10 count for one day', async () => {
  await practiseQuestions(app, questions.slice(0, 1));
  app.services.clock.advanceSeconds(20 * 60);
  await practiseQuestions(app, questions.slice(1, 2));
  expect(getStreak('2027-01-09')).toBe(1);
});

test('a simulation answered in the evening and submitted in the morning counts for both days', async () => {
  startAnsweredSimulation(app, 5);
  app.simulation.pauseSimulation();
  app.services.clock.advanceSeconds(8 * 3600);
  app = await restartStores(app);
  app.simulation.resumeSimulation();
  app.simulation.submitSimulation();
  expect(getStreak('2027-01-09')).toBe(2);
});

test('a card rated at 00:10 counts for the day before', () => {
  const date = new Date('2027-01-09T00:10');
  app.progress.appendEntry('cardReviews', createCardReview('term:a', 'good', { id: '1', date }));
  expect(getStreak('2027-01-08')).toBe(1);
});
