import { omit } from 'es-toolkit/object/omit';

import type { SourceLocation } from '../finding';
import { listBlockTexts } from './blockTexts';
import {
  type Content,
  getFilledStem,
  listAnswerTexts,
  listQuestions,
  listScenarios,
  type LoadedLaw,
  type LoadedTopic,
  type QuestionContext,
} from './content';
import { listKeyFigures, listLessons, listSections, listTerms, type LoadedLesson } from './course';
import { type Located, locateItems } from './located';

/** `lesson` is the body text of a block, the only kind that can have emphasis. */
export type TextKind =
  | 'summary'
  | 'scenario'
  | 'stem'
  | 'answer'
  | 'rationale'
  | 'takeaway'
  | 'explanation'
  | 'lesson'
  | 'label'
  | 'glossary entry'
  | 'key figure'
  | 'examiner question'
  | 'example';

export interface SourceText {
  kind: TextKind;
  text: string;
  location: SourceLocation;
}

/** Lists every string in `item`, at any depth. */
export function listNestedTexts(kind: TextKind, item: Located<object>): SourceText[] {
  function visitValue(value: unknown, path: PropertyKey[]): SourceText[] {
    if (typeof value === 'string') return [{ kind, text: value, location: item.locate(...path) }];
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => visitValue(child, [...path, key]));
  }
  return visitValue(item, []);
}

export function listQuestionTexts({ question, location }: QuestionContext): SourceText[] {
  const options = 'options' in question ? question.options : [];
  const rationales = options.flatMap((option) => option.rationale ?? []);
  return [
    { kind: 'stem', text: getFilledStem(question), location },
    ...listAnswerTexts(question).map((text): SourceText => ({ kind: 'answer', text, location })),
    ...rationales.map((text): SourceText => ({ kind: 'rationale', text, location })),
    { kind: 'takeaway', text: question.takeaway ?? '', location },
    { kind: 'explanation', text: question.explanation, location },
  ];
}

export function listScenarioTexts(topic: LoadedTopic): SourceText[] {
  return listScenarios(topic).map(({ text, location }) => ({ kind: 'scenario', text, location }));
}

export function listTopicSummaryTexts({ summary, locate }: LoadedTopic): SourceText[] {
  return summary.map((text, index) => ({
    kind: 'summary',
    text,
    location: { ...locate('summary', index), entry: `summary point ${index + 1}` },
  }));
}

export function listLegalSummaryTexts({ sections, locate }: LoadedLaw): SourceText[] {
  return sections.map(({ section, summary }, index) => ({
    kind: 'summary',
    text: summary,
    location: { ...locate('sections', index, 'summary'), entry: section },
  }));
}

export function listLessonTexts(lesson: LoadedLesson): SourceText[] {
  const titles = [lesson, ...locateItems(lesson, 'pages')].map(({ title, locate }): SourceText => ({
    kind: 'label',
    text: title,
    location: locate('title'),
  }));
  const blockTexts = listSections(lesson)
    .flatMap((section) => locateItems(section, 'blocks'))
    .flatMap((block) =>
      listBlockTexts(block).map(({ text, path, isLabel }): SourceText => ({
        kind: isLabel ? 'label' : 'lesson',
        text,
        location: block.locate(...path),
      })),
    );
  return [...titles, ...blockTexts];
}

/** Lists each authored text once, even a scenario that serves several questions. */
export function listTexts(content: Content): SourceText[] {
  return [
    ...content.topics.flatMap(listTopicSummaryTexts),
    ...content.topics.flatMap(listScenarioTexts),
    ...listQuestions(content).flatMap(listQuestionTexts),
    ...content.laws.flatMap(listLegalSummaryTexts),
    ...listLessons(content).flatMap(listLessonTexts),
    ...listTerms(content).flatMap((term) => listNestedTexts('glossary entry', term)),
    ...listKeyFigures(content).flatMap((keyFigure) =>
      listNestedTexts('key figure', omit(keyFigure, ['legalRef'])),
    ),
    ...content.examinerQuestions.flatMap((item) =>
      listNestedTexts('examiner question', omit(item, ['legalRefs'])),
    ),
    ...content.exampleConcepts.flatMap((example) => listNestedTexts('example', example)),
  ];
}
