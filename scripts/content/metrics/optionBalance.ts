import { type Content, findScenarioText, listQuestions } from '../source/content';
import type { SourceOption } from '../source/schemas';
import { tokenizeText } from '../text/words';
import { listMultipleChoiceQuestions } from './cueStrategies';
import { WORDING_MARKERS } from './wordingMarkers';

/** Shorter words are mostly function words, which every option shares with its stem. */
const MIN_ECHO_WORD_LENGTH = 8;

function formatCorrectRatio(options: SourceOption[]): string {
  if (options.length === 0) return 'no options';
  const correctCount = options.filter((option) => option.correct).length;
  return `${Math.round((100 * correctCount) / options.length)} % of ${options.length}`;
}

function formatCorrectRatiosByIndex(optionLists: SourceOption[][]): string {
  const length = Math.max(1, ...optionLists.map((options) => options.length));
  const ratios = Array.from({ length }, (_, index) =>
    formatCorrectRatio(optionLists.flatMap((options) => options[index] ?? [])),
  );
  return ratios.join(', ');
}

function listEchoingOptions(content: Content): SourceOption[] {
  return listQuestions(content).flatMap((context) => {
    const { question } = context;
    if (!('options' in question)) return [];
    const scenario = findScenarioText(context) ?? '';
    const promptWords = new Set(tokenizeText(`${scenario} ${question.stem}`));
    return question.options.filter(({ text }) =>
      tokenizeText(text).some(
        (word) => word.length >= MIN_ECHO_WORD_LENGTH && promptWords.has(word),
      ),
    );
  });
}

/** Returns one line per option feature. A ratio far from that of all options indicates a cue. */
export function formatOptionBalance(content: Content): string[] {
  const questions = content.topics
    .flatMap((topic) => topic.questions)
    .filter((question) => 'options' in question);
  const options = questions.flatMap((question) => question.options);
  const optionsByLength = listMultipleChoiceQuestions(content).map((question) =>
    question.options.toSorted((a, b) => b.text.length - a.text.length),
  );
  const statementLists = questions
    .filter((question) => question.type === 'NUMBERS')
    .map((question) => question.options);

  return [
    `Correct ratio of MC and NUMBERS options: ${formatCorrectRatio(options)}`,
    ...WORDING_MARKERS.map(({ name, pattern }) => {
      const markedOptions = options.filter(({ text }) => pattern.test(text));
      return `  with ${name}: ${formatCorrectRatio(markedOptions)}`;
    }),
    `  with a long word of the stem or scenario: ${formatCorrectRatio(listEchoingOptions(content))}`,
    `  MC by length rank, longest first: ${formatCorrectRatiosByIndex(optionsByLength)}`,
    `  NUMBERS by digit: ${formatCorrectRatiosByIndex(statementLists)}`,
  ];
}
