import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Pack } from '../../../src/schemas/pack';
import { questionSchema } from '../../../src/schemas/question';
import { createError, type Finding, isError } from '../finding';
import { checkPublishedBytes } from '../published/publishedBytes';
import { checkEmptyFreePack, checkMissingTopics } from '../rules/completeness';
import { checkIntegrity } from '../rules/integrity';
import { type Content, listQuestions } from '../source/content';
import { loadContent } from '../source/loadContent';
import { createPacks, type Packs } from './createPacks';
import { createQuestion } from './createQuestion';
import { serializePack } from './serializePack';

interface OutputFile {
  file: string;
  pack: Pack;
}

/** Readers and concurrent builds see either the old or the new file, never a partial one. */
function writeFileAtomically(file: string, text: string): void {
  const temporaryFile = `${file}.${randomUUID()}.tmp`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(temporaryFile, text);
  renameSync(temporaryFile, file);
}

function writePacks(content: Content, packs: Packs): OutputFile[] {
  const { version } = content.settings;
  const packsByFileName = {
    [`free-${version}.json`]: packs.free,
    [`full-${version}.json`]: packs.full,
    // The app imports the free pack under a name that does not depend on the version.
    'bundled.json': packs.free,
  };
  return Object.entries(packsByFileName).map(([fileName, pack]) => {
    const file = path.join(content.directory, 'dist', fileName);
    writeFileAtomically(file, serializePack(pack));
    return { file, pack };
  });
}

function checkAppSchema(content: Content): Finding[] {
  return listQuestions(content).flatMap((context) => {
    const question = createQuestion(context, content.settings.version, () => []);
    const { error } = questionSchema.safeParse(question);
    if (!error) return [];
    const causes = error.issues.map((issue) => [...issue.path, issue.message].join(': '));
    const message = `Built question does not match \`questionSchema\`: ${causes.join('; ')}`;
    return [createError('app-schema', context.location, message)];
  });
}

/** Writes the packs to `<contentDirectory>/dist`. Writes nothing if there is an error finding. */
export function buildPacks(contentDirectory: string): {
  outputFiles: OutputFile[];
  findings: Finding[];
} {
  const { content, findings: loadFindings } = loadContent(contentDirectory);
  if (!content) return { outputFiles: [], findings: loadFindings };

  const findings = [
    ...loadFindings,
    ...checkMissingTopics(content),
    ...checkEmptyFreePack(content),
    ...checkIntegrity(content),
    ...checkAppSchema(content),
  ];
  if (findings.some(isError)) return { outputFiles: [], findings };

  const packs = createPacks(content);
  findings.push(...checkPublishedBytes(content, packs));
  return { outputFiles: findings.some(isError) ? [] : writePacks(content, packs), findings };
}
