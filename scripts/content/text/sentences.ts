const ABBREVIATIONS =
  'Abs Art Nr Buchst Dr Prof Co St Std Min Mio Dipl Ing bzw ca etc evtl ggf inkl max mind sog usw vgl';

/** Whitespace between closing punctuation and a capital letter, digit or section sign. */
const CANDIDATE_BOUNDARY = /(?<=[.!?][“)]?)\s+(?=[„(]?[\p{Lu}\d§])/u;

/** An abbreviation, a single letter (`z. B.`) or an ordinal number (`1. August`) with its period. */
const NON_TERMINAL_ENDING = new RegExp(
  `(?<![\\p{L}\\d])(?:${ABBREVIATIONS.replaceAll(' ', '|')}|\\p{L}|\\d{1,2})\\.$`,
  'iu',
);

function splitLine(line: string): string[] {
  const sentences: string[] = [];
  let pendingText = '';
  for (const fragment of line.split(CANDIDATE_BOUNDARY)) {
    pendingText = `${pendingText} ${fragment}`.trim();
    if (NON_TERMINAL_ENDING.test(fragment)) continue;
    sentences.push(pendingText);
    pendingText = '';
  }
  return [...sentences, pendingText].filter((sentence) => sentence !== '');
}

/** Splits German text into sentences. `Intl.Segmenter` would split after `Abs.` and `1.`. */
export function splitSentences(text: string): string[] {
  return text.split('\n').flatMap(splitLine);
}
