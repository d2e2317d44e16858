import {
  KEY_FIGURE_GROUPS,
  type Block,
  type GlossaryTerm,
  type KeyFigure,
  type Lesson,
} from '../src/schemas/course';
import {
  EXAMINER_SUBJECTS,
  type ExaminerQuestion,
  type ExampleConcept,
} from '../src/schemas/practicalExam';
import type { RichText } from '../src/schemas/richText';

/** The term that every lesson of the fixture links. It is free. */
const LINKED_TERM_ID = 'term-primer-lesson-0';

export function createRichText(text: string, marks: RichText['marks'] = []): RichText {
  return { text, marks };
}

function createDiagramItems(label: string, length: number) {
  return Array.from({ length }, (_, index) => ({
    label: `${label} ${index + 1}`,
    text: createRichText(`Text zu ${label} ${index + 1}`),
  }));
}

/** One block of each kind. */
const BLOCKS: { [Kind in Block['kind']]: Extract<Block, { kind: Kind }> } = {
  paragraph: {
    kind: 'paragraph',
    text: createRichText('Ein Fachwort gilt vier Monate lang.', [
      { start: 4, end: 12, termId: LINKED_TERM_ID },
      { start: 18, end: 29 },
    ]),
  },
  list: { kind: 'list', items: [createRichText('Erster Punkt'), createRichText('Zweiter Punkt')] },
  callout: { kind: 'callout', tone: 'remember', text: createRichText('Das bleibt im Kopf.') },
  table: {
    kind: 'table',
    columns: ['', 'Ausbildung', 'Arbeitsvertrag'],
    rows: [
      ['Mindestens', '1 Monat', 'keine Vorgabe'],
      ['Höchstens', '4 Monate', '6 Monate'],
    ].map((cells) => cells.map((cell) => createRichText(cell))),
  },
  steps: { kind: 'steps', title: 'Vier Stufen', items: createDiagramItems('Stufe', 4) },
  cycle: { kind: 'cycle', title: null, items: createDiagramItems('Phase', 6) },
  pyramid: { kind: 'pyramid', title: null, items: createDiagramItems('Ebene', 5) },
  matrix: {
    kind: 'matrix',
    title: null,
    columns: ['Links', 'Rechts'],
    rows: ['Oben', 'Unten'],
    items: createDiagramItems('Feld', 4),
  },
  timeline: {
    kind: 'timeline',
    title: 'Ein Arbeitstag',
    items: createDiagramItems('Zeit', 3).map((item, index) => ({
      ...item,
      minutes: index === 1 ? 30 : 240,
      highlight: index === 1,
    })),
  },
};

/** Returns a lesson of three pages that has every block kind. */
export function createLesson(overrides: Partial<Lesson> = {}): Lesson {
  const { id = 'primer-lesson-0' } = overrides;
  const { paragraph, list, callout, table, steps, cycle, pyramid, matrix, timeline } = BLOCKS;
  return {
    id,
    chapterId: 'primer',
    title: `Lektion ${id}`,
    readingMinutes: 3,
    pages: [
      { title: 'Einstieg', legalRefs: ['§ 20 BBiG'], blocks: [paragraph, list, table] },
      { title: 'Modelle', legalRefs: [], blocks: [steps, cycle, pyramid] },
      { title: 'Abschluss', legalRefs: [], blocks: [matrix, timeline, callout] },
    ],
    advanced: {
      legalRefs: ['§ 20 BBiG'],
      blocks: [{ kind: 'callout', tone: 'trap', text: createRichText('Es gibt eine Ausnahme.') }],
    },
    ...overrides,
  };
}

export function createGlossaryTerm(lessonId: string): GlossaryTerm {
  return {
    id: `term-${lessonId}`,
    term: `Begriff ${lessonId}`,
    aliases: [`Synonym ${lessonId}`],
    definition: `Definition zu ${lessonId}`,
    lessonId,
  };
}

export function createKeyFigure(lessonId: string, index: number): KeyFigure {
  return {
    id: `figure-${lessonId}`,
    group: KEY_FIGURE_GROUPS[index % KEY_FIGURE_GROUPS.length] ?? 'deadlines',
    label: `Frist ${lessonId}`,
    question: `Wie lang ist die Frist in ${lessonId}?`,
    answer: `${index + 2} Wochen`,
    note: index % 2 === 0 ? `Hinweis zu ${lessonId}` : null,
    legalRef: '§ 20 BBiG',
    lessonId,
  };
}

/** A fifth each of the questions fit only one method, one learning domain and one format. */
export function createExaminerQuestion(index: number): ExaminerQuestion {
  return {
    id: `examiner-${index}`,
    subject: EXAMINER_SUBJECTS[index % EXAMINER_SUBJECTS.length] ?? 'reflection',
    methods: index % 5 === 1 ? ['four-step'] : [],
    learningDomains: index % 5 === 2 ? ['cognitive'] : [],
    formats: index % 5 === 3 ? ['presentation'] : [],
    question: `Prüferfrage ${index}`,
    answerPoints: [`Erster Punkt zu ${index}`, `Zweiter Punkt zu ${index}`],
    followUp: { question: `Nachfrage ${index}`, answer: `Antwort auf Nachfrage ${index}` },
    legalRefs: index % 2 === 0 ? ['§ 20 BBiG'] : [],
  };
}

export function createExampleConcept(overrides: Partial<ExampleConcept> = {}): ExampleConcept {
  return {
    id: 'metal-caliper',
    trade: 'Metall',
    format: 'performance',
    title: 'Messen mit dem Messschieber',
    occupation: 'Industriemechaniker/in',
    learner: '17 Jahre, erstes Ausbildungsjahr, kennt das Stahllineal.',
    setting: 'Lehrwerkstatt, am Vormittag.',
    broadObjective: 'Bauteile herstellen',
    intermediateObjective: 'Längen mit Messzeugen prüfen',
    objective: {
      condition: 'selbstständig mit dem Messschieber',
      standard: 'auf 0,1 mm genau',
      behavior: 'drei Außenmaße messen',
    },
    learningDomain: 'psychomotor',
    motivation: 'Ein Bolzen passt nicht in seine Bohrung.',
    method: 'four-step',
    methodReason: 'Ein Handgriff wird durch Vormachen und Üben sicher.',
    workSteps: [
      { what: 'Messflächen reinigen', how: 'Mit dem Tuch', why: 'Späne verfälschen das Maß.' },
      { what: 'Schenkel anlegen', how: 'Mit wenig Druck', why: 'Sonst kippt der Schieber.' },
      { what: 'Maß ablesen', how: 'Senkrecht von oben', why: 'Ein schräger Blick täuscht.' },
    ],
    materials: 'Messschieber, drei Bolzen, Tuch.',
    safety: 'Die Bolzen sind entgratet.',
    phases: [
      { title: 'Vorbereiten', minutes: 3, notes: 'Begrüßen und das Ziel nennen.' },
      { title: 'Vormachen', minutes: 4, notes: 'Jeden Schritt begründen.' },
      { title: 'Nachmachen', minutes: 4, notes: 'Erklären lassen.' },
      { title: 'Üben', minutes: 3, notes: 'Ergebnis gemeinsam prüfen.' },
    ],
    assessment: 'Drei Maße werden mit dem Prüfprotokoll verglichen.',
    ...overrides,
  };
}
