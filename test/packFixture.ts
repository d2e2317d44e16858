import type { Lesson, LessonOutline } from '../src/schemas/course';
import type { Pack } from '../src/schemas/pack';
import {
  FIELDS,
  QUESTION_TYPES,
  type Field,
  type Question,
  type QuestionType,
} from '../src/schemas/question';
import {
  createExaminerQuestion,
  createExampleConcept,
  createGlossaryTerm,
  createKeyFigure,
  createLesson,
} from './courseFixture';

const FULL_COUNTS = { HF1: 200, HF2: 250, HF3: 400, HF4: 100, CROSS: 50 };
const FREE_COUNTS = { HF1: 6, HF2: 7, HF3: 11, HF4: 4, CROSS: 2 };
const QUESTIONS_PER_TOPIC = 25;
/** The case of each question of a topic; `-` for none. */
const CASE_PATTERN = 'aaa--bbbb-ccccc-dddd--eee';
/** The level of each question of two topics. */
const LEVEL_PATTERN = '1232221232231232323123232' + '1232221232231232323123234';
const STARTER_QUESTION_IDS = ['HF3-0', 'HF1-0', 'HF2-0', 'HF4-0', 'HF3-1'];

/** The topic whose lessons are free. */
export const FREE_TOPIC_ID = 'HF3-topic-0';

/** Only the first is free. */
const LEGAL_SUMMARIES = [
  { section: '§ 20', title: 'Probezeit', summary: 'Die Probezeit dauert einen bis vier Monate.' },
  { section: '§ 21', title: 'Beendigung', summary: 'Der Vertrag endet mit dem Bestehen.' },
].map((summary) => ({ law: 'BBiG', lawTitle: 'Berufsbildungsgesetz', ...summary }));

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
    scenarioId: null,
    scenario: null,
    stem: `Fragetext ${id}${type === 'CLOZE' ? gapText : ''}`,
    ...ANSWER_FIELDS[type],
    // As in a parsed pack, no two questions share an option object.
    options: ANSWER_FIELDS[type].options.map((option) => ({ ...option })),
    points: 2,
    takeaway: null,
    explanation: `Erklärung zu ${id}`,
    explanationMarks: [],
    lessonIds: [],
    legalRefs: ['§ 20 BBiG'],
    difficulty: 'NORMAL',
    core: true,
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

function createLessons(chapterId: string): Lesson[] {
  return [0, 1].map((index) => createLesson({ id: `${chapterId}-lesson-${index}`, chapterId }));
}

function createLessonOutlines(chapterId: string): LessonOutline[] {
  return createLessons(chapterId).map(({ id, title, readingMinutes }) => ({
    id,
    chapterId,
    title,
    readingMinutes,
  }));
}

function createChapters(): Pack['chapters'] {
  return [
    { id: 'primer', title: 'Grundlagen', field: null },
    ...createTopics().map(({ id, title, field }) => ({ id, title, field })),
    { id: 'exam-technique', title: 'Prüfungstechnik', field: null },
  ].map((chapter) => ({ ...chapter, lessons: createLessonOutlines(chapter.id) }));
}

function isFreeLesson({ id, chapterId }: Lesson): boolean {
  return ['primer', FREE_TOPIC_ID].includes(chapterId) || id === 'practical-exam-lesson-0';
}

/** Each chapter has two lessons, and each lesson one term and one key figure. */
export function createPack(questions: Question[], overrides: Partial<Pack> = {}): Pack {
  const isFull = overrides.tier === 'FULL';
  const chapters = createChapters();
  const courseLessons = chapters.flatMap(({ id }) => createLessons(id));
  const allLessons = [...courseLessons, ...createLessons('practical-exam')];
  const lessons = allLessons.filter((lesson) => isFull || isFreeLesson(lesson));
  const examinerQuestions = Array.from({ length: 24 }, (_, index) => createExaminerQuestion(index));
  const sections = LEGAL_SUMMARIES.map(({ section, title }) => ({ section, title }));
  return {
    version: 1,
    tier: 'FREE',
    legalReferenceDate: '2027-01-02',
    questions,
    starterQuestionIds: [],
    withdrawnQuestionIds: [],
    topics: createTopics(),
    hyphenatedWords: [],
    legalSummaries: isFull ? LEGAL_SUMMARIES : LEGAL_SUMMARIES.slice(0, 1),
    chapters,
    practicalExamLessons: createLessonOutlines('practical-exam'),
    laws: [{ law: 'BBiG', title: 'Berufsbildungsgesetz', sections }],
    fullCounts: {
      questions: 1000,
      lessons: courseLessons.length,
      practicalExamLessons: allLessons.length - courseLessons.length,
      glossaryTerms: allLessons.length,
      keyFigures: allLessons.length,
      examinerQuestions: examinerQuestions.length,
      exampleConcepts: 1,
      legalSummaries: LEGAL_SUMMARIES.length,
    },
    lessons,
    glossary: lessons
      .map(({ id }) => createGlossaryTerm(id))
      .sort((a, b) => a.term.localeCompare(b.term, 'de')),
    keyFigures: lessons.map(({ id }, index) => createKeyFigure(id, index)),
    examinerQuestions: isFull ? examinerQuestions : [],
    exampleConcepts: isFull ? [createExampleConcept()] : [],
    ...overrides,
  };
}

/** Alternates between the topic's lessons. The first questions of two fields name another chapter too. */
function listLessonIds(field: Field, topic: string, index: number): string[] {
  const chapterIds = [topic];
  if (field === 'HF1' && index < 6) chapterIds.push('primer');
  if (field === 'CROSS' && index < 6) chapterIds.push('exam-technique');
  return chapterIds.map((chapterId) => `${chapterId}-lesson-${index % 2}`);
}

function createFieldQuestion(field: Field, index: number, packVersion: number): Question {
  const id = `${field}-${index}`;
  const topicIndex = Math.floor(index / QUESTIONS_PER_TOPIC);
  const topic = `${field}-topic-${topicIndex}`;
  const caseLabel = CASE_PATTERN[index % QUESTIONS_PER_TOPIC];
  const caseName = caseLabel === '-' ? null : `${field} ${topicIndex}${caseLabel}`;
  const level = Number(LEVEL_PATTERN[index % LEVEL_PATTERN.length]);
  return createQuestion({
    id,
    packVersion,
    field,
    topic,
    type: QUESTION_TYPES[index % QUESTION_TYPES.length],
    scenarioId: caseName && `${topic}/${caseLabel}`,
    scenario: caseName && `Situation ${caseName}`,
    points: level,
    difficulty: level <= 2 ? 'NORMAL' : 'HARD',
    core: level <= 2,
    takeaway: `Kernsatz zu ${id}`,
    lessonIds: listLessonIds(field, topic, index),
    free: index < FREE_COUNTS[field],
  });
}

/** Generates 1,000 questions with the blueprint's field totals and level mix. */
export function createFullPack(version = 1): Pack {
  const questions = FIELDS.flatMap((field) =>
    Array.from({ length: FULL_COUNTS[field] }, (_, index) =>
      createFieldQuestion(field, index, version),
    ),
  );
  return createPack(questions, { version, tier: 'FULL', starterQuestionIds: STARTER_QUESTION_IDS });
}

export function createFreePack(version = 1): Pack {
  const questions = createFullPack(version).questions.filter((question) => question.free);
  return createPack(questions, { version, starterQuestionIds: STARTER_QUESTION_IDS });
}
