import type { Pack } from '../src/schemas/pack';
import { FIELDS, QUESTION_TYPES, type Question, type QuestionType } from '../src/schemas/question';

const FULL_COUNTS = { HF1: 200, HF2: 250, HF3: 400, HF4: 100, CROSS: 50 };
const FREE_COUNTS = { HF1: 6, HF2: 7, HF3: 11, HF4: 4, CROSS: 2 };
const QUESTIONS_PER_TOPIC = 25;

function createAnswerFields(label: string, keys: string[], correct: string[]) {
  const options = keys.map((key) => ({
    key,
    text: `${label} ${key.toUpperCase()}`,
    rationale: correct.includes(key) ? null : `Begründung ${key.toUpperCase()}`,
  }));
  return { options, correct, gaps: [] };
}

const ANSWER_FIELDS: Record<QuestionType, Pick<Question, 'options' | 'correct' | 'gaps'>> = {
  MC_SINGLE: createAnswerFields('Option', ['a', 'b', 'c', 'd'], ['a']),
  MC_MULTI: createAnswerFields('Option', ['a', 'b', 'c', 'd', 'e'], ['a', 'b']),
  ORDER: createAnswerFields('Schritt', ['a', 'b', 'c', 'd'], ['a', 'b', 'c', 'd']),
  NUMBERS: createAnswerFields('Aussage', ['1', '2', '3', '4', '5'], ['1', '3', '5']),
  CLOZE: {
    options: [],
    correct: ['40', 'Prüfung', 'Kammer'],
    gaps: [
      { id: 'hours', choices: null },
      { id: 'term', choices: null },
      { id: 'body', choices: ['Kammer', 'Schule', 'Betrieb'] },
    ],
  },
};

export function createQuestion(overrides: Partial<Question> = {}): Question {
  const { id = 'question-1', type = 'MC_SINGLE', field = 'HF1' } = overrides;
  const gapText = '\nEs gelten {{hours}} Stunden bis zur {{term}} bei der {{body}}.';
  return {
    id,
    packVersion: 1,
    field,
    topic: `${field}-topic-0`,
    type,
    scenario: null,
    stem: `Fragetext ${id}${type === 'CLOZE' ? gapText : ''}`,
    ...ANSWER_FIELDS[type],
    points: 2,
    explanation: `Erklärung zu ${id}`,
    legalRefs: ['§ 20 BBiG'],
    difficulty: 'NORMAL',
    free: true,
    ...overrides,
  };
}

function createTopics(): Pack['topics'] {
  return FIELDS.flatMap((field) =>
    Array.from({ length: FULL_COUNTS[field] / QUESTIONS_PER_TOPIC }, (_, index) => ({
      id: `${field}-topic-${index}`,
      field,
      title: `Thema ${field} ${index}`,
      fullQuestionCount: QUESTIONS_PER_TOPIC,
      summary: [`Merksatz: Kern von Thema ${field} ${index}`],
    })),
  );
}

export function createPack(questions: Question[], overrides: Partial<Pack> = {}): Pack {
  return {
    version: 1,
    tier: 'FREE',
    legalReferenceDate: '2027-01-02',
    questions,
    topics: createTopics(),
    hyphenatedWords: [],
    legalSummaries: [
      {
        law: 'BBiG',
        lawTitle: 'Berufsbildungsgesetz',
        section: '§ 20',
        title: 'Probezeit',
        summary: 'Die Probezeit dauert einen bis vier Monate.',
      },
    ],
    ...overrides,
  };
}

/** Generates 1,000 questions with the blueprint's field totals. */
export function createFullPack(version = 1): Pack {
  const questions = FIELDS.flatMap((field) =>
    Array.from({ length: FULL_COUNTS[field] }, (_, index) =>
      createQuestion({
        id: `${field}-${index}`,
        packVersion: version,
        field,
        topic: `${field}-topic-${Math.floor(index / QUESTIONS_PER_TOPIC)}`,
        type: QUESTION_TYPES[index % QUESTION_TYPES.length],
        scenario: index % 5 < 3 ? `Situation ${field} ${Math.floor(index / 5)}` : null,
        points: (index % 4) + 1,
        free: index < FREE_COUNTS[field],
      }),
    ),
  );
  return createPack(questions, { version, tier: 'FULL' });
}

export function createFreePack(version = 1): Pack {
  const questions = createFullPack(version).questions.filter((question) => question.free);
  return createPack(questions, { version });
}
