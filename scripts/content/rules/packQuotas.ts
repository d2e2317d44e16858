import { FIELDS, QUESTION_TYPES } from '../../../src/schemas/question';
import {
  countAllQuestions,
  countFieldQuestions,
  countLevelQuestions,
  countTypeQuestions,
} from '../metrics/countQuestions';
import type { Finding } from '../finding';
import type { Content } from '../source/content';
import { listKeyFigures, listTerms } from '../source/course';
import { checkRange, createRange, type RangeCheck } from './checkRange';

function listFieldQuotas({ topics, blueprint }: Content): RangeCheck[] {
  return FIELDS.flatMap((field) => {
    const counts = countFieldQuestions(topics, field);
    return [
      {
        rule: 'field-quota',
        location: blueprint.locate('fields', field),
        label: `${field} question count`,
        actual: counts.total,
        expected: createRange(blueprint.fields[field].questionCount),
      },
      {
        rule: 'free-field-quota',
        location: blueprint.locate('fields', field),
        label: `Free ${field} question count`,
        actual: counts.free,
        expected: createRange(blueprint.fields[field].freeQuestionCount),
      },
    ];
  });
}

function listTypeQuotas({ topics, blueprint }: Content): RangeCheck[] {
  return QUESTION_TYPES.flatMap((type) => {
    const counts = countTypeQuestions(topics, type);
    return [
      {
        rule: 'type-quota',
        location: blueprint.locate('typeCounts', type),
        label: `${type} question count`,
        actual: counts.total,
        expected: createRange(blueprint.typeCounts[type], blueprint.typeCountTolerance),
      },
      {
        rule: 'free-type-quota',
        location: blueprint.locate('minFreeQuestionsPerType'),
        label: `Free ${type} question count`,
        actual: counts.free,
        expected: { min: blueprint.minFreeQuestionsPerType },
      },
    ];
  });
}

function listLevelQuotas({ topics, blueprint }: Content): RangeCheck[] {
  return blueprint.levelCounts.map(({ level, min, max }, index) => ({
    rule: 'level-quota',
    location: blueprint.locate('levelCounts', index),
    label: `Level ${level} question count`,
    actual: countLevelQuestions(topics, level).total,
    expected: { min, max },
  }));
}

function listMinimumQuotas(content: Content): RangeCheck[] {
  const { topics, blueprint, examinerQuestions, exampleConcepts } = content;
  const quotas = [
    ['scenario-quota', 'minQuestionsWithScenario', countAllQuestions(topics).withScenario],
    ['term-quota', 'minGlossaryTerms', listTerms(content).length],
    ['key-figure-quota', 'minKeyFigures', listKeyFigures(content).length],
    ['examiner-question-quota', 'minExaminerQuestions', examinerQuestions.length],
    ['example-quota', 'minExampleConcepts', exampleConcepts.length],
  ] as const;
  return quotas.map(([rule, key, actual]) => ({
    rule,
    location: blueprint.locate(key),
    label: `Count for \`${key}\``,
    actual,
    expected: { min: blueprint[key] },
  }));
}

export function checkPackQuotas(content: Content): Finding[] {
  return [
    ...listFieldQuotas(content),
    ...listTypeQuotas(content),
    ...listLevelQuotas(content),
    ...listMinimumQuotas(content),
  ].flatMap(checkRange);
}
