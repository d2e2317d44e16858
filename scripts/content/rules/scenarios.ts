import { createError, type Finding } from '../finding';
import type { LoadedTopic, QuestionContext } from '../source/content';
import { listScenarioTexts } from '../source/listTexts';
import { countWords } from '../text/words';
import { checkRange } from './checkRange';

const SCENARIO_WORD_COUNT = { min: 40, max: 150 };
const CROSS_SCENARIO_WORD_COUNT = { min: 100, max: 250 };

export function checkScenarioLengths(topic: LoadedTopic): Finding[] {
  const isCrossField = topic.blueprint.field === 'CROSS';
  return listScenarioTexts(topic).flatMap(({ text, location }) =>
    checkRange({
      rule: 'scenario-length',
      location,
      label: 'Scenario word count',
      actual: countWords(text),
      expected: isCrossField ? CROSS_SCENARIO_WORD_COUNT : SCENARIO_WORD_COUNT,
    }),
  );
}

export function checkUnusedScenarios({ file, scenarios, questions }: LoadedTopic): Finding[] {
  return Object.keys(scenarios)
    .filter((key) => !questions.some((question) => question.scenario === key))
    .map((key) => createError('unused-scenario', { file }, `No question uses scenario "${key}"`));
}

export function checkCrossFieldScenario({ question, topic, location }: QuestionContext): Finding[] {
  if (topic.blueprint.field !== 'CROSS' || question.scenario !== undefined) return [];
  return [createError('missing-scenario', location, 'A CROSS question requires a scenario')];
}
