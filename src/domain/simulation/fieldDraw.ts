import { sortBy } from 'es-toolkit/array/sortBy';

import type { Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import type { QuestionStates } from '../progress/progressSummary';
import {
  addMixes,
  createExcessCounter,
  getExcessCost,
  type ExcessCounter,
  type Mix,
} from './drawMix';

/** A case has one topic, so one task in five stays single: Standard then has 30 topics or more. */
const TASKS_PER_SINGLE_TASK = 5;
/** Limits Standard to 20 whole cases, however short they are. */
const TASKS_PER_CASE = 4;
/** Spreading over topics comes before the mix, which comes before unseen tasks. */
const REPEATED_TOPIC_COST = 100;

interface DrawContext {
  questionStates: QuestionStates;
  /** Positive for the questions of recent simulations; the later the simulation, the higher. */
  recencyById: Map<string, number>;
  maxRecency: number;
  random: Random;
}

/** A single task, or those tasks of one case that have the same recency. */
interface Candidate {
  tasks: Question[];
  topic: string;
  /** The ratio of `tasks` with an attempt, plus a random tie-breaker. */
  cost: number;
  excess: Mix;
}

type Pool = Record<'cases' | 'singleTasks' | 'partialCases', Candidate[]>;

/** A single task is a group of its own. */
function groupByCase(questions: Question[]): Question[][] {
  const tasksByCase = new Map<string, Question[]>();
  questions.forEach((question) => {
    const caseId = question.scenarioId ?? question.id;
    const tasks = tasksByCase.get(caseId);
    if (tasks) tasks.push(question);
    else tasksByCase.set(caseId, [question]);
  });
  return [...tasksByCase.values()];
}

function createCandidate(
  tasks: Question[],
  excess: Mix,
  { questionStates, random }: DrawContext,
): Candidate {
  const seenCount = tasks.filter(({ id }) => questionStates[id]).length;
  const cost = seenCount / tasks.length + random() / 100;
  return { tasks, topic: tasks[0]?.topic ?? '', cost, excess };
}

/** Takes the tasks of `recency` from `cases`. A case is partial if it has other tasks too. */
function createPool(
  cases: Question[][],
  recency: number,
  countExcess: ExcessCounter,
  context: DrawContext,
): Pool {
  const pool: Pool = { cases: [], singleTasks: [], partialCases: [] };
  const hasRecency = ({ id }: Question): boolean => (context.recencyById.get(id) ?? 0) === recency;
  for (const caseTasks of cases) {
    const tasks = caseTasks.filter(hasRecency);
    if (tasks.length === 0) continue;
    const candidate = createCandidate(tasks, countExcess(tasks), context);
    if (tasks.length < caseTasks.length) pool.partialCases.push(candidate);
    else if (tasks.length === 1) pool.singleTasks.push(candidate);
    else pool.cases.push(candidate);
  }
  return pool;
}

/** Removes and returns the cheapest candidate of at most `maxSize` tasks. */
function takeCandidate(
  candidates: Candidate[],
  maxSize: number,
  drawCountsByTopic: Record<string, number>,
  drawnExcess: Mix,
): Candidate | undefined {
  let best: Candidate | undefined;
  let bestCost = Infinity;
  for (const candidate of candidates) {
    const minCost =
      REPEATED_TOPIC_COST * (drawCountsByTopic[candidate.topic] ?? 0) + candidate.cost;
    if (minCost >= bestCost || candidate.tasks.length > maxSize) continue;
    const cost = minCost + getExcessCost(addMixes(drawnExcess, candidate.excess));
    if (cost < bestCost) {
      best = candidate;
      bestCost = cost;
    }
  }
  if (best) candidates.splice(candidates.indexOf(best), 1);
  return best;
}

/**
 * Draws `taskCount` of one field's `questions`: whole cases, then single tasks, and parts of cases
 * only if those run out. The tasks of a case are adjacent and keep their order.
 */
export function drawFieldTasks(
  questions: Question[],
  taskCount: number,
  context: DrawContext,
): Question[] {
  const drawnTasks = new Set<Question>();
  const drawCountsByTopic: Record<string, number> = {};
  // The random start rounds a fractional task count up or down without bias.
  const offset = context.random() - 0.5;
  let drawnExcess: Mix = { hard: offset, easy: offset, studied: offset };

  function addCandidate({ tasks, topic, excess }: Candidate): void {
    const unseenFirst = sortBy(tasks, [({ id }) => Number(id in context.questionStates)]);
    for (const task of unseenFirst.slice(0, taskCount - drawnTasks.size)) drawnTasks.add(task);
    drawCountsByTopic[topic] = (drawCountsByTopic[topic] ?? 0) + 1;
    drawnExcess = addMixes(drawnExcess, excess);
  }

  function addWholeCases({ cases, singleTasks }: Pool): void {
    const singleCount = Math.min(Math.floor(taskCount / TASKS_PER_SINGLE_TASK), singleTasks.length);
    for (let caseCount = 0; caseCount < taskCount / TASKS_PER_CASE; caseCount += 1) {
      const maxSize = taskCount - singleCount - drawnTasks.size;
      const candidate = takeCandidate(cases, maxSize, drawCountsByTopic, drawnExcess);
      if (!candidate) return;
      addCandidate(candidate);
    }
  }

  function fillFromCandidates(candidates: Candidate[]): void {
    while (drawnTasks.size < taskCount) {
      const candidate = takeCandidate(candidates, Infinity, drawCountsByTopic, drawnExcess);
      if (!candidate) return;
      addCandidate(candidate);
    }
  }

  const fieldCases = groupByCase(questions);
  const countExcess = createExcessCounter(questions, context.questionStates);
  for (let recency = 0; recency <= context.maxRecency; recency += 1) {
    if (drawnTasks.size === taskCount) break;
    const pool = createPool(fieldCases, recency, countExcess, context);
    addWholeCases(pool);
    fillFromCandidates(pool.singleTasks);
    fillFromCandidates([...pool.partialCases, ...pool.cases]);
  }
  const orderedTasks = questions.filter((question) => drawnTasks.has(question));
  return shuffleItems(groupByCase(orderedTasks), context.random).flat();
}
