import { sum } from 'es-toolkit/math/sum';

import { SOFT_HYPHEN } from '../../../domain/content/hyphenation';
import { estimateTextWidth } from './textWidth';

/** Below this mean width in em, wrapped columns are too narrow to read. */
const MIN_MEAN_COLUMN_WIDTH = 6;
/** A cell of up to this width in em counts as one word. */
const MAX_UNWRAPPED_CELL_WIDTH = 4.5;
/** How much wider than its estimate a word can be, in em. */
const ESTIMATE_TOLERANCE = 0.25;

function measureColumns(columns: string[][], splitCell: (cell: string) => string[]): number[] {
  return columns.map(
    (cells) => Math.max(...cells.flatMap(splitCell).map(estimateTextWidth)) + ESTIMATE_TOLERANCE,
  );
}

function splitWords(cell: string): string[] {
  return cell.replaceAll('-', '- ').split(' ');
}

/** Returns widths between `narrow` and `wide` that sum to `totalWidth`. */
function interpolateWidths(narrow: number[], wide: number[], totalWidth: number): number[] {
  const fraction = (totalWidth - sum(narrow)) / (sum(wide) - sum(narrow));
  return narrow.map((width, index) => width + fraction * ((wide[index] ?? width) - width));
}

/**
 * Divides `totalWidth` (in em) among `columns`, which list their hyphenated cells. Cells wrap before
 * words are hyphenated. Returns null if the table does not fit.
 */
export function calculateColumnWidths(columns: string[][], totalWidth: number): number[] | null {
  const cellWidths = measureColumns(columns, (cell) => [cell]);
  const spareWidth = totalWidth - sum(cellWidths);
  if (spareWidth >= 0) return cellWidths.map((width) => width + spareWidth / columns.length);
  if (totalWidth < columns.length * MIN_MEAN_COLUMN_WIDTH) return null;

  const wordWidths = measureColumns(columns, (cell) =>
    estimateTextWidth(cell) <= MAX_UNWRAPPED_CELL_WIDTH ? [cell] : splitWords(cell),
  );
  if (sum(wordWidths) <= totalWidth) return interpolateWidths(wordWidths, cellWidths, totalWidth);

  const partWidths = measureColumns(columns, (cell) =>
    splitWords(cell.replaceAll(SOFT_HYPHEN, '-')),
  );
  return sum(partWidths) <= totalWidth
    ? interpolateWidths(partWidths, wordWidths, totalWidth)
    : null;
}
