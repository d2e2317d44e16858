import { createBlueprintTopic, createChoiceQuestion } from '../testing/factories';
import { listQuestionViolations, listTopicViolations } from '../testing/violatedRules';

test.each(['§§ 20, 22 BBiG', '§22 BBiG', '§ 54a SGB-III', '§ 12 GG', 'Art. 20 BBiG'])(
  'rejects the citation %s',
  (citation) => {
    const question = createChoiceQuestion({ legalRefs: [citation] });

    expect(listQuestionViolations(question)).toEqual(['citation-grammar']);
  },
);

test.each(['§ 22 Abs. 2 Satz 1 Nr. 2 BBiG', '§ 54a SGB III', 'Art. 12 Abs. 1 GG'])(
  'accepts the citation %s',
  (citation) => {
    const question = createChoiceQuestion({ legalRefs: [citation] });

    expect(listQuestionViolations(question)).toEqual([]);
  },
);

test.each([0, 5])('rejects %i citations', (length) => {
  const question = createChoiceQuestion({
    legalRefs: Array.from({ length }, (_, index) => `§ ${index + 1} BBiG`),
  });

  expect(listQuestionViolations(question)).toEqual(['citation-count']);
});

test('rejects a repeated citation', () => {
  const question = createChoiceQuestion({ legalRefs: ['§ 20 BBiG', '§ 20 BBiG'] });

  expect(listQuestionViolations(question)).toEqual(['duplicate-citation']);
});

test('reports a pedagogical question that omits the competence of its topic', () => {
  const blueprint = createBlueprintTopic({ competence: '§ 3 Abs. 3 Nr. 2 AEVO' });
  const questions = [createChoiceQuestion({ legalRefs: ['§ 3 Abs. 1 Nr. 1 AEVO'] })];

  expect(listTopicViolations({ blueprint, questions })).toEqual(['competence']);
});
