import { applyCardEntries, createCardReview } from '../../src/domain/cards/cardLog';
import { findCourseCard } from '../../src/domain/cards/cards';
import { createCatalog, findQuestions, type Catalog } from '../../src/domain/content/catalog';
import { selectClosingQuestions } from '../../src/domain/course/lessonQuestions';
import { calculateForecast } from '../../src/domain/forecast/forecast';
import { findNextStep, type AgendaStep } from '../../src/domain/plan/agenda';
import { createTodayPlan, type TodayInput } from '../../src/domain/plan/todayPlan';
import { selectStepItems } from '../../src/domain/plan/stepItems';
import { applyAttempts } from '../../src/domain/progress/progressSummary';
import { calculateGrade, calculateScore } from '../../src/domain/question/scoring';
import { createSimulation } from '../../src/domain/simulation/simulationDraw';
import type { Lesson } from '../../src/schemas/course';
import type { Attempt } from '../../src/schemas/progress';
import type { Question } from '../../src/schemas/question';
import type { StudyGoal } from '../../src/schemas/studyGoal';
import { parseLocalDate, toDayNumber } from '../../src/utils/localDate';
import { createSeededRandom } from '../../src/utils/random';
import { addDays, createAttempts, createPlanInput } from '../planInput';
import { freePack, fullPack } from '../realPacks';
import { createLearner, type Background } from './learner';

export const CATALOGS = { FREE: createCatalog(freePack), FULL: createCatalog(fullPack) };

const WORDS_PER_MINUTE = 150;
const THINKING_MINUTES = 0.4;
export const CARD_VIEW_MINUTES = 0.2;

/** The learner's own speed, which the plan does not know. */
export function getAnswerMinutes({ scenario, stem, options, explanation }: Question) {
  const text = [scenario, stem, ...options.map((option) => option.text), explanation].join(' ');
  return THINKING_MINUTES + text.split(' ').length / WORDS_PER_MINUTE;
}

interface UserOptions {
  seed: string;
  background: Background;
  catalog?: Catalog;
  goal?: Partial<StudyGoal>;
}

/** A simulated learner together with the progress that the app would hold about them. */
export class SimulatedUser {
  input: TodayInput;
  studiedMinutes = 0;
  readonly random;
  readonly learner;

  constructor({ seed, background, catalog = CATALOGS.FULL, goal }: UserOptions) {
    this.random = createSeededRandom(`${seed}:choices`);
    this.learner = createLearner(
      catalog.tier === 'FULL' ? catalog : CATALOGS.FULL,
      seed,
      background,
    );
    this.input = createPlanInput(catalog, {
      goal: { hasCourse: background === 'graduate', ...goal },
    });
  }

  private get day() {
    return toDayNumber(this.input.today);
  }

  private updateInput(changes: Partial<TodayInput>) {
    this.input = { ...this.input, ...changes };
  }

  updateGoal(changes: Partial<StudyGoal>) {
    this.updateInput({ studyGoal: { ...this.input.studyGoal, ...changes } });
  }

  advanceDays(dayCount: number) {
    const today = addDays(this.input.today, dayCount);
    this.updateInput({ today, calendarDate: today });
  }

  getTrueScore() {
    return this.learner.getTrueScore(this.day);
  }

  getMissingPoints() {
    return this.learner.getMissingPoints(this.day);
  }

  getForecast() {
    return calculateForecast(this.input.catalog, this.input.summary.observations, this.input.today);
  }

  /** Returns the number of correct answers. */
  answerQuestions(questions: Question[], context: Partial<Attempt> = {}) {
    const { summary, today } = this.input;
    const attempts = questions.flatMap((question) => {
      const correct = this.learner.answerQuestion(question, this.day);
      return createAttempts([question], { localDate: today, correct, ...context });
    });
    for (const question of questions) this.studiedMinutes += getAnswerMinutes(question);
    this.updateInput({ summary: applyAttempts(summary, attempts) });
    return attempts.filter(({ correct }) => correct).length;
  }

  readLesson({ id, readingMinutes }: Lesson) {
    const { catalog, finishedLessons, today } = this.input;
    this.learner.readLesson(id, this.day);
    this.studiedMinutes += readingMinutes;
    this.updateInput({ finishedLessons: { ...finishedLessons, [id]: today } });
    this.answerQuestions(selectClosingQuestions(catalog, id), { isAfterLesson: true });
  }

  /** Repeats each card until it is known, as a card session does. */
  reviewCards(cardIds: string[]) {
    const { catalog, cardSummary, today } = this.input;
    const reviews = [];
    for (const cardId of cardIds) {
      for (let isKnown = false; !isKnown;) {
        isKnown = this.learner.reviewCard(findCourseCard(catalog, cardId)!, this.day);
        const context = { id: `${today}:${this.random()}`, date: parseLocalDate(today) };
        reviews.push(createCardReview(cardId, isKnown ? 'good' : 'again', context));
      }
    }
    this.studiedMinutes += reviews.length * CARD_VIEW_MINUTES;
    this.updateInput({ cardSummary: applyCardEntries(cardSummary, reviews) });
  }

  private takeSimulation() {
    const { catalog, summary, history, today } = this.input;
    const { id, questionIds } = createSimulation(
      { kind: 'STANDARD' },
      catalog.questions,
      `simulation-${this.random()}`,
      parseLocalDate(today),
      { questionStates: summary.questionStates, recentDraws: [] },
    );
    const tasks = findQuestions(catalog, questionIds);
    const score = calculateScore(
      this.answerQuestions(tasks, { source: 'SIMULATION' }),
      tasks.length,
    );
    const entry = { id, sequenceNumber: history.length, localDate: today, score };
    this.updateInput({
      history: [...history, { ...entry, kind: 'STANDARD', grade: calculateGrade(score) }],
    });
  }

  /** Does what a tap on `step` starts, and returns the questions that the plan chose for it. */
  performStep(step: AgendaStep) {
    if ('candidates' in step) {
      const ids = selectStepItems(this.input, step, this.random).map((item) => item.questionId);
      const questions = findQuestions(this.input.catalog, ids);
      this.answerQuestions(questions);
      return questions;
    }
    if (step.kind === 'lessons') this.readLesson(step.currentLesson);
    else if (step.kind === 'simulation') this.takeSimulation();
    else this.reviewCards(step.cardIds);
    return [];
  }

  /** Presses Home's button until the day is done, and returns what each press found and started. */
  followAgenda() {
    const presses = [];
    while (true) {
      const { input } = this;
      const plan = createTodayPlan(input);
      const agenda = plan.kind === 'written' ? plan.steps : [];
      const step = findNextStep(agenda);
      if (!step) return presses;
      presses.push({ input, agenda, step, questions: this.performStep(step) });
    }
  }
}
