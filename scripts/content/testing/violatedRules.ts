import type { Finding } from '../finding';
import { checkPack, checkTopics } from '../rules/checkContent';
import type { Content, LoadedTopic } from '../source/content';
import type { SourceQuestion } from '../source/schemas';
import { createContent, createTopic } from './factories';

export function listRuleNames(findings: Finding[]): string[] {
  return findings.map((finding) => finding.rule);
}

export function listTopicViolations(overrides: Partial<LoadedTopic>): string[] {
  return listRuleNames(checkTopics(createContent({ topics: [createTopic(overrides)] })));
}

export function listQuestionViolations(...questions: SourceQuestion[]): string[] {
  return listTopicViolations({ questions });
}

export function listPackViolations(overrides: Partial<Content>): string[] {
  return listRuleNames(checkPack(createContent(overrides)));
}
