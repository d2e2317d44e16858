import { createError, type Finding } from '../finding';
import {
  type Content,
  listQuestions,
  listScenarios,
  type LoadedTopic,
  type QuestionContext,
} from '../source/content';
import { countWords } from '../text/words';
import { checkRange } from './checkRange';

const WORD_COUNTS = {
  new: { min: 20, max: 60 },
  published: { max: 90 },
  CROSS: { min: 40, max: 150 },
};
const QUESTIONS_PER_SCENARIO = { min: 3, max: 5 };

/** A scenario counts as published if one of its questions is. */
export function checkScenarioLengths({ topics, manifests }: Content): Finding[] {
  const publishedIds = new Set(manifests.flatMap(({ questions }) => Object.keys(questions)));
  return topics.flatMap((topic) =>
    listScenarios(topic).flatMap(({ text, questions, location }) => {
      const status = questions.some(({ id }) => publishedIds.has(id)) ? 'published' : 'new';
      const category = topic.blueprint.field === 'CROSS' ? 'CROSS' : status;
      return checkRange({
        rule: 'scenario-length',
        location,
        label: `Word count of a ${category} scenario`,
        actual: countWords(text),
        expected: WORD_COUNTS[category],
      });
    }),
  );
}

export function checkUnusedScenarios(topic: LoadedTopic): Finding[] {
  return listScenarios(topic)
    .filter(({ questions }) => questions.length === 0)
    .map(({ key, location }) =>
      createError('unused-scenario', location, `No question uses scenario "${key}"`),
    );
}

export function checkScenarioAdjacency(topic: LoadedTopic): Finding[] {
  const keys = topic.questions.map((question) => question.scenario);
  return listQuestions({ topics: [topic] }).flatMap(
    ({ question: { scenario }, location }, index) => {
      const isFirst = keys.indexOf(scenario) === index;
      if (scenario === undefined || isFirst || keys[index - 1] === scenario) return [];
      const message = `The questions of scenario "${scenario}" are not adjacent`;
      return [createError('scenario-adjacency', location, message)];
    },
  );
}

export function checkCaseSizes({ topics }: Content): Finding[] {
  return topics.flatMap(listScenarios).flatMap(({ questions, location }) =>
    checkRange({
      rule: 'case-size',
      location,
      label: 'Question count',
      actual: questions.length,
      expected: QUESTIONS_PER_SCENARIO,
    }),
  );
}

export function checkCrossFieldScenario({ question, topic, location }: QuestionContext): Finding[] {
  if (topic.blueprint.field !== 'CROSS' || question.scenario !== undefined) return [];
  return [createError('missing-scenario', location, 'A CROSS question requires a scenario')];
}
