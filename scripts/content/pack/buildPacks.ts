import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Pack } from '../../../src/schemas/pack';
import { questionSchema } from '../../../src/schemas/question';
import { createError, type Finding, isError } from '../finding';
import { checkEmptyFreePack, checkMissingTopics } from '../rules/completeness';
import { checkIntegrity } from '../rules/integrity';
import { type Content, listQuestions } from '../source/content';
import { loadContent } from '../source/loadContent';
import { createPack } from './createPack';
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

function createOutputFiles(content: Content): OutputFile[] {
  const outputDirectory = path.join(content.directory, 'dist');
  const { version } = content.settings;
  const freePack = createPack(content, 'FREE');
  return [
    { file: path.join(outputDirectory, `free-${version}.json`), pack: freePack },
    { file: path.join(outputDirectory, `full-${version}.json`), pack: createPack(content, 'FULL') },
    // The app imports the free pack under a name that does not depend on the version.
    { file: path.join(outputDirectory, 'bundled.json'), pack: freePack },
  ];
}

function checkAppSchema(content: Content): Finding[] {
  return listQuestions(content).flatMap((context) => {
    const { error } = questionSchema.safeParse(createQuestion(context, content.settings.version));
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

  const outputFiles = createOutputFiles(content);
  for (const { file, pack } of outputFiles) writeFileAtomically(file, serializePack(pack));
  return { outputFiles, findings };
}
