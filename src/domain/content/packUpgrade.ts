import { groupBy } from 'es-toolkit/array/groupBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { LawOutline, LegalSummary, Pack, PackFile } from '../../schemas/pack';
import type { Format1Question, Question } from '../../schemas/question';
import { countFullQuestions } from './catalog';

export function createLawOutlines(legalSummaries: LegalSummary[]): LawOutline[] {
  const summariesByLaw = groupBy(legalSummaries, ({ law }) => law);
  return uniqBy(legalSummaries, ({ law }) => law).map(({ law, lawTitle }) => ({
    law,
    title: lawTitle,
    sections: (summariesByLaw[law] ?? []).map(({ section, title }) => ({ section, title })),
  }));
}

/** Questions with equal scenario texts form a case, whose ID is that of its first question. */
function upgradeQuestions(questions: Format1Question[]): Question[] {
  const scenarioIdsByText = new Map<string, string>();
  function getScenarioId({ id, scenario }: Format1Question): string | null {
    if (scenario === null) return null;
    const scenarioId = scenarioIdsByText.get(scenario) ?? id;
    scenarioIdsByText.set(scenario, scenarioId);
    return scenarioId;
  }

  return questions.map((question) => ({
    ...question,
    scenarioId: getScenarioId(question),
    takeaway: null,
    explanationMarks: [],
    lessonIds: [],
    core: false,
  }));
}

/** Returns `file` in the current format. A format 1 pack has no course and no practical exam. */
export function upgradePack(file: PackFile): Pack {
  if (file.chapters !== undefined) return file;
  return {
    ...file,
    questions: upgradeQuestions(file.questions),
    starterQuestionIds: [],
    withdrawnQuestionIds: [],
    chapters: [],
    practicalExamLessons: [],
    laws: createLawOutlines(file.legalSummaries),
    lessons: [],
    glossary: [],
    keyFigures: [],
    examinerQuestions: [],
    exampleConcepts: [],
    fullCounts: {
      questions: countFullQuestions(file.topics),
      lessons: 0,
      practicalExamLessons: 0,
      glossaryTerms: 0,
      keyFigures: 0,
      examinerQuestions: 0,
      exampleConcepts: 0,
      legalSummaries: file.legalSummaries.length,
    },
  };
}
