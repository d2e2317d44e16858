import type { SourceLocation } from '../finding';
import type {
  Blueprint,
  BlueprintTopic,
  LegalFile,
  PackSettings,
  SourceQuestion,
  TopicFile,
} from './schemas';

export interface LoadedTopic extends TopicFile {
  file: string;
  blueprint: BlueprintTopic;
}

export interface LoadedLaw extends LegalFile {
  file: string;
}

export interface Content {
  directory: string;
  settings: PackSettings;
  blueprint: Blueprint;
  /** In blueprint order. */
  topics: LoadedTopic[];
  laws: LoadedLaw[];
}

export interface QuestionContext {
  question: SourceQuestion;
  topic: LoadedTopic;
  location: SourceLocation;
}

export function listQuestions({ topics }: Content): QuestionContext[] {
  return topics.flatMap((topic) =>
    topic.questions.map((question) => ({
      question,
      topic,
      location: { file: topic.file, entry: question.id },
    })),
  );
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
