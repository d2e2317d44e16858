import type { Mark, RichText } from '../../schemas/richText';

const PARAGRAPH_SEPARATOR = '\n\n';

export interface TextSegment {
  text: string;
  mark?: Mark;
}

/** Splits a text at the edges of its marks. */
export function splitSegments({ text, marks }: RichText): TextSegment[] {
  const segments: TextSegment[] = marks.flatMap((mark, index) => [
    { text: text.slice(marks[index - 1]?.end ?? 0, mark.start) },
    { text: text.slice(mark.start, mark.end), mark },
  ]);
  segments.push({ text: text.slice(marks[marks.length - 1]?.end ?? 0) });
  return segments.filter((segment) => segment.text !== '');
}

/** Splits a text at its blank lines. The marks of each paragraph are relative to its start. */
export function splitParagraphs({ text, marks }: RichText): RichText[] {
  let nextOffset = 0;
  return text.split(PARAGRAPH_SEPARATOR).map((paragraph) => {
    const offset = nextOffset;
    nextOffset += paragraph.length + PARAGRAPH_SEPARATOR.length;
    return {
      text: paragraph,
      marks: marks
        .filter(({ start, end }) => start >= offset && end <= offset + paragraph.length)
        .map((mark) => ({ ...mark, start: mark.start - offset, end: mark.end - offset })),
    };
  });
}
