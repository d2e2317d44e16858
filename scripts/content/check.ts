import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY_OPTION, runCommand, TOPIC_OPTION } from './command';
import { formatFigures, formatSolvedQuestions } from './figures/formatFigures';
import { checkPack, checkTopics } from './rules/checkContent';
import { loadContent } from './source/loadContent';

runCommand(() => {
  const { values } = parseArgs({
    options: { 'content-directory': CONTENT_DIRECTORY_OPTION, topic: TOPIC_OPTION },
  });
  const { content, findings } = loadContent(values['content-directory'], values.topic);
  if (!content) return findings;

  console.log(formatFigures(content));
  if (!values.topic) return [...findings, ...checkTopics(content), ...checkPack(content)];

  console.log(formatSolvedQuestions(content));
  return [...findings, ...checkTopics(content)];
});
