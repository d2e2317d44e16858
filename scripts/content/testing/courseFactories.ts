import type { ExaminerQuestion, ExampleConcept } from '../../../src/schemas/practicalExam';
import type { LoadedChapter } from '../source/content';
import type {
  SourceBlock,
  SourceKeyFigure,
  SourceLesson,
  SourcePage,
  SourceTable,
  SourceTerm,
} from '../source/courseSchemas';
import type { Located } from '../source/located';
import { createLocator } from './createLocator';
import { createText, createTexts } from './createText';

/** Returns a list of `wordCount` words, in sentences of 1 word. */
export function createList(wordCount: number): SourceBlock {
  return { kind: 'list', items: [createText(1), createTexts(wordCount - 1, 1).join('\n')] };
}

/** Without overrides, the table has 5 words. */
export function createTable(overrides: Partial<SourceTable> = {}): SourceTable {
  return {
    kind: 'table',
    columns: ['', 'Monate'],
    rows: [
      ['Mindestens', '**1**'],
      ['Höchstens', '**4**'],
    ],
    ...overrides,
  };
}

export function createPage(...blocks: SourceBlock[]): SourcePage {
  return { title: 'Seite', legalRefs: [], blocks };
}

/** Returns 3 valid pages of 255 words, the last of which ends with `blocks`. */
export function createPages(...blocks: SourceBlock[]): SourcePage[] {
  return [
    createPage(createList(125)),
    createPage(createList(125)),
    createPage(createTable(), ...blocks),
  ];
}

export function createLesson(overrides: Partial<SourceLesson> = {}): SourceLesson {
  return { id: 'probation-duration', title: 'Dauer', pages: createPages(), ...overrides };
}

export function createTerm(overrides: Partial<SourceTerm> = {}): SourceTerm {
  return {
    id: 'probezeit',
    term: 'Probezeit',
    aliases: [],
    definition: createText(10),
    lesson: 'probation-duration',
    linked: true,
    ...overrides,
  };
}

export function createKeyFigure(overrides: Partial<SourceKeyFigure> = {}): SourceKeyFigure {
  return {
    id: 'probation-length',
    group: 'deadlines',
    label: 'Probezeit',
    question: createText(6),
    answer: '1 bis 4 Monate',
    legalRef: '§ 20 BBiG',
    lesson: 'probation-duration',
    ...overrides,
  };
}

export function createChapter(overrides: Partial<LoadedChapter> = {}): LoadedChapter {
  const { chapter = 'probation' } = overrides;
  return {
    locate: createLocator(`course/${chapter}.yaml`),
    chapter,
    lessons: [
      createLesson({ id: `${chapter}-duration` }),
      createLesson({ id: `${chapter}-notice` }),
    ],
    glossary: [],
    keyFigures: [],
    ...overrides,
  };
}

export function createExaminerQuestion(
  overrides: Partial<ExaminerQuestion> = {},
): Located<ExaminerQuestion> {
  return {
    locate: createLocator('practical-exam/examiner-questions.yaml'),
    id: 'examiner-001',
    subject: 'objectives',
    methods: [],
    learningDomains: [],
    formats: [],
    question: createText(6),
    answerPoints: createTexts(2),
    followUp: { question: createText(6), answer: createText(10) },
    legalRefs: [],
    ...overrides,
  };
}

export function createExampleConcept(
  overrides: Partial<ExampleConcept> = {},
): Located<ExampleConcept> {
  return {
    locate: createLocator('practical-exam/examples.yaml'),
    id: 'metal-caliper',
    trade: 'Metall',
    format: 'performance',
    title: 'Messen',
    occupation: 'Industriemechaniker/in',
    learner: createText(4),
    setting: createText(4),
    broadObjective: createText(4),
    intermediateObjective: createText(4),
    objective: { condition: 'selbstständig', standard: 'genau', behavior: 'messen' },
    learningDomain: 'psychomotor',
    motivation: createText(4),
    method: 'four-step',
    methodReason: createText(4),
    workSteps: createTexts(3).map((what) => ({ what, how: 'Wie', why: 'Warum' })),
    materials: createText(4),
    safety: createText(4),
    phases: [3, 4, 7].map((minutes) => ({ title: 'Phase', minutes, notes: 'Notiz' })),
    assessment: createText(4),
    ...overrides,
  };
}
