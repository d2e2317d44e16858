import { createError, type Finding } from '../finding';
import type { LoadedTopic } from '../source/content';
import { listTopicSummaryTexts } from '../source/listTexts';
import { countWords } from '../text/words';
import { checkRange } from './checkRange';

const POINT_COUNT = { min: 6, max: 10 };
const WORD_COUNT = { min: 150, max: 300 };
const LEAD_IN = /^[^:]{1,60}: \S/;

export function checkSummarySize({ summary, locate }: LoadedTopic): Finding[] {
  return [
    ...checkRange({
      rule: 'summary-point-count',
      location: locate('summary'),
      label: 'Summary point count',
      actual: summary.length,
      expected: POINT_COUNT,
    }),
    ...checkRange({
      rule: 'summary-length',
      location: locate('summary'),
      label: 'Summary word count',
      actual: countWords(summary.join(' ')),
      expected: WORD_COUNT,
    }),
  ];
}

export function checkSummaryLeadIns(topic: LoadedTopic): Finding[] {
  const message = 'Expected a lead-in term of at most 60 characters, followed by a colon';
  return listTopicSummaryTexts(topic)
    .filter(({ text }) => !LEAD_IN.test(text))
    .map(({ location }) => createError('summary-lead-in', location, message));
}
