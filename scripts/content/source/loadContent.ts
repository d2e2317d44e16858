import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { sortBy } from 'es-toolkit/array/sortBy';

import type { Finding } from '../finding';
import { type Manifest, manifestSchema } from '../published/manifestSchema';
import {
  type Content,
  getLawFileName,
  type LoadedChapter,
  type LoadedLaw,
  type LoadedTopic,
} from './content';
import { listChapterIds, PRACTICAL_EXAM_ID } from './course';
import { chapterFileSchema } from './courseSchemas';
import { type Located, locateItems } from './located';
import { examinerQuestionFileSchema, exampleFileSchema } from './practicalExamSchemas';
import { createFailure, type ParseResult, readYamlFile } from './readYamlFile';
import {
  type Blueprint,
  blueprintSchema,
  legalFileSchema,
  packSettingsSchema,
  topicFileSchema,
} from './schemas';

const EXAMINER_QUESTION_FILE = 'practical-exam/examiner-questions.yaml';
const EXAMPLE_FILE = 'practical-exam/examples.yaml';

type SourceFiles = Record<
  'topics' | 'chapters' | 'laws' | 'examinerQuestions' | 'examples',
  string[]
>;

interface LoadResult {
  /** Omits broken files; null if the blueprint or the pack settings are broken. */
  content: Content | null;
  findings: Finding[];
}

function listYamlFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => /^[^.].*\.ya?ml$/.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

function listExistingFiles(directory: string): SourceFiles {
  return {
    topics: listYamlFiles(path.join(directory, 'topics')),
    chapters: listYamlFiles(path.join(directory, 'course')),
    laws: listYamlFiles(path.join(directory, 'legal')),
    examinerQuestions: [path.join(directory, EXAMINER_QUESTION_FILE)].filter(existsSync),
    examples: [path.join(directory, EXAMPLE_FILE)].filter(existsSync),
  };
}

/** Lists the files that the chapters `ids` must have, whether or not they exist. */
function listSelectedFiles(directory: string, blueprint: Blueprint, ids: string[]): SourceFiles {
  const chapterIdsWithoutTopic = listChapterIds(blueprint).filter(
    (id) => !blueprint.topics.some((topic) => topic.id === id),
  );
  const topicIds = ids.filter((id) => !chapterIdsWithoutTopic.includes(id));
  const hasPracticalExam = ids.includes(PRACTICAL_EXAM_ID);
  return {
    topics: topicIds.map((id) => path.join(directory, 'topics', `${id}.yaml`)),
    chapters: ids.map((id) => path.join(directory, 'course', `${id}.yaml`)),
    laws: [],
    examinerQuestions: hasPracticalExam ? [path.join(directory, EXAMINER_QUESTION_FILE)] : [],
    examples: hasPracticalExam ? [path.join(directory, EXAMPLE_FILE)] : [],
  };
}

function requireFileName<Data extends Located<object>>(
  data: Data,
  baseName: string,
): ParseResult<Data> {
  const location = data.locate();
  if (path.basename(location.file) === `${baseName}.yaml`) return { data, findings: [] };
  return createFailure('file-name', location, `File content requires the name "${baseName}.yaml"`);
}

function loadTopic(file: string, blueprint: Blueprint): ParseResult<LoadedTopic> {
  const { data, findings } = readYamlFile(file, topicFileSchema);
  if (!data) return { data, findings };

  const blueprintTopic = blueprint.topics.find(({ id }) => id === data.topic);
  if (!blueprintTopic) {
    const message = `Topic "${data.topic}" is not in the blueprint`;
    return createFailure('unknown-topic', data.locate('topic'), message);
  }
  return requireFileName({ ...data, blueprint: blueprintTopic }, data.topic);
}

function loadChapter(file: string, chapterIds: string[]): ParseResult<LoadedChapter> {
  const { data, findings } = readYamlFile(file, chapterFileSchema);
  if (!data) return { data, findings };

  if (!chapterIds.includes(data.chapter)) {
    const message = `Chapter "${data.chapter}" is not in the blueprint`;
    return createFailure('unknown-chapter', data.locate('chapter'), message);
  }
  return requireFileName(data, data.chapter);
}

function loadLaw(file: string): ParseResult<LoadedLaw> {
  const result = readYamlFile(file, legalFileSchema);
  return result.data ? requireFileName(result.data, getLawFileName(result.data.law)) : result;
}

function loadManifest(file: string): ParseResult<Manifest> {
  const result = readYamlFile(file, manifestSchema);
  return result.data ? requireFileName(result.data, String(result.data.version)) : result;
}

/** Loads the sources in `directory`. With `chapterIds`, loads only their files and no legal file. */
export function loadContent(directory: string, chapterIds?: string[]): LoadResult {
  const findings: Finding[] = [];
  function loadFiles<Data>(files: string[], loadFile: (file: string) => ParseResult<Data>): Data[] {
    const results = files.map(loadFile);
    findings.push(...results.flatMap((result) => result.findings));
    return results.flatMap(({ data }) => (data ? [data] : []));
  }

  const [settings] = loadFiles([path.join(directory, 'pack.yaml')], (file) =>
    readYamlFile(file, packSettingsSchema),
  );
  const [blueprint] = loadFiles([path.join(directory, 'blueprint.yaml')], (file) =>
    readYamlFile(file, blueprintSchema),
  );
  if (!settings || !blueprint) return { content: null, findings };

  const files = chapterIds
    ? listSelectedFiles(directory, blueprint, [...new Set(chapterIds)])
    : listExistingFiles(directory);
  const orderedIds = listChapterIds(blueprint);
  const topics = loadFiles(files.topics, (file) => loadTopic(file, blueprint));
  const chapters = loadFiles(files.chapters, (file) => loadChapter(file, orderedIds));
  const questionFiles = loadFiles(files.examinerQuestions, (file) =>
    readYamlFile(file, examinerQuestionFileSchema),
  );
  const exampleFiles = loadFiles(files.examples, (file) => readYamlFile(file, exampleFileSchema));
  const manifests = loadFiles(listYamlFiles(path.join(directory, 'published')), loadManifest);
  const content = {
    directory,
    settings,
    blueprint,
    topics: sortBy(topics, [({ topic }) => orderedIds.indexOf(topic)]),
    laws: loadFiles(files.laws, loadLaw),
    chapters: sortBy(chapters, [({ chapter }) => orderedIds.indexOf(chapter)]),
    examinerQuestions: questionFiles.flatMap((file) => locateItems(file, 'questions')),
    exampleConcepts: exampleFiles.flatMap((file) => locateItems(file, 'examples')),
    manifests: sortBy(manifests, ['version']),
  };
  return { content, findings };
}
