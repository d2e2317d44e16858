import type { Mark, RichText } from '../../../src/schemas/richText';

const EMPHASIS_DELIMITER = '**';

export function stripEmphasis(source: string): string {
  return source.replaceAll(EMPHASIS_DELIMITER, '');
}

/** Requires pairs of delimiters around a text that neither starts nor ends with whitespace. */
export function hasBalancedEmphasis(source: string): boolean {
  const parts = source.split(EMPHASIS_DELIMITER);
  const emphasizedParts = parts.filter((_part, index) => index % 2 === 1);
  return (
    parts.length % 2 === 1 && emphasizedParts.every((part) => part !== '' && part === part.trim())
  );
}

/** Replaces each `**…**` of `source` with a mark. */
export function parseEmphasis(source: string): RichText {
  const marks: Mark[] = [];
  let text = '';
  for (const [index, part] of source.split(EMPHASIS_DELIMITER).entries()) {
    const isEmphasized = index % 2 === 1 && part !== '';
    if (isEmphasized) marks.push({ start: text.length, end: text.length + part.length });
    text += part;
  }
  return { text, marks };
}
