import { createError, type Finding } from '../finding';
import { type Content, listQuestions } from '../source/content';

export function checkMissingTopics({ directory, blueprint, topics }: Content): Finding[] {
  const loadedIds = new Set(topics.map((topic) => topic.blueprint.id));
  const missingIds = blueprint.topics.map(({ id }) => id).filter((id) => !loadedIds.has(id));
  if (missingIds.length === 0) return [];
  const message = `Blueprint topics without a valid file: ${missingIds.join(', ')}`;
  return [createError('missing-topic', { file: directory }, message)];
}

export function checkEmptyFreePack(content: Content): Finding[] {
  if (listQuestions(content).some(({ question }) => question.free)) return [];
  const message = 'No question has `free: true`, so the free pack would be empty';
  return [createError('empty-pack', { file: content.directory }, message)];
}
