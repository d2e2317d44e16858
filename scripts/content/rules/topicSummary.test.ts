import { createSummary } from '../testing/factories';
import { listTopicViolations } from '../testing/violatedRules';

test('rejects a summary of 5 points', () => {
  const summary = createSummary(5, 30);

  expect(listTopicViolations({ summary })).toEqual(['summary-point-count']);
});

test('rejects a summary of fewer than 150 words', () => {
  const summary = createSummary(6, 24);

  expect(listTopicViolations({ summary })).toEqual(['summary-length']);
});

test('rejects a summary of more than 300 words', () => {
  const summary = createSummary(7, 43);

  expect(listTopicViolations({ summary })).toEqual(['summary-length']);
});

test('rejects a point without a lead-in term', () => {
  const summary = [...createSummary(6, 25), 'Die Probezeit ist Pflicht.'];

  expect(listTopicViolations({ summary })).toEqual(['summary-lead-in']);
});
