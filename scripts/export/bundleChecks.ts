import type { Question } from '../../src/schemas/question';

export interface Bundle {
  bytecode: Buffer;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

export type QuestionTexts = Pick<Question, 'id' | 'free' | 'stem' | 'explanation'>;

/** Hermes stores an ASCII string with one byte per character, and any other string as UTF-16. */
function containsString(bytecode: Buffer, text: string): boolean {
  const isAscii = /^\p{ASCII}*$/u.test(text);
  return bytecode.includes(Buffer.from(text, isAscii ? 'ascii' : 'utf16le'));
}

function findForbiddenModules({ modulePaths }: Bundle): string[] {
  return modulePaths
    .filter((modulePath) => /^(dev|test)\//.test(modulePath))
    .map((modulePath) => `contains the module ${modulePath}`);
}

function findPaidQuestions({ bytecode }: Bundle, questions: QuestionTexts[]): string[] {
  // A generic stem can also be part of a free question.
  const freeStems = questions.filter(({ free }) => free).map(({ stem }) => stem);
  const isLeaked = (text: string): boolean =>
    !freeStems.some((stem) => stem.includes(text)) && containsString(bytecode, text);
  return questions
    .filter(({ free, stem, explanation }) => !free && [stem, explanation].some(isLeaked))
    .map(({ id }) => `contains the text of paid question ${id}`);
}

/** A positive control: after a format change, the other checks would pass by finding nothing. */
function findMissingContent(bundle: Bundle, questions: QuestionTexts[]): string[] {
  const problems = questions
    .filter(({ free, explanation }) => free && !containsString(bundle.bytecode, explanation))
    .map(({ id }) => `lacks the text of free question ${id}`);
  if (!bundle.modulePaths.includes('index.ts')) problems.push('lacks the module index.ts');
  return problems;
}

/** Returns one message per reason not to ship `bundle`. `questions` are those of the full pack. */
export function findBundleProblems(bundle: Bundle, questions: QuestionTexts[]): string[] {
  return [
    ...findForbiddenModules(bundle),
    ...findPaidQuestions(bundle, questions),
    ...findMissingContent(bundle, questions),
  ];
}
