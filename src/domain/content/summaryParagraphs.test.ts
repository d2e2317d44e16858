import { fullPack } from '../../../test/realPacks';
import { splitSummaryParagraphs } from './summaryParagraphs';

const LONG_SUBSECTION = `${'Es gilt eine Regel. '.repeat(8)}So ist es (Abs. 1 und 2).`;

test('a new paragraph starts after a long subsection', () => {
  expect(splitSummaryParagraphs(`${LONG_SUBSECTION} Mehr nicht (Abs. 3).`)).toEqual([
    LONG_SUBSECTION,
    'Mehr nicht (Abs. 3).',
  ]);
});

test('a sentence that refers back stays with its subsection', () => {
  expect(splitSummaryParagraphs(`${LONG_SUBSECTION} Dazu gehört mehr.`)).toHaveLength(1);
});

test('short subsections share a paragraph', () => {
  expect(splitSummaryParagraphs('Erstens (Abs. 1). Zweitens (Abs. 2).')).toHaveLength(1);
});

test('the paragraphs of every summary hold its whole text', () => {
  const summaries = fullPack.legalSummaries.map(({ summary }) => summary);

  expect(summaries.map((summary) => splitSummaryParagraphs(summary).join(' '))).toEqual(summaries);
});
