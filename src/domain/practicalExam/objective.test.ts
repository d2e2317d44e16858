import { LEARNING_DOMAINS } from '../../schemas/practicalExam';
import {
  findUnobservableVerb,
  formatObjective,
  proposeVerbs,
  replaceUnobservableVerb,
} from './objective';

test.each([
  ['den Messschieber kennen', 'kennen'],
  ['Kennt die Regeln.', 'Kennt'],
  ['das Lager kennen lernen', 'kennen lernen'],
  ['WISSEN, wie man misst', 'WISSEN'],
  ['weiß wie man misst', 'weiß'],
  ['die Rechnung prüfen und verstehen!', 'verstehen'],
])('"%s" has the unobservable verb "%s"', (behavior, expectedVerb) => {
  expect(findUnobservableVerb(behavior)).toBe(expectedVerb);
});

test.each([
  'Fehler erkennen und markieren',
  'die Wand weiß streichen',
  'gewissenhaft prüfen',
  'Pakete kennzeichnen',
  'ihr Wissen in einer Tabelle darstellen',
])('"%s" has no unobservable verb', (behavior) => {
  expect(findUnobservableVerb(behavior)).toBeUndefined();
});

test('a replacement changes only the verb', () => {
  expect(replaceUnobservableVerb('Fehler erkennen und Ursachen kennen', 'nennen')).toBe(
    'Fehler erkennen und Ursachen nennen',
  );
});

test.each([...LEARNING_DOMAINS, null])('the verbs proposed for %s are observable', (domain) => {
  expect(proposeVerbs('kennen', domain).filter(findUnobservableVerb)).toEqual([]);
});

test('a verb that would exceed the length limit is not proposed', () => {
  expect(proposeVerbs(' kennen'.padStart(200, 'x'), 'psychomotor')).toEqual(['messen', 'prüfen']);
});

test.each([
  'drei Maße messen',
  ' drei  Maße\nmessen. ',
  'Der Azubi kann drei Maße messen.',
  'Der/die Auszubildende soll drei Maße messen',
  'Sie kann drei Maße messen',
  'kann drei Maße messen',
  'drei Maße messen können.',
])('the behaviour %j gives the clean sentence', (behavior) => {
  expect(formatObjective({ condition: 'ohne Hilfe ', standard: 'in 2 Min.', behavior })).toBe(
    'Die oder der Auszubildende kann ohne Hilfe in 2 Min. drei Maße messen.',
  );
});

test.each([
  'erklären, wie Unfälle vermieden werden können',
  'drei Fehler nennen, die beim Messen auftreten können',
  'erklären wie Kunden reklamieren können',
])('the subordinate clause of %j keeps its verb', (behavior) => {
  expect(formatObjective({ condition: '', standard: '', behavior })).toBe(
    `Die oder der Auszubildende kann ${behavior}.`,
  );
});

test('a sentence without a behaviour stays open', () => {
  expect(formatObjective({ condition: 'ohne Hilfe', standard: '', behavior: '' })).toBe(
    'Die oder der Auszubildende kann ohne Hilfe …',
  );
});
