import { createError, type Finding } from '../finding';
import type { LoadedTopic } from '../source/content';
import { locateItems } from '../source/located';

export function checkCorePoints(topic: LoadedTopic): Finding[] {
  if (topic.corePoints.length === 0) {
    return [createError('missing-core-points', topic.locate(), 'Topic has no `corePoints`')];
  }
  const difficulties = new Map(topic.questions.map(({ id, difficulty }) => [id, difficulty]));
  return locateItems(topic, 'corePoints').flatMap(({ point, questions, locate }) => {
    const location = locate('questions');
    const findings = questions
      .filter((id) => !difficulties.has(id))
      .map((id) => createError('unknown-question', location, `"${id}" is not in this topic`));
    if (!questions.some((id) => difficulties.get(id) === 'NORMAL')) {
      findings.push(createError('core-point-level', location, `"${point}" has no NORMAL question`));
    }
    return findings;
  });
}
