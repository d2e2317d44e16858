import type { Finding } from '../finding';
import { checkPack, checkTopics } from '../rules/checkContent';
import type { Content, LoadedChapter, LoadedTopic } from '../source/content';
import type { SourceBlock, SourceLesson } from '../source/courseSchemas';
import type { SourceQuestion } from '../source/schemas';
import { createChapter, createLesson, createPages } from './courseFactories';
import { createContent, createTopic } from './factories';

export function listRuleNames(findings: Finding[]): string[] {
  return findings.map((finding) => finding.rule);
}

export function listViolations(overrides: Partial<Content>): string[] {
  return listRuleNames(checkTopics(createContent(overrides)));
}

export function listTopicViolations(overrides: Partial<LoadedTopic>): string[] {
  return listViolations({ topics: [createTopic(overrides)] });
}

export function listQuestionViolations(...questions: SourceQuestion[]): string[] {
  return listTopicViolations({ questions });
}

export function listChapterViolations(overrides: Partial<LoadedChapter>): string[] {
  return listViolations({ chapters: [createChapter(overrides)] });
}

export function listLessonViolations(overrides: Partial<SourceLesson>): string[] {
  return listChapterViolations({
    lessons: [createLesson(overrides), createLesson({ id: 'probation-notice' })],
  });
}

export function listBlockViolations(block: SourceBlock): string[] {
  return listLessonViolations({ pages: createPages(block) });
}

export function listPackViolations(overrides: Partial<Content>): string[] {
  return listRuleNames(checkPack(createContent(overrides)));
}
