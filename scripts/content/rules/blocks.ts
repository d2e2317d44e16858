import { createError, type Finding } from '../finding';
import type { SourceBlock, SourceDiagram, SourceTable } from '../source/courseSchemas';
import { listBlockTexts } from '../source/blockTexts';
import type { Located } from '../source/located';
import { stripEmphasis } from '../text/emphasis';
import { checkCharacterCount, checkItemCount, checkWordCount, createRange } from './checkRange';

const MAX_PARAGRAPH_WORD_COUNT = 50;
const LIST_ITEM_COUNT = { min: 2, max: 7 };
const COLUMN_COUNT = { min: 2, max: 3 };
const ROW_COUNT = { min: 2, max: 7 };
const MAX_CELL_LENGTH = { twoColumns: 110, threeColumns: 45 };
const MAX_DIAGRAM_TITLE_LENGTH = 40;
const MAX_AXIS_LABEL_LENGTH = 24;

const DIAGRAM_LIMITS = {
  steps: { itemCount: { min: 3, max: 7 }, labelLength: 40, wordCount: 30 },
  cycle: { itemCount: { min: 3, max: 6 }, labelLength: 15, wordCount: 30 },
  pyramid: { itemCount: { min: 3, max: 6 }, labelLength: 26, wordCount: 20 },
  matrix: { itemCount: { min: 4, max: 4 }, labelLength: 22, wordCount: 16 },
  timeline: { itemCount: { min: 3, max: 7 }, labelLength: 26, wordCount: 25 },
};

function checkTable(table: Located<SourceTable>): Finding[] {
  const { columns, rows, locate } = table;
  const maxLength = columns.length > 2 ? MAX_CELL_LENGTH.threeColumns : MAX_CELL_LENGTH.twoColumns;
  const findings = [
    ...checkItemCount('column-count', locate('columns'), columns, COLUMN_COUNT),
    ...checkItemCount('row-count', locate('rows'), rows, ROW_COUNT),
    ...rows.flatMap((cells, index) =>
      checkItemCount('cell-count', locate('rows', index), cells, createRange(columns.length)),
    ),
    ...listBlockTexts(table).flatMap(({ text, path }) =>
      checkCharacterCount('cell-length', locate(...path), stripEmphasis(text), maxLength),
    ),
  ];
  if (columns.slice(1).includes('')) {
    findings.push(
      createError('empty-header', locate('columns'), 'Only the first header may be empty'),
    );
  }
  return findings;
}

function checkAxisLabels(diagram: Located<SourceDiagram>): Finding[] {
  if (diagram.kind !== 'matrix') return [];
  return (['columns', 'rows'] as const).flatMap((axis) =>
    (diagram[axis] ?? []).flatMap((label) =>
      checkCharacterCount('axis-label-length', diagram.locate(axis), label, MAX_AXIS_LABEL_LENGTH),
    ),
  );
}

function checkTimelineMinutes(diagram: Located<SourceDiagram>): Finding[] {
  if (diagram.kind !== 'timeline') return [];
  const count = diagram.items.filter(({ minutes }) => minutes !== undefined).length;
  if (count === 0 || count === diagram.items.length) return [];
  const message = `${count} of ${diagram.items.length} items have \`minutes\`, expected all or none`;
  return [createError('timeline-minutes', diagram.locate(), message)];
}

function checkDiagram(diagram: Located<SourceDiagram>): Finding[] {
  const { kind, title = '', items, locate } = diagram;
  const { itemCount, labelLength, wordCount } = DIAGRAM_LIMITS[kind];
  return [
    ...checkCharacterCount('title-length', locate('title'), title, MAX_DIAGRAM_TITLE_LENGTH),
    ...checkItemCount('diagram-item-count', locate('items'), items, itemCount),
    ...items.flatMap(({ label, text }, index) => [
      ...checkCharacterCount('diagram-label-length', locate('items', index), label, labelLength),
      ...checkWordCount('diagram-text-length', locate('items', index, 'text'), text, wordCount),
    ]),
    ...checkAxisLabels(diagram),
    ...checkTimelineMinutes(diagram),
  ];
}

export function isTableOrDiagram({ kind }: SourceBlock): boolean {
  return kind === 'table' || kind in DIAGRAM_LIMITS;
}

export function checkBlock(block: Located<SourceBlock>): Finding[] {
  switch (block.kind) {
    case 'paragraph':
    case 'callout':
      return checkWordCount(
        'paragraph-length',
        block.locate('text'),
        block.text,
        MAX_PARAGRAPH_WORD_COUNT,
      );
    case 'list':
      return checkItemCount('list-item-count', block.locate(), block.items, LIST_ITEM_COUNT);
    case 'table':
      return checkTable(block);
    default:
      return checkDiagram(block);
  }
}
