import type { Pack, Topic } from '../../../src/schemas/pack';
import type { Question } from '../../../src/schemas/question';
import { type Content, listQuestions } from '../source/content';
import { createLegalSummaries } from './createLegalSummaries';
import { createQuestion } from './createQuestion';
import { listHyphenatedWords } from './listHyphenatedWords';

function createTopics(content: Content, questions: Question[]): Topic[] {
  const usedTopicIds = new Set(questions.map((question) => question.topic));
  return content.topics.map((topic) => {
    const { id, field, title } = topic.blueprint;
    return {
      id,
      field,
      title,
      fullQuestionCount: topic.questions.length,
      summary: usedTopicIds.has(id) ? topic.summary : [],
    };
  });
}

export function createPack(content: Content, tier: Pack['tier']): Pack {
  const { version, legalReferenceDate } = content.settings;
  const questions = listQuestions(content)
    .map((context) => createQuestion(context, version))
    .filter((question) => tier === 'FULL' || question.free);
  const pack = {
    version,
    tier,
    legalReferenceDate,
    questions,
    topics: createTopics(content, questions),
    legalSummaries: createLegalSummaries(content.laws, questions),
  };
  // Otherwise the `n` of an escaped line break would join the following word.
  const packText = JSON.stringify(pack).replaceAll('\\n', ' ');
  return { ...pack, hyphenatedWords: listHyphenatedWords(packText) };
}
