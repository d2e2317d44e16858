import type { Finding } from '../finding';
import { type Content, listQuestions } from '../source/content';
import { checkAnswerCues } from './answerCues';
import {
  checkCitationCount,
  checkCitationGrammar,
  checkCompetence,
  checkDuplicateCitations,
} from './citations';
import { checkClozeInstruction, checkGaps } from './cloze';
import { checkMissingTopics } from './completeness';
import {
  checkEqualOptionSets,
  checkRepeatedSentences,
  checkSimilarQuestions,
  checkSimilarScenarios,
} from './duplicates';
import { checkIntegrity } from './integrity';
import {
  checkDuplicateLegalSummaries,
  checkLegalSummaryLengths,
  checkMissingLegalSummaries,
  checkUnusedLegalSummaries,
} from './legalSummaries';
import {
  checkCorrectCount,
  checkDuplicateOptions,
  checkItemLengths,
  checkOptionCount,
  checkOptionLengths,
  checkRationales,
} from './options';
import { checkPackQuotas } from './packQuotas';
import { checkExplanationLength, checkIdFormat, checkPoints } from './question';
import { checkCrossFieldScenario, checkScenarioLengths, checkUnusedScenarios } from './scenarios';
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
  checkCitationGrammar,
  checkCitationCount,
  checkDuplicateCitations,
  checkCompetence,
];

const TOPIC_RULES = [
  checkSummarySize,
  checkSummaryLeadIns,
  checkScenarioLengths,
  checkUnusedScenarios,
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
];

const PACK_RULES = [
  checkMissingLegalSummaries,
  checkUnusedLegalSummaries,
  checkDuplicateLegalSummaries,
  checkLegalSummaryLengths,
  checkMissingTopics,
  checkPackQuotas,
];

/** Applies the rules that hold for any subset of the topics. */
export function checkTopics(content: Content): Finding[] {
  return [
    ...listQuestions(content).flatMap((context) => QUESTION_RULES.flatMap((rule) => rule(context))),
    ...content.topics.flatMap((topic) => TOPIC_RULES.flatMap((rule) => rule(topic))),
    ...TOPIC_SET_RULES.flatMap((rule) => rule(content)),
  ];
}

/** Applies the rules that need all topics and legal files. */
export function checkPack(content: Content): Finding[] {
  return PACK_RULES.flatMap((rule) => rule(content));
}
