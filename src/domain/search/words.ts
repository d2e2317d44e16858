const LETTERS = 'A-Za-zÀ-ÖØ-öø-ÿẞ';
const WORD_PATTERN = new RegExp(`[${LETTERS}]+|\\d+`, 'g');
/** Words that hyphens join, or a single word. */
export const HYPHENATED_WORDS_PATTERN = new RegExp(`[${LETTERS}\\d][${LETTERS}\\d-]*`, 'g');

/** Lacks 1, since "ein" is mostly the article. */
const NUMBER_WORDS = new Map(
  'zwei drei vier funf sechs sieben acht neun zehn elf zwolf'
    .split(' ')
    .map((word, index) => [String(index + 2), word]),
);

/** Captures at least four letters, followed by any inflectional endings. */
const STEM_PATTERN = /^(.{4,}?)(?:erin|e[mr]|[enst])*$/;

/** Removes differences in case and accents: `Kündigung`, `kuendigung` and `kundigung` are equal. */
function foldWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replace(/[aeq]ue|([aou])e/g, (letters, vowel?: string) => vowel ?? letters);
}

const FILLER_WORDS = new Set(
  `der die das den dem des ein eine einen einem einer eines und oder aber auch als ob dass wenn
  ich du er sie es wir ihr man mich mir sich ihm ihn ihnen ihre ihren ihrem ihrer mein meine meinen
  meinem meiner sein seine seinen seinem seiner dies diese dieser dieses diesen diesem
  ab am an auf aus bei beim bis durch für im in ins mit nach pro über um vom von vor zu zum zur
  zwischen laut gemäß gem vs bzw was wer wen wem wie wieviel wieviele wo wann warum wieso weshalb wozu wofür welche
  welcher welches welchen welchem ist sind bin war wird werden wurde hat haben habe kann können darf
  dürfen muss müssen soll sollen sollte will möchte gibt gilt gelten geht steht stehen kommt gehört
  macht machen mache tun bekommt bekommen bekomme kriegt kriegen braucht brauche brauchen passiert
  bedeutet heißt versteht erkläre erklär bitte denn eigentlich genau mal noch nur so da dann alles
  definition bedeutung unterschied unterschiede`
    .split(/\s+/)
    .map(foldWord),
);

/** Removes what keyboards and pasted text add invisibly, and the gender ending of `Ausbilder*in`. */
export function cleanQuery(query: string): string {
  return query
    .normalize('NFKC')
    .replace(/[\u00ad\u200b]/g, '')
    .replace(/[*:_/]-?in(nen)?\b/g, '');
}

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(foldWord(word));
}

/** Returns the stem of `words` written as one: `4 Stufen Methode` equals `Vierstufenmethoden`. */
export function getJoinedStem(words: string[]): string {
  const joinedWord = words.map((word) => NUMBER_WORDS.get(word) ?? word).join('');
  return foldWord(joinedWord).replace(STEM_PATTERN, '$1');
}

/** Returns the form that the spellings and inflections of `word` share. */
export function getStem(word: string): string {
  return getJoinedStem([word]);
}
