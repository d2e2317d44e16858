import { normalizeText } from './text';

/** Spelled as `normalizeText` returns them. The index is the value. */
const WORDS_BELOW_20 = (
  'null ein zwei drei vier fuenf sechs sieben acht neun zehn elf zwoelf ' +
  'dreizehn vierzehn fuenfzehn sechzehn siebzehn achtzehn neunzehn'
).split(' ');
const TENS_FROM_20 = 'zwanzig dreissig vierzig fuenfzig sechzig siebzig achtzig neunzig'.split(' ');
const MULTIPLIERS = [
  { word: 'tausend', value: 1000 },
  { word: 'hundert', value: 100 },
];

/** "4200", "04", "4.200" or "4 200"; then a fraction, a price's ",-" or an ordinal's period. */
const GERMAN_NUMERAL = /^(\d{1,9}|[1-9]\d{0,2}(?:[. ]\d{3}){1,2})(?:,(\d{1,6})|[,.][-–]{0,2})?$/;
/** A period before one or two digits cannot group thousands. */
const DECIMAL_POINT_NUMERAL = /^\d{1,9}\.\d{1,2}$/;
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)$/;

function parseWordBelow100(word: string): number {
  const smallValue = WORDS_BELOW_20.indexOf(word.replace(/^ein(s|e[mnrs]?)$/, 'ein'));
  if (smallValue >= 0) return smallValue;
  const [, onesWord, tensWord = ''] = /^(?:(.+)und)?(.+)$/.exec(word) ?? [];
  const onesIndex = onesWord ? WORDS_BELOW_20.slice(0, 10).indexOf(onesWord) : 0;
  const tensIndex = TENS_FROM_20.indexOf(tensWord);
  return onesIndex < 0 || tensIndex < 0 ? NaN : 20 + 10 * tensIndex + onesIndex;
}

/** Returns NaN if `text` is no number word below one million. */
function parseNumberWord(text: string, multipliers = MULTIPLIERS): number {
  const [multiplier, ...smallerMultipliers] = multipliers;
  if (!multiplier) return parseWordBelow100(text);
  const index = text.indexOf(multiplier.word);
  if (index < 0) return parseNumberWord(text, smallerMultipliers);
  const factorText = text.slice(0, index) || 'ein';
  const restText = text.slice(index + multiplier.word.length).replace(/^und(?=.)/, '') || 'null';
  return (
    parseNumberWord(factorText, smallerMultipliers) * multiplier.value +
    parseNumberWord(restText, smallerMultipliers)
  );
}

/** Returns the value that a German reader takes from `input`, or null if it is no number. */
export function parseGermanNumber(input: string): number | null {
  const text = normalizeText(input);
  const [, integerPart, fraction = '0'] = GERMAN_NUMERAL.exec(text) ?? [];
  if (integerPart) return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  if (DECIMAL_POINT_NUMERAL.test(text)) return Number(text);
  const [, hours, minutes] = CLOCK_TIME.exec(text) ?? [];
  if (hours) return Number(hours) + Number(minutes) / 60;
  const value = parseNumberWord(text);
  return Number.isNaN(value) ? null : value;
}
