import { FIELDS, QUESTION_TYPES } from '../../../src/schemas/question';
import {
  countAllQuestions,
  countFieldQuestions,
  countTypeQuestions,
} from '../figures/countQuestions';
import type { Finding } from '../finding';
import type { Content } from '../source/content';
import { checkRange, createRange, type RangeCheck } from './checkRange';

type Quota = Omit<RangeCheck, 'location'>;

function listFieldQuotas({ topics, blueprint }: Content): Quota[] {
  return FIELDS.flatMap((field) => {
    const counts = countFieldQuestions(topics, field);
    return [
      {
        rule: 'field-quota',
        label: `${field} question count`,
        actual: counts.total,
        expected: createRange(blueprint.fields[field].questionCount),
      },
      {
        rule: 'free-field-quota',
        label: `Free ${field} question count`,
        actual: counts.free,
        expected: createRange(blueprint.fields[field].freeQuestionCount),
      },
    ];
  });
}

function listTypeQuotas({ topics, blueprint }: Content): Quota[] {
  return QUESTION_TYPES.flatMap((type) => {
    const counts = countTypeQuestions(topics, type);
    return [
      {
        rule: 'type-quota',
        label: `${type} question count`,
        actual: counts.total,
        expected: createRange(blueprint.typeCounts[type], blueprint.typeCountTolerance),
      },
      {
        rule: 'free-type-quota',
        label: `Free ${type} question count`,
        actual: counts.free,
        expected: { min: blueprint.minFreeQuestionsPerType },
      },
    ];
  });
}

function listOverallQuotas({ topics, blueprint }: Content): Quota[] {
  const counts = countAllQuestions(topics);
  return [
    {
      rule: 'scenario-quota',
      label: 'Count of questions with a scenario',
      actual: counts.withScenario,
      expected: { min: blueprint.minQuestionsWithScenario },
    },
    {
      rule: 'hard-quota',
      label: 'HARD question count',
      actual: counts.hard,
      expected: blueprint.hardQuestionCount,
    },
  ];
}

export function checkPackQuotas(content: Content): Finding[] {
  const quotas = [
    ...listFieldQuotas(content),
    ...listTypeQuotas(content),
    ...listOverallQuotas(content),
  ];
  return quotas.flatMap((quota) => checkRange({ ...quota, location: { file: content.directory } }));
}
