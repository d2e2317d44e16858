import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Finding, isError } from '../finding';
import { createPacks } from '../pack/createPacks';
import { checkPack, checkTopics } from '../rules/checkContent';
import { loadContent } from '../source/loadContent';
import { createManifest, serializeManifest } from './manifest';

/** Writes the manifest of the current version, unless `content:check` would report an error. */
export function publishVersion(contentDirectory: string): {
  file: string | null;
  findings: Finding[];
} {
  const { content, findings: loadFindings } = loadContent(contentDirectory);
  if (!content) return { file: null, findings: loadFindings };

  const findings = [...loadFindings, ...checkTopics(content), ...checkPack(content)];
  if (findings.some(isError)) return { file: null, findings };

  const file = path.join(contentDirectory, 'published', `${content.settings.version}.yaml`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, serializeManifest(createManifest(createPacks(content))));
  return { file, findings };
}
