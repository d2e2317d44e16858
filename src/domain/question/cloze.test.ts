import { createQuestion } from '../../../test/packFixture';
import { getGapContext, parseClozeLines } from './cloze';

const parseText = (text) =>
  parseClozeLines(createQuestion({ type: 'CLOZE', stem: `Prompt\n${text}` }));

test('punctuation stays attached to its gap', () => {
  expect(parseText('Es gilt „{{term}}“. Ende')).toEqual([
    [
      { kind: 'text', text: 'Es gilt' },
      { kind: 'gap', gapIndex: 1, prefix: '„', suffix: '“.' },
      { kind: 'text', text: 'Ende' },
    ],
  ]);
});

test('two gaps in one word are both found', () => {
  expect(parseText('{{hours}}:{{term}}')[0].map((segment) => segment.gapIndex)).toEqual([0, 1]);
});

test('each line of a matching task is separate', () => {
  expect(parseText('A: {{hours}}\n\nB: {{term}}')).toHaveLength(2);
});

test('the context of a gap is its line, with only that gap as a blank', () => {
  expect(getGapContext(createQuestion({ type: 'CLOZE' }), 'term')).toBe(
    'Es gelten … Stunden bis zur _____ bei der ….',
  );
});
