import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY_OPTION, runCommand, TOPIC_OPTION } from './command';
import { formatLessonSizes, formatMetrics, formatSolvedQuestions } from './metrics/formatMetrics';
import { checkPack, checkSelection, checkTopics } from './rules/checkContent';
import { loadContent } from './source/loadContent';

runCommand(() => {
  const { values } = parseArgs({
    options: { 'content-directory': CONTENT_DIRECTORY_OPTION, topic: TOPIC_OPTION },
  });
  const { content, findings } = loadContent(values['content-directory'], values.topic);
  if (!content) return findings;

  console.log(formatMetrics(content));
  if (!values.topic) return [...findings, ...checkTopics(content), ...checkPack(content)];

  if (content.topics.length > 0) console.log(formatSolvedQuestions(content));
  console.log(formatLessonSizes(content));
  return [...findings, ...checkTopics(content), ...checkSelection(content)];
});
