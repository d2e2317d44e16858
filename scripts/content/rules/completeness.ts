import { createError, type Finding } from '../finding';
import { type Content, listQuestions } from '../source/content';
import { listChapterIds } from '../source/course';

export function checkMissingTopics({ blueprint, topics }: Content): Finding[] {
  const loadedIds = new Set(topics.map((topic) => topic.blueprint.id));
  const missingIds = blueprint.topics.map(({ id }) => id).filter((id) => !loadedIds.has(id));
  if (missingIds.length === 0) return [];
  const message = `Blueprint topics without a valid file: ${missingIds.join(', ')}`;
  return [createError('missing-topic', blueprint.locate('topics'), message)];
}

export function checkMissingChapters({ blueprint, chapters }: Content): Finding[] {
  const loadedIds = new Set(chapters.map(({ chapter }) => chapter));
  const missingIds = listChapterIds(blueprint).filter((id) => !loadedIds.has(id));
  if (missingIds.length === 0) return [];
  const message = `Chapters without a valid course file: ${missingIds.join(', ')}`;
  return [createError('missing-chapter', blueprint.locate('topics'), message)];
}

export function checkEmptyFreePack(content: Content): Finding[] {
  if (listQuestions(content).some(({ question }) => question.free)) return [];
  const message = 'No question has `free: true`, so the free pack would be empty';
  return [createError('empty-pack', content.blueprint.locate('fields'), message)];
}
