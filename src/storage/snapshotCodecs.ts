// Storing the folds' thousands of objects as rows, without field names, more than halves their
// snapshots. A row is read by index, because destructuring would run an iterator for each one.
import type { CardState, CardSummary } from '../domain/cards/cardLog';
import type { Observation } from '../domain/forecast/observations';
import type { ProgressSummary, QuestionState } from '../domain/progress/progressSummary';
import type { CardRating } from '../schemas/courseProgress';
import type { SnapshotCodec } from './snapshot';

type QuestionRow = [
  firstCorrect: boolean,
  lastCorrect: boolean,
  timesSeen: number,
  timesCorrect: number,
  reviewCount: number,
  correctReviewCount: number,
  lastAttemptIndex: number,
  firstDay: number,
  lastDay: number,
  dueDay: number,
  stability: number,
  difficulty: number,
];

type ObservationRow = [
  questionIndex: number,
  correct: boolean,
  day: number,
  attemptNumber: number,
  isAfterLesson: boolean,
];

type CardRow = [
  stability: number,
  difficulty: number,
  lastDay: number,
  dueDay: number,
  lastRating: CardRating,
];

interface StoredSummary extends Omit<ProgressSummary, 'questionStates' | 'observations'> {
  questionIds: string[];
  questionRows: QuestionRow[];
  observationRows: ObservationRow[];
}

interface StoredCardSummary extends Omit<CardSummary, 'cardStates'> {
  cardIds: string[];
  cardRows: CardRow[];
}

function encodeQuestionState(state: QuestionState): QuestionRow {
  return [
    state.firstCorrect,
    state.lastCorrect,
    state.timesSeen,
    state.timesCorrect,
    state.reviewCount,
    state.correctReviewCount,
    state.lastAttemptIndex,
    state.firstDay,
    state.lastDay,
    state.dueDay,
    state.memory.stability,
    state.memory.difficulty,
  ];
}

function decodeQuestionState(row: QuestionRow): QuestionState {
  return {
    firstCorrect: row[0],
    lastCorrect: row[1],
    timesSeen: row[2],
    timesCorrect: row[3],
    reviewCount: row[4],
    correctReviewCount: row[5],
    lastAttemptIndex: row[6],
    firstDay: row[7],
    lastDay: row[8],
    dueDay: row[9],
    memory: { stability: row[10], difficulty: row[11] },
  };
}

/** Each observed question has a state, so it is among `questionIds`. */
function encodeObservations(observations: Observation[], questionIds: string[]): ObservationRow[] {
  const indexesById = new Map(questionIds.map((id, index) => [id, index]));
  return observations.map((observation) => [
    indexesById.get(observation.questionId) as number,
    observation.correct,
    observation.day,
    observation.attemptNumber,
    observation.isAfterLesson ?? false,
  ]);
}

function decodeObservations(rows: ObservationRow[], questionIds: string[]): Observation[] {
  return rows.map((row) => ({
    questionId: questionIds[row[0]] as string,
    correct: row[1],
    day: row[2],
    attemptNumber: row[3],
    isAfterLesson: row[4] || undefined,
  }));
}

function encodeCardState(state: CardState): CardRow {
  return [
    state.memory.stability,
    state.memory.difficulty,
    state.lastDay,
    state.dueDay,
    state.lastRating,
  ];
}

function decodeCardState(row: CardRow): CardState {
  return {
    memory: { stability: row[0], difficulty: row[1] },
    lastDay: row[2],
    dueDay: row[3],
    lastRating: row[4],
  };
}

function decodeRecord<Row, State>(
  ids: string[],
  rows: Row[],
  decodeRow: (row: Row) => State,
): Record<string, State> {
  // In the benchmark, an object without a prototype fills in half the time of `{}`.
  const states: Record<string, State> = Object.create(null);
  ids.forEach((id, index) => {
    states[id] = decodeRow(rows[index] as Row);
  });
  return states;
}

export const summaryCodec: SnapshotCodec<ProgressSummary, StoredSummary> = {
  encode: ({ questionStates, observations, ...otherFields }) => ({
    ...otherFields,
    questionIds: Object.keys(questionStates),
    questionRows: Object.values(questionStates).map(encodeQuestionState),
    observationRows: encodeObservations(observations, Object.keys(questionStates)),
  }),
  decode: ({ questionIds, questionRows, observationRows, ...otherFields }) => ({
    ...otherFields,
    questionStates: decodeRecord(questionIds, questionRows, decodeQuestionState),
    observations: decodeObservations(observationRows, questionIds),
  }),
};

export const cardSummaryCodec: SnapshotCodec<CardSummary, StoredCardSummary> = {
  encode: ({ cardStates, ...otherFields }) => ({
    ...otherFields,
    cardIds: Object.keys(cardStates),
    cardRows: Object.values(cardStates).map(encodeCardState),
  }),
  decode: ({ cardIds, cardRows, ...otherFields }) => ({
    ...otherFields,
    cardStates: decodeRecord(cardIds, cardRows, decodeCardState),
  }),
};
