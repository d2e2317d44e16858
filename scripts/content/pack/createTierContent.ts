import { omit } from 'es-toolkit/object/omit';

import type { GlossaryTerm, KeyFigure, Lesson } from '../../../src/schemas/course';
import type { Pack, Topic } from '../../../src/schemas/pack';
import type { Question } from '../../../src/schemas/question';
import { type Content, listQuestions } from '../source/content';
import { listFreeLessons, listKeyFigures, listLessons, listTerms } from '../source/course';
import type { SourceKeyFigure, SourceTerm } from '../source/courseSchemas';
import { createLegalSummaries } from './createLegalSummaries';
import { createLesson } from './createLesson';
import { createQuestion } from './createQuestion';
import { createTermFinder } from './termLinks';

/** The fields of a pack that hold only what its tier includes. */
export type TierContent = Pick<
  Pack,
  | 'tier'
  | 'questions'
  | 'topics'
  | 'legalSummaries'
  | 'lessons'
  | 'glossary'
  | 'keyFigures'
  | 'examinerQuestions'
  | 'exampleConcepts'
>;

const collator = new Intl.Collator('de');

function createTopics(content: Content, questions: Question[]): Topic[] {
  const usedTopicIds = new Set(questions.map((question) => question.topic));
  return content.topics.map((topic) => {
    const { id, field, title } = topic.blueprint;
    return {
      id,
      field,
      title,
      fullQuestionCount: topic.questions.length,
      summary: usedTopicIds.has(id) ? topic.summary : [],
    };
  });
}

function createGlossaryTerm({ id, term, aliases, definition, lesson }: SourceTerm): GlossaryTerm {
  return { id, term, aliases, definition, lessonId: lesson };
}

function createKeyFigure(keyFigure: SourceKeyFigure): KeyFigure {
  const { id, group, label, question, answer, note = null, legalRef, lesson } = keyFigure;
  return { id, group, label, question, answer, note, legalRef, lessonId: lesson };
}

function listLessonCitations({ pages, advanced }: Lesson): string[] {
  return [...pages, advanced].flatMap((section) => section?.legalRefs ?? []);
}

export function createTierContent(content: Content, tier: Pack['tier']): TierContent {
  const isFull = tier === 'FULL';
  const sourceLessons = isFull ? listLessons(content) : listFreeLessons(content);
  const lessonIds = new Set(sourceLessons.map(({ id }) => id));
  const findTerms = createTermFinder(listTerms(content), lessonIds);

  const questions = listQuestions(content)
    .filter(({ question }) => isFull || question.free)
    .map((context) => createQuestion(context, content.settings.version, findTerms));
  const lessons = sourceLessons.map((lesson) => createLesson(lesson, findTerms));
  const glossary = listTerms(content)
    .filter(({ lesson }) => lessonIds.has(lesson))
    .map(createGlossaryTerm)
    .sort((a, b) => collator.compare(a.term, b.term));
  const keyFigures = listKeyFigures(content)
    .filter(({ lesson }) => lessonIds.has(lesson))
    .map(createKeyFigure);
  const examinerQuestions = isFull ? content.examinerQuestions : [];
  const exampleConcepts = isFull ? content.exampleConcepts : [];
  const citations = [
    ...[...questions, ...examinerQuestions].flatMap(({ legalRefs }) => legalRefs),
    ...lessons.flatMap(listLessonCitations),
    ...keyFigures.map(({ legalRef }) => legalRef),
  ];

  return {
    tier,
    questions,
    topics: createTopics(content, questions),
    legalSummaries: createLegalSummaries(content.laws, citations),
    lessons,
    glossary,
    keyFigures,
    examinerQuestions: examinerQuestions.map((question) => omit(question, ['locate'])),
    exampleConcepts: exampleConcepts.map((example) => omit(example, ['locate'])),
  };
}
