import { convertToWarning, type Finding } from '../finding';
import { createPacks } from '../pack/createPacks';
import { checkPublishedBytes } from '../published/publishedBytes';
import { checkPublishedQuestions } from '../published/publishedQuestions';
import { listCitationLists } from '../source/citations';
import { type Content, listQuestions } from '../source/content';
import { checkAnswerCues } from './answerCues';
import {
  checkCitationCount,
  checkCitationGrammar,
  checkCompetence,
  checkDuplicateCitations,
} from './citations';
import { checkClozeInstruction, checkGaps } from './cloze';
import { checkMissingChapters, checkMissingTopics } from './completeness';
import { checkCorePoints } from './corePoints';
import {
  checkEqualOptionSets,
  checkRepeatedSentences,
  checkSimilarQuestions,
  checkSimilarScenarios,
} from './duplicates';
import { checkFreeTier } from './freeTier';
import { checkGlossary } from './glossary';
import { checkIntegrity } from './integrity';
import { checkKeyFigures } from './keyFigures';
import {
  checkDuplicateLegalSummaries,
  checkLegalSummaryLengths,
  checkMissingLegalSummaries,
  checkUnusedLegalSummaries,
} from './legalSummaries';
import {
  checkExternalLessonLinks,
  checkInternalLessonLinks,
  checkLessonQuestionCounts,
  checkQuestionLessons,
} from './lessonLinks';
import { checkLessons } from './lessons';
import { checkMarkup } from './markup';
import { checkNormalQuestions } from './normalQuestions';
import {
  checkCorrectCount,
  checkDuplicateOptions,
  checkItemLengths,
  checkOptionCount,
  checkOptionLengths,
  checkRationales,
} from './options';
import { checkPackQuotas } from './packQuotas';
import { checkExaminerQuestions, checkExampleConcepts, checkExampleVariety } from './practicalExam';
import {
  checkExplanationLength,
  checkExplanationParagraphs,
  checkIdFormat,
  checkPoints,
  checkTakeaway,
} from './question';
import {
  checkCaseSizes,
  checkCrossFieldScenario,
  checkScenarioAdjacency,
  checkScenarioLengths,
  checkUnusedScenarios,
} from './scenarios';
import { checkSubjectQuotas, checkTopicQuotas } from './topicQuotas';
import { checkSummaryLeadIns, checkSummarySize } from './topicSummary';
import {
  checkAnswerInstruction,
  checkCatchAllOptions,
  checkPositionReferences,
  checkSequenceHints,
} from './wording';

const QUESTION_RULES = [
  checkIdFormat,
  checkPoints,
  checkExplanationLength,
  checkExplanationParagraphs,
  checkTakeaway,
  checkQuestionLessons,
  checkCrossFieldScenario,
  checkOptionCount,
  checkCorrectCount,
  checkDuplicateOptions,
  checkOptionLengths,
  checkItemLengths,
  checkRationales,
  checkGaps,
  checkClozeInstruction,
  checkPositionReferences,
  checkCatchAllOptions,
  checkSequenceHints,
  checkAnswerInstruction,
  checkCitationCount,
  checkCompetence,
];

const CITATION_RULES = [checkCitationGrammar, checkDuplicateCitations];

const TOPIC_RULES = [
  checkSummarySize,
  checkSummaryLeadIns,
  checkUnusedScenarios,
  checkScenarioAdjacency,
  checkCorePoints,
];

const TOPIC_SET_RULES = [
  checkIntegrity,
  checkTopicQuotas,
  checkSubjectQuotas,
  checkSimilarQuestions,
  checkSimilarScenarios,
  checkEqualOptionSets,
  checkRepeatedSentences,
  checkAnswerCues,
  checkScenarioLengths,
  checkPublishedQuestions,
  checkMarkup,
  checkLessons,
  checkInternalLessonLinks,
  checkGlossary,
  checkKeyFigures,
  checkExaminerQuestions,
  checkExampleConcepts,
  checkExampleVariety,
];

const PACK_RULES = [
  checkMissingLegalSummaries,
  checkUnusedLegalSummaries,
  checkDuplicateLegalSummaries,
  checkLegalSummaryLengths,
  checkMissingTopics,
  checkMissingChapters,
  checkPackQuotas,
  checkCaseSizes,
  checkNormalQuestions,
  checkExternalLessonLinks,
  checkLessonQuestionCounts,
  checkFreeTier,
];

/** Applies the rules that hold for any subset of the topics and chapters. */
export function checkTopics(content: Content): Finding[] {
  return [
    ...listQuestions(content).flatMap((context) => QUESTION_RULES.flatMap((rule) => rule(context))),
    ...content.topics.flatMap((topic) => TOPIC_RULES.flatMap((rule) => rule(topic))),
    ...listCitationLists(content).flatMap((list) => CITATION_RULES.flatMap((rule) => rule(list))),
    ...TOPIC_SET_RULES.flatMap((rule) => rule(content)),
  ];
}

/** Applies the rules that need all source files. */
export function checkPack(content: Content): Finding[] {
  return [
    ...PACK_RULES.flatMap((rule) => rule(content)),
    ...checkPublishedBytes(content, createPacks(content)),
  ];
}

/** Warns where the topics of a `--topic` run miss a target that only the whole pack must meet. */
export function checkSelection(content: Content): Finding[] {
  const topicChapters = content.chapters.filter(({ chapter }) =>
    content.topics.some(({ topic }) => topic === chapter),
  );
  return [
    ...checkCaseSizes(content),
    ...checkNormalQuestions(content),
    ...checkLessonQuestionCounts({ ...content, chapters: topicChapters }),
  ].map(convertToWarning);
}
