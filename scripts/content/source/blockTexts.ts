import type { SourceBlock, SourceDiagram } from './courseSchemas';

interface BlockText {
  text: string;
  /** Relative to the block. */
  path: PropertyKey[];
  /** A title, header or label, which cannot have emphasis. */
  isLabel: boolean;
}

function createBodyText(text: string, ...path: PropertyKey[]): BlockText {
  return { text, path, isLabel: false };
}

function createLabel(text: string, ...path: PropertyKey[]): BlockText {
  return { text, path, isLabel: true };
}

function createLabels(texts: string[] = [], key: string): BlockText[] {
  return texts.map((text, index) => createLabel(text, key, index));
}

function listDiagramTexts({ title, items }: SourceDiagram): BlockText[] {
  const itemTexts = items.flatMap(({ label, text }, index) => [
    createLabel(label, 'items', index, 'label'),
    createBodyText(text, 'items', index, 'text'),
  ]);
  return title === undefined ? itemTexts : [createLabel(title, 'title'), ...itemTexts];
}

export function listBlockTexts(block: SourceBlock): BlockText[] {
  switch (block.kind) {
    case 'paragraph':
    case 'callout':
      return [createBodyText(block.text, 'text')];
    case 'list':
      return block.items.map((text, index) => createBodyText(text, 'items', index));
    case 'table':
      return [
        ...createLabels(block.columns, 'columns'),
        ...block.rows.flatMap((cells, rowIndex) =>
          cells.map((text, columnIndex) => createBodyText(text, 'rows', rowIndex, columnIndex)),
        ),
      ];
    case 'matrix':
      return [
        ...createLabels(block.columns, 'columns'),
        ...createLabels(block.rows, 'rows'),
        ...listDiagramTexts(block),
      ];
    default:
      return listDiagramTexts(block);
  }
}
