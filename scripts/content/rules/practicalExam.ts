import { sumBy } from 'es-toolkit/math/sumBy';

import {
  EXAM_FORMATS,
  type ExaminerQuestion,
  type ExampleConcept,
} from '../../../src/schemas/practicalExam';
import { createError, type Finding } from '../finding';
import type { Content } from '../source/content';
import { listNestedTexts } from '../source/listTexts';
import type { Located } from '../source/located';
import { checkItemCount, checkRange, checkWordCount, createRange } from './checkRange';
import { checkEqualQuestions } from './duplicates';
import { findDuplicates } from './findDuplicates';

const ANSWER_POINT_COUNT = { min: 2, max: 5 };
const MAX_ANSWER_POINT_WORD_COUNT = 25;
const MAX_FOLLOW_UP_WORD_COUNT = 45;
// `conceptSchema` has the upper limits.
const WORK_STEP_COUNT = { min: 3 };
const PHASE_COUNT = { min: 3 };
/** Leaves 1 of the exam's 15 minutes as a reserve. */
const TOTAL_PHASE_MINUTES = 14;

function checkExaminerQuestion({
  id,
  answerPoints,
  followUp,
  locate,
}: Located<ExaminerQuestion>): Finding[] {
  const findings = [
    ...checkItemCount(
      'answer-point-count',
      locate('answerPoints'),
      answerPoints,
      ANSWER_POINT_COUNT,
    ),
    ...answerPoints.flatMap((point, index) =>
      checkWordCount(
        'answer-point-length',
        locate('answerPoints', index),
        point,
        MAX_ANSWER_POINT_WORD_COUNT,
      ),
    ),
    ...checkWordCount(
      'follow-up-length',
      locate('followUp', 'answer'),
      followUp.answer,
      MAX_FOLLOW_UP_WORD_COUNT,
    ),
  ];
  if (!/^examiner-\d{3,}$/.test(id)) {
    findings.push(createError('id-format', locate(), 'Expected an ID of the form examiner-NNN'));
  }
  return findings;
}

function checkExampleConcept(example: Located<ExampleConcept>): Finding[] {
  const { workSteps, phases, locate } = example;
  return [
    ...listNestedTexts('example', example)
      .filter(({ text }) => text.trim() === '')
      .map(({ location }) => createError('empty-text', location, 'Expected a non-empty text')),
    ...checkItemCount('work-step-count', locate('workSteps'), workSteps, WORK_STEP_COUNT),
    ...checkItemCount('phase-count', locate('phases'), phases, PHASE_COUNT),
    ...checkRange({
      rule: 'phase-minutes',
      location: locate('phases'),
      label: 'Sum of `minutes`',
      actual: sumBy(phases, ({ minutes }) => minutes),
      expected: createRange(TOTAL_PHASE_MINUTES),
    }),
  ];
}

export function checkExaminerQuestions({ examinerQuestions }: Content): Finding[] {
  return [
    ...examinerQuestions.flatMap(checkExaminerQuestion),
    ...checkEqualQuestions(examinerQuestions),
  ];
}

export function checkExampleConcepts({ exampleConcepts }: Content): Finding[] {
  return exampleConcepts.flatMap(checkExampleConcept);
}

/** Each example is of another trade, and several examples cover both formats. */
export function checkExampleVariety({ exampleConcepts }: Content): Finding[] {
  const [firstExample] = exampleConcepts;
  if (!firstExample || exampleConcepts.length < EXAM_FORMATS.length) return [];
  const missingFormats = EXAM_FORMATS.filter(
    (format) => !exampleConcepts.some((example) => example.format === format),
  );
  return [
    ...missingFormats.map((format) =>
      createError('example-format', firstExample.locate('format'), `No example is a ${format}`),
    ),
    ...findDuplicates(exampleConcepts, ({ trade }) => trade).map(
      ({ duplicate: { trade, locate } }) =>
        createError('example-trade', locate('trade'), `"${trade}" has more than one example`),
    ),
  ];
}
