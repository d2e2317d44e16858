import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY_OPTION, runCommand } from './command';
import { publishVersion } from './published/publishVersion';

runCommand(() => {
  const { values } = parseArgs({ options: { 'content-directory': CONTENT_DIRECTORY_OPTION } });
  const { file, findings } = publishVersion(values['content-directory']);
  if (file !== null) console.log(`Wrote ${file}`);
  return findings;
});
