import { type Content, getLawFileName, type LoadedLaw, type LoadedTopic } from '../source/content';
import type { Located } from '../source/located';
import type {
  Blueprint,
  BlueprintTopic,
  ChoiceQuestion,
  ClozeQuestion,
  OrderQuestion,
  SourceOption,
} from '../source/schemas';
import { createChapter } from './courseFactories';
import { createLocator } from './createLocator';
import { createText, createTexts } from './createText';

export function createSummary(pointCount: number, wordsPerPoint: number): string[] {
  return Array.from({ length: pointCount }, () => `Begriff: ${createText(wordsPerPoint - 1)}`);
}

/** The first `correctCount` of `texts` are correct. */
export function createOptions(texts: string[], correctCount = 1): SourceOption[] {
  return texts.map((text, index) =>
    index < correctCount ? { text, correct: true } : { text, rationale: createText(6) },
  );
}

function createCommonFields(): Omit<OrderQuestion, 'type' | 'items'> {
  return {
    id: 'probation-01',
    difficulty: 'NORMAL',
    points: 1,
    lessons: ['probation-duration'],
    stem: createText(6),
    takeaway: createText(6),
    explanation: createText(30),
    legalRefs: ['§ 20 BBiG'],
  };
}

export function createChoiceQuestion(overrides: Partial<ChoiceQuestion> = {}): ChoiceQuestion {
  return {
    ...createCommonFields(),
    type: 'MC_SINGLE',
    options: createOptions(createTexts(4)),
    ...overrides,
  };
}

export function createOrderQuestion(overrides: Partial<OrderQuestion> = {}): OrderQuestion {
  return { ...createCommonFields(), type: 'ORDER', items: createTexts(4), ...overrides };
}

export function createClozeQuestion(overrides: Partial<ClozeQuestion> = {}): ClozeQuestion {
  return {
    ...createCommonFields(),
    type: 'CLOZE',
    stem: 'Ergänzen Sie.\nHöchstens {{months}} Monate, Kündigung {{form}}.',
    gaps: [
      { id: 'months', answer: '4' },
      { id: 'form', answer: 'schriftlich', choices: ['schriftlich', 'mündlich', 'formlos'] },
    ],
    ...overrides,
  };
}

export function createBlueprintTopic(overrides: Partial<BlueprintTopic> = {}): BlueprintTopic {
  return { id: 'probation', field: 'HF3', title: 'Probezeit', questionCount: 1, ...overrides };
}

export function createTopic(overrides: Partial<LoadedTopic> = {}): LoadedTopic {
  const blueprint = overrides.blueprint ?? createBlueprintTopic();
  const questions = overrides.questions ?? [createChoiceQuestion({ free: true })];
  return {
    locate: createLocator(`topics/${blueprint.id}.yaml`),
    blueprint,
    topic: blueprint.id,
    summary: createSummary(6, 25),
    corePoints: [{ point: 'Dauer', questions: questions.map(({ id }) => id) }],
    scenarios: {},
    questions,
    ...overrides,
  };
}

export function createLaw(law: string, sections: string[], summary?: string): LoadedLaw {
  return {
    locate: createLocator(`legal/${getLawFileName(law)}.yaml`),
    law,
    title: `Titel des ${law}`,
    sections: sections.map((section) => ({
      section,
      title: 'Titel',
      summary: summary ?? createText(30),
    })),
  };
}

export function createBlueprint(overrides: Partial<Blueprint> = {}): Located<Blueprint> {
  const emptyField = { questionCount: 0, freeQuestionCount: 0 };
  return {
    locate: createLocator('blueprint.yaml'),
    fields: {
      HF1: emptyField,
      HF2: emptyField,
      HF3: { questionCount: 1, freeQuestionCount: 1 },
      HF4: emptyField,
      CROSS: emptyField,
    },
    typeCounts: { MC_SINGLE: 1, MC_MULTI: 0, ORDER: 0, NUMBERS: 0, CLOZE: 0 },
    typeCountTolerance: 1,
    topicCountTolerance: 3,
    minFreeQuestionsPerType: 0,
    minQuestionsWithScenario: 0,
    minQuestionsPerSubject: 1,
    levelCounts: [],
    maxNormalMedianWordCount: 110,
    minNormalCorePercentage: 85,
    minGlossaryTerms: 0,
    minKeyFigures: 0,
    minExaminerQuestions: 0,
    minExampleConcepts: 0,
    minQuestionsPerLesson: 0,
    minFreeNormalQuestions: 0,
    minFreeQuestionsInFreeLessons: 0,
    freeLessons: [],
    starterQuestionCount: 0,
    starterQuestions: [],
    chaptersBeforeTopics: [],
    chaptersAfterTopics: [],
    topics: [createBlueprintTopic()],
    ...overrides,
  };
}

/** Without overrides, the content passes every rule. */
export function createContent(overrides: Partial<Content> = {}): Content {
  const topics = overrides.topics ?? [createTopic()];
  return {
    directory: 'content',
    settings: { version: 1, legalReferenceDate: '2027-01-02', locate: createLocator('pack.yaml') },
    blueprint: createBlueprint({ topics: topics.map((topic) => topic.blueprint) }),
    topics,
    laws: [createLaw('BBiG', ['§ 20'])],
    chapters: [...topics.map(({ topic }) => topic), 'practical-exam'].map((chapter) =>
      createChapter({ chapter }),
    ),
    examinerQuestions: [],
    exampleConcepts: [],
    manifests: [],
    ...overrides,
  };
}

export function createContentWithQuestions(...questions: LoadedTopic['questions']): Content {
  return createContent({ topics: [createTopic({ questions })] });
}
