import { createExaminerQuestion, createExampleConcept } from '../testing/courseFactories';
import { createText, createTexts } from '../testing/createText';
import { listViolations } from '../testing/violatedRules';

function createPhases(...durations: number[]) {
  return durations.map((minutes) => ({ title: 'Phase', minutes, notes: 'Notiz' }));
}

test.each([
  ['id-format', { id: 'question-1' }],
  ['answer-point-count', { answerPoints: createTexts(6) }],
  ['answer-point-length', { answerPoints: [createText(25), createText(26)] }],
  ['follow-up-length', { followUp: { question: 'Warum?', answer: createText(46) } }],
])('reports %s in an examiner question', (rule, overrides) => {
  expect(listViolations({ examinerQuestions: [createExaminerQuestion(overrides)] })).toEqual([
    rule,
  ]);
});

test.each([
  ['empty-text', { safety: '' }],
  ['work-step-count', { workSteps: [] }],
  ['phase-count', { phases: createPhases(7, 7) }],
  ['phase-minutes', { phases: createPhases(5, 5, 5) }],
  ['example-trade', { trade: 'Metall' }],
  ['example-format', { format: 'performance' }],
])('reports %s in an example', (rule, overrides) => {
  const example = createExampleConcept({
    id: 'office',
    trade: 'Büro',
    format: 'presentation',
    ...overrides,
  });

  expect(listViolations({ exampleConcepts: [createExampleConcept(), example] })).toEqual([rule]);
});
