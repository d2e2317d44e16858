import type { SourceLocation } from '../finding';
import {
  type Content,
  getFilledStem,
  listAnswerTexts,
  listQuestions,
  type LoadedLaw,
  type LoadedTopic,
  type QuestionContext,
} from './content';

export type TextKind = 'summary' | 'scenario' | 'stem' | 'answer' | 'rationale' | 'explanation';

export interface SourceText {
  kind: TextKind;
  text: string;
  location: SourceLocation;
}

export function listQuestionTexts({ question, location }: QuestionContext): SourceText[] {
  const options = 'options' in question ? question.options : [];
  const rationales = options.flatMap((option) => option.rationale ?? []);
  return [
    { kind: 'stem', text: getFilledStem(question), location },
    ...listAnswerTexts(question).map((text): SourceText => ({ kind: 'answer', text, location })),
    ...rationales.map((text): SourceText => ({ kind: 'rationale', text, location })),
    { kind: 'explanation', text: question.explanation, location },
  ];
}

export function listScenarioTexts({ file, scenarios }: LoadedTopic): SourceText[] {
  return Object.entries(scenarios).map(([key, text]) => ({
    kind: 'scenario',
    text,
    location: { file, entry: `scenario ${key}` },
  }));
}

export function listTopicSummaryTexts({ file, summary }: LoadedTopic): SourceText[] {
  return summary.map((text, index) => ({
    kind: 'summary',
    text,
    location: { file, entry: `summary point ${index + 1}` },
  }));
}

export function listLegalSummaryTexts({ file, sections }: LoadedLaw): SourceText[] {
  return sections.map(({ section, summary }) => ({
    kind: 'summary',
    text: summary,
    location: { file, entry: section },
  }));
}

/** Lists each authored text once, even a scenario that serves several questions. */
export function listTexts(content: Content): SourceText[] {
  return [
    ...content.topics.flatMap(listTopicSummaryTexts),
    ...content.topics.flatMap(listScenarioTexts),
    ...listQuestions(content).flatMap(listQuestionTexts),
    ...content.laws.flatMap(listLegalSummaryTexts),
  ];
}
