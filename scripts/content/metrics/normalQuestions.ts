import { median } from 'es-toolkit/math/median';

import {
  type Content,
  findScenarioText,
  getFilledStem,
  isCoreQuestion,
  listAnswerTexts,
  listQuestions,
  type QuestionContext,
} from '../source/content';
import { countWords } from '../text/words';

function listNormalQuestions(content: Content): QuestionContext[] {
  return listQuestions(content).filter(({ question }) => question.difficulty === 'NORMAL');
}

/** Counts the words of the scenario, the stem and the options. A gap counts as its answer. */
function countQuestionWords(context: QuestionContext): number {
  const { question } = context;
  const optionTexts = question.type === 'CLOZE' ? [] : listAnswerTexts(question);
  return countWords([findScenarioText(context), getFilledStem(question), ...optionTexts].join(' '));
}

/** Returns 0 if there is no NORMAL question. */
export function calculateNormalMedianWordCount(content: Content): number {
  const wordCounts = listNormalQuestions(content).map(countQuestionWords);
  return wordCounts.length === 0 ? 0 : median(wordCounts);
}

/** Returns the ratio of NORMAL questions that a core point lists; 1 if there is none. */
export function calculateNormalCoreRatio(content: Content): number {
  const contexts = listNormalQuestions(content);
  return contexts.length === 0 ? 1 : contexts.filter(isCoreQuestion).length / contexts.length;
}
