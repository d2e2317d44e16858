import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createError, type Finding } from '../finding';
import { type Content, getLawFileName, type LoadedLaw, type LoadedTopic } from './content';
import { type ParseResult, readYamlFile } from './readYamlFile';
import {
  type Blueprint,
  blueprintSchema,
  legalFileSchema,
  packSettingsSchema,
  topicFileSchema,
} from './schemas';

interface LoadResult {
  /** Omits broken topic and legal files; null if the blueprint or the pack settings are broken. */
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

function checkFileName(file: string, expectedName: string): Finding[] {
  if (path.basename(file) === expectedName) return [];
  return [createError('file-name', { file }, `File content requires the name "${expectedName}"`)];
}

function loadTopic(file: string, blueprint: Blueprint): ParseResult<LoadedTopic> {
  const { data, findings } = readYamlFile(file, topicFileSchema);
  if (!data) return { data, findings };

  const blueprintTopic = blueprint.topics.find(({ id }) => id === data.topic);
  if (!blueprintTopic) {
    const message = `Topic "${data.topic}" is not in the blueprint`;
    return { data: null, findings: [createError('unknown-topic', { file }, message)] };
  }
  const nameFindings = checkFileName(file, `${data.topic}.yaml`);
  if (nameFindings.length > 0) return { data: null, findings: nameFindings };
  return { data: { ...data, file, blueprint: blueprintTopic }, findings: [] };
}

function loadLaw(file: string): ParseResult<LoadedLaw> {
  const { data, findings } = readYamlFile(file, legalFileSchema);
  if (!data) return { data, findings };

  const nameFindings = checkFileName(file, `${getLawFileName(data.law)}.yaml`);
  if (nameFindings.length > 0) return { data: null, findings: nameFindings };
  return { data: { ...data, file }, findings: [] };
}

/** Loads the sources in `directory`. With `topicIds`, loads only those topics and no legal file. */
export function loadContent(directory: string, topicIds?: string[]): LoadResult {
  const settingsResult = readYamlFile(path.join(directory, 'pack.yaml'), packSettingsSchema);
  const blueprintResult = readYamlFile(path.join(directory, 'blueprint.yaml'), blueprintSchema);
  const settings = settingsResult.data;
  const blueprint = blueprintResult.data;
  if (!settings || !blueprint) {
    return { content: null, findings: [...settingsResult.findings, ...blueprintResult.findings] };
  }

  const topicFiles = topicIds
    ? [...new Set(topicIds)].map((id) => path.join(directory, 'topics', `${id}.yaml`))
    : listYamlFiles(path.join(directory, 'topics'));
  const legalFiles = topicIds ? [] : listYamlFiles(path.join(directory, 'legal'));
  const topicResults = topicFiles.map((file) => loadTopic(file, blueprint));
  const lawResults = legalFiles.map(loadLaw);

  const topics = topicResults
    .flatMap(({ data }) => data ?? [])
    .sort((a, b) => blueprint.topics.indexOf(a.blueprint) - blueprint.topics.indexOf(b.blueprint));
  const laws = lawResults.flatMap(({ data }) => data ?? []);
  return {
    content: { directory, settings, blueprint, topics, laws },
    findings: [...topicResults, ...lawResults].flatMap(({ findings }) => findings),
  };
}
