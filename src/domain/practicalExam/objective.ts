import { CONCEPT_LIMITS, type Concept, type LearningDomain } from '../../schemas/practicalExam';

const UNOBSERVABLE_VERBS = [
  'kennen ?lernen',
  'kenn(?:en|t)',
  // After a determiner, "Wissen" is the noun.
  '(?<!\\b(?:das|ihr|sein) )wissen',
  // Without a following clause, "weiß" is the colour.
  'wei(?:ß|ss)(?=,? (?:wie|was|wo|wann|warum|welche|dass)\\b)',
  'versteh(?:en|t)',
  '(?:er)?lern(?:en|t)',
  'begreif(?:en|t)',
  'beherrsch(?:en|t)',
  'verinnerlich(?:en|t)',
  'nachvollziehen',
];

// `\b` would treat umlauts as word boundaries.
const UNOBSERVABLE_VERB_PATTERN = new RegExp(
  `(?<![a-zäöüß])(?:${UNOBSERVABLE_VERBS.join('|')})(?![a-zäöüß])`,
  'i',
);

const OBSERVABLE_VERBS: Record<LearningDomain | 'any', string[]> = {
  any: ['nennen', 'erklären', 'prüfen', 'anfertigen'],
  cognitive: ['nennen', 'erklären', 'zuordnen', 'prüfen'],
  psychomotor: ['messen', 'einstellen', 'anfertigen', 'prüfen'],
  affective: ['einhalten', 'melden', 'begründen', 'ansprechen'],
};

const SENTENCE_START = 'Die oder der Auszubildende kann';
/** Such as "Der/die Auszubildende kann", "Sie soll" or only "kann". */
const TYPED_SENTENCE_START =
  /^(?:(?:der|die|oder|er|sie|auszubildender?|azubi)[ /]+)*(?:kann|soll) /i;
/** A comma, or a conjunction before which the comma was left out. */
const CLAUSE_START = /,| (?:dass|sodass|damit|ob|wie|was|wo|wann|warum|welche[mnrs]?) /i;

/** Returns the verb as `behavior` spells it. */
export function findUnobservableVerb(behavior: string): string | undefined {
  return UNOBSERVABLE_VERB_PATTERN.exec(behavior)?.[0];
}

export function replaceUnobservableVerb(behavior: string, verb: string): string {
  return behavior.replace(UNOBSERVABLE_VERB_PATTERN, verb);
}

/** Returns the observable verbs with which `behavior` stays within its length limit. */
export function proposeVerbs(behavior: string, learningDomain: LearningDomain | null): string[] {
  return OBSERVABLE_VERBS[learningDomain ?? 'any'].filter(
    (verb) => replaceUnobservableVerb(behavior, verb).length <= CONCEPT_LIMITS.objectivePartLength,
  );
}

function normalizePart(part: string): string {
  const singleLine = part.replace(/\s+/g, ' ').trim();
  return singleLine.replace(TYPED_SENTENCE_START, '');
}

/** Drops a closing "können", which repeats "kann", unless it may end a subordinate clause. */
function normalizeBehavior(behavior: string): string {
  const action = normalizePart(behavior).replace(/[ .!]+$/, '');
  return CLAUSE_START.test(action) ? action : action.replace(/ können$/, '');
}

/** Joins the parts of the Feinlernziel. The sentence ends in an ellipsis while `behavior` is empty. */
export function formatObjective({ condition, standard, behavior }: Concept['objective']): string {
  const action = normalizeBehavior(behavior);
  const parts = [normalizePart(condition), normalizePart(standard), action ? `${action}.` : '…'];
  return [SENTENCE_START, ...parts].filter(Boolean).join(' ');
}
