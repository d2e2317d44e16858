import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY_OPTION, runCommand } from './command';
import { buildPacks } from './pack/buildPacks';

runCommand(() => {
  const { values } = parseArgs({ options: { 'content-directory': CONTENT_DIRECTORY_OPTION } });
  const { outputFiles, findings } = buildPacks(values['content-directory']);
  for (const { file, pack } of outputFiles) {
    console.log(`Wrote ${file} (${pack.questions.length} questions)`);
  }
  return findings;
});
