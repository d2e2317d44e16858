import { type Content, getLawFileName, type LoadedLaw, type LoadedTopic } from '../source/content';
import type {
  Blueprint,
  BlueprintTopic,
  ChoiceQuestion,
  ClozeQuestion,
  OrderQuestion,
  SourceOption,
} from '../source/schemas';

let wordIndex = 0;

/** Returns words of equal length that no other call returns, so no duplicate or cue rule applies. */
export function createText(wordCount: number): string {
  return Array.from({ length: wordCount }, () => `w${String(wordIndex++).padStart(6, '0')}`).join(
    ' ',
  );
}

export function createTexts(textCount: number): string[] {
  return Array.from({ length: textCount }, () => createText(4));
}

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
    stem: createText(6),
    explanation: createText(40),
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
  return {
    file: `topics/${blueprint.id}.yaml`,
    blueprint,
    topic: blueprint.id,
    summary: createSummary(6, 25),
    scenarios: {},
    questions: [createChoiceQuestion({ free: true })],
    ...overrides,
  };
}

export function createLaw(law: string, sections: string[], summary?: string): LoadedLaw {
  return {
    file: `legal/${getLawFileName(law)}.yaml`,
    law,
    title: `Titel des ${law}`,
    sections: sections.map((section) => ({
      section,
      title: 'Titel',
      summary: summary ?? createText(30),
    })),
  };
}

export function createBlueprint(overrides: Partial<Blueprint> = {}): Blueprint {
  const emptyField = { questionCount: 0, freeQuestionCount: 0 };
  return {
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
    hardQuestionCount: { min: 0, max: 0 },
    topics: [createBlueprintTopic()],
    ...overrides,
  };
}

/** Without overrides, the content passes every rule. */
export function createContent(overrides: Partial<Content> = {}): Content {
  const topics = overrides.topics ?? [createTopic()];
  return {
    directory: 'content',
    settings: { version: 1, legalReferenceDate: '2027-01-02' },
    blueprint: createBlueprint({ topics: topics.map((topic) => topic.blueprint) }),
    topics,
    laws: [createLaw('BBiG', ['§ 20'])],
    ...overrides,
  };
}

export function createContentWithQuestions(...questions: LoadedTopic['questions']): Content {
  return createContent({ topics: [createTopic({ questions })] });
}
