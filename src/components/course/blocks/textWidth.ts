const DEFAULT_WIDTH = 0.62;
const CHARACTER_CLASSES = [
  { pattern: /[ijlI.,:; ]/g, width: 0.28 },
  { pattern: /[frt()-]/g, width: 0.41 },
  { pattern: /[aceksvz]/g, width: 0.59 },
  { pattern: /[A-HJ-LN-VX-ZÄÖÜ]/g, width: 0.7 },
  { pattern: /[mwMW%]/g, width: 0.93 },
];

/** Approximates the width of one line in Inter SemiBold, in em. */
export function estimateTextWidth(text: string): number {
  return CHARACTER_CLASSES.reduce(
    (sum, { pattern, width }) => sum + (text.match(pattern)?.length ?? 0) * (width - DEFAULT_WIDTH),
    text.length * DEFAULT_WIDTH,
  );
}
