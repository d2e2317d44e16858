import type { Finding } from '../finding';
import {
  calculateNormalCoreRatio,
  calculateNormalMedianWordCount,
} from '../metrics/normalQuestions';
import type { Content } from '../source/content';
import { checkRange } from './checkRange';

export function checkNormalQuestions(content: Content): Finding[] {
  const { blueprint } = content;
  return [
    ...checkRange({
      rule: 'normal-length',
      location: blueprint.locate('maxNormalMedianWordCount'),
      label: 'Median word count of NORMAL questions',
      actual: calculateNormalMedianWordCount(content),
      expected: { max: blueprint.maxNormalMedianWordCount },
    }),
    ...checkRange({
      rule: 'core-quota',
      location: blueprint.locate('minNormalCorePercentage'),
      label: 'Percentage of NORMAL questions under a core point',
      actual: Number((calculateNormalCoreRatio(content) * 100).toFixed(2)),
      expected: { min: blueprint.minNormalCorePercentage },
    }),
  ];
}
