import type { ExaminerQuestion, ExampleConcept } from '../../../src/schemas/practicalExam';
import type { SourceLocation } from '../finding';
import type { Manifest } from '../published/manifestSchema';
import type { ChapterFile } from './courseSchemas';
import type { Located } from './located';
import type {
  Blueprint,
  BlueprintTopic,
  LegalFile,
  PackSettings,
  SourceQuestion,
  TopicFile,
} from './schemas';

export type LoadedTopic = Located<TopicFile> & { blueprint: BlueprintTopic };
export type LoadedLaw = Located<LegalFile>;
export type LoadedChapter = Located<ChapterFile>;

export interface Content {
  directory: string;
  settings: Located<PackSettings>;
  blueprint: Located<Blueprint>;
  /** In blueprint order. */
  topics: LoadedTopic[];
  laws: LoadedLaw[];
  /** In course order, followed by the practical exam. */
  chapters: LoadedChapter[];
  examinerQuestions: Located<ExaminerQuestion>[];
  exampleConcepts: Located<ExampleConcept>[];
  /** One per published version, oldest first. */
  manifests: Manifest[];
}

export interface QuestionContext {
  question: SourceQuestion;
  topic: LoadedTopic;
  location: SourceLocation;
}

export function listQuestions({ topics }: Pick<Content, 'topics'>): QuestionContext[] {
  return topics.flatMap((topic) =>
    topic.questions.map((question, index) => ({
      question,
      topic,
      location: { ...topic.locate('questions', index), entry: question.id },
    })),
  );
}

export function findScenarioText({ question, topic }: QuestionContext): string | undefined {
  return question.scenario === undefined ? undefined : topic.scenarios[question.scenario];
}

export function isCoreQuestion({ question, topic }: QuestionContext): boolean {
  return topic.corePoints.some(({ questions }) => questions.includes(question.id));
}

interface Scenario {
  key: string;
  text: string;
  questions: SourceQuestion[];
  location: SourceLocation;
}

export function listScenarios({ scenarios, questions, locate }: LoadedTopic): Scenario[] {
  return Object.entries(scenarios).map(([key, text]) => ({
    key,
    text,
    questions: questions.filter((question) => question.scenario === key),
    location: { ...locate('scenarios', key), entry: `scenario ${key}` },
  }));
}

/** Returns the texts of the options, the ORDER items or the gap answers. */
export function listAnswerTexts(question: SourceQuestion): string[] {
  if (question.type === 'ORDER') return question.items;
  if (question.type === 'CLOZE') return question.gaps.map((gap) => gap.answer);
  return question.options.map((option) => option.text);
}

/** Returns the base name of the files of `law`, for example `SGB-III` for `SGB III`. */
export function getLawFileName(law: string): string {
  return law.replaceAll(' ', '-');
}

/** Returns the stem with each gap marker replaced by its answer. */
export function getFilledStem(question: SourceQuestion): string {
  if (question.type !== 'CLOZE') return question.stem;
  return question.gaps.reduce(
    (stem, gap) => stem.replace(`{{${gap.id}}}`, gap.answer),
    question.stem,
  );
}
