import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY_OPTION, runCommand, TOPIC_OPTION } from './command';
import { listCitationLists } from './source/citations';
import { loadContent } from './source/loadContent';
import { checkCitedProvisions } from './statutes/citedProvisions';
import { checkCopiedText } from './statutes/copiedText';
import { loadStatutes } from './statutes/loadStatutes';

const USAGE = 'npm run content:verify-citations -- <xml directory> [--topic <topic ID>]...';

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'content-directory': CONTENT_DIRECTORY_OPTION, topic: TOPIC_OPTION },
  });
  const [xmlDirectory] = positionals;
  if (xmlDirectory === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 positional argument, got ${positionals.length}. Usage: ${USAGE}`);
  }
  const { content, findings } = loadContent(values['content-directory'], values.topic);
  if (!content) return findings;

  const statutes = loadStatutes(xmlDirectory);
  const citations = listCitationLists(content).flatMap((list) => list.citations);
  console.log(`Citations: ${citations.length}, statutes: ${statutes.size}`);
  return [
    ...findings,
    ...checkCitedProvisions(content, statutes),
    ...checkCopiedText(content, statutes),
  ];
});
