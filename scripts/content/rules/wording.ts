import { createError, type Finding } from '../finding';
import { listAnswerTexts, type QuestionContext } from '../source/content';
import { listQuestionTexts } from '../source/listTexts';
import { createWordPattern } from '../text/words';

const OPTION_NOUN = '(?:Antwort(?:möglichkeit|option)?(?:en)?|Option(?:en)?|Aussagen?)';
const COUNT = '(?:beiden|zwei|drei|vier|fünf|[2-5])';

const POSITION_REFERENCE = createWordPattern([
  `${OPTION_NOUN} (?:Nr\\. )?\\(?[a-h1-8]`,
  `(?:die|der|den)(?: beiden)? (?:erste|zweite|dritte|vierte|fünfte|sechste|(?:vor)?letzte|obere|oberste|untere|unterste|obige|vorherige)n? ${OPTION_NOUN}`,
]);

const CATCH_ALL_OPTION = createWordPattern([
  '^(?:alle|keine[rs]?|beide)(?: der)?(?: oben| zuvor| hier)? (?:genannten|aufgeführten|obigen)',
  `^(?:alle|keine|beide)(?: der| dieser)?(?: anderen| übrigen)? ${OPTION_NOUN} (?:ist|sind|trifft|treffen) (?:richtig|falsch|zutreffend|zu)`,
]);

const SEQUENCE_HINT = createWordPattern([
  'zuerst|zunächst|anfangs|danach|daraufhin|anschließend|abschließend|zuletzt|schließlich',
  'als (?:Erstes|Zweites|Nächstes|Letztes)',
  'zum Schluss',
]);

const ANSWER_INSTRUCTION = createWordPattern([
  `welche[nr]? ${COUNT}`,
  `(?:wählen|nennen|markieren) Sie (?:die )?${COUNT}`,
  `${COUNT} (?:richtige |zutreffende )?Antworten`,
  'kreuzen Sie',
  'tragen Sie die Ziffern',
]);

function findMatches(texts: string[], pattern: RegExp): string[] {
  return texts.flatMap((text) => pattern.exec(text)?.[0] ?? []);
}

/** NUMBERS is exempt, because its statements are not shuffled. */
export function checkPositionReferences(context: QuestionContext): Finding[] {
  if (context.question.type === 'NUMBERS') return [];
  const texts = listQuestionTexts(context).map(({ text }) => text);
  return findMatches(texts, POSITION_REFERENCE).map((match) =>
    createError(
      'position-reference',
      context.location,
      `"${match}" refers to a position, but options are shuffled`,
    ),
  );
}

export function checkCatchAllOptions({ question, location }: QuestionContext): Finding[] {
  return findMatches(listAnswerTexts(question), CATCH_ALL_OPTION).map((match) =>
    createError('catch-all-option', location, `"${match}" refers to the other options`),
  );
}

export function checkSequenceHints({ question, location }: QuestionContext): Finding[] {
  if (question.type !== 'ORDER') return [];
  return findMatches(question.items, SEQUENCE_HINT).map((match) =>
    createError('sequence-hint', location, `"${match}" reveals the position of an item`),
  );
}

export function checkAnswerInstruction({ question, location }: QuestionContext): Finding[] {
  if (question.type !== 'MC_MULTI' && question.type !== 'NUMBERS') return [];
  return findMatches([question.stem], ANSWER_INSTRUCTION).map((match) =>
    createError(
      'answer-instruction',
      location,
      `"${match}" states the answer count or input method, which the app adds`,
    ),
  );
}
