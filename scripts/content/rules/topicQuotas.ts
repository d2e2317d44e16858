import type { Finding } from '../finding';
import { type Content, listAnswerTexts } from '../source/content';
import type { SourceQuestion } from '../source/schemas';
import { checkRange, createRange } from './checkRange';

function containsKeyword(question: SourceQuestion, keywords: string[]): boolean {
  const { stem, explanation, legalRefs } = question;
  const text = [stem, ...listAnswerTexts(question), explanation, ...legalRefs].join(' ');
  return keywords.some((keyword) => text.toLowerCase().includes(keyword.toLowerCase()));
}

export function checkTopicQuotas({ topics, blueprint }: Content): Finding[] {
  return topics.flatMap((topic) =>
    checkRange({
      rule: 'topic-quota',
      location: topic.locate('questions'),
      label: 'Question count',
      actual: topic.questions.length,
      expected: createRange(topic.blueprint.questionCount, blueprint.topicCountTolerance),
    }),
  );
}

export function checkSubjectQuotas({ topics, blueprint }: Content): Finding[] {
  return topics.flatMap((topic) =>
    (topic.blueprint.subjects ?? []).flatMap((keywords) =>
      checkRange({
        rule: 'subject-quota',
        location: topic.locate('questions'),
        label: `Count of questions that contain "${keywords.join('" or "')}"`,
        actual: topic.questions.filter((question) => containsKeyword(question, keywords)).length,
        expected: { min: blueprint.minQuestionsPerSubject },
      }),
    ),
  );
}
