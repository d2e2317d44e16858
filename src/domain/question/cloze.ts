import type { Question } from '../../schemas/question';

type ClozeSegment =
  | { kind: 'text'; text: string }
  /** `prefix` and `suffix` are the adjacent characters, which must not wrap away from the gap. */
  | { kind: 'gap'; gapIndex: number; prefix: string; suffix: string };

const GAP_WITH_AFFIXES = /([^\s{}]*\{\{\w+\}\}[^\s{}]*)/;

function parseSegment(source: string, question: Question): ClozeSegment {
  const [prefix = '', gapId, suffix = ''] = source.split(/\{\{|\}\}/);
  if (gapId === undefined) return { kind: 'text', text: source.trim() };
  const gapIndex = question.gaps.findIndex((gap) => gap.id === gapId);
  return { kind: 'gap', gapIndex, prefix, suffix };
}

/** Splits the gap text of a CLOZE stem into lines of segments. */
export function parseClozeLines(question: Question): ClozeSegment[][] {
  const [, ...lines] = question.stem.split(/\n+/);
  return lines.map((line) =>
    line
      .split(GAP_WITH_AFFIXES)
      .filter((source) => source.trim() !== '')
      .map((source) => parseSegment(source, question)),
  );
}

/** Returns the line of the gap `gapId`, with a blank for it and an ellipsis for other gaps. */
export function getGapContext({ stem }: Question, gapId: string): string {
  const marker = `{{${gapId}}}`;
  const line = stem.split('\n').find((text) => text.includes(marker)) ?? '';
  return line.replace(marker, '_____').replace(/\{\{\w+\}\}/g, '…');
}
