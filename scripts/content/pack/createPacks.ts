import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { getCourseLessons } from '../../../src/domain/content/catalog';
import { createLawOutlines } from '../../../src/domain/content/packUpgrade';
import type { LessonOutline } from '../../../src/schemas/course';
import type { Pack } from '../../../src/schemas/pack';
import { createVocabulary } from '../hyphenation/compounds';
import { listHyphenatedWords } from '../hyphenation/listHyphenatedWords';
import type { Content } from '../source/content';
import { listCourseChapters, listLessons, PRACTICAL_EXAM_ID } from '../source/course';
import { listStrings } from '../text/listStrings';
import { createLessonOutline } from './createLesson';
import { createTierContent, type TierContent } from './createTierContent';

export type Packs = Record<'free' | 'full', Pack>;

type Outline = Pick<Pack, 'chapters' | 'practicalExamLessons' | 'laws' | 'fullCounts'>;

/** Returns the fields with which both tiers describe the full version. */
function createOutline(content: Content, fullContent: TierContent): Outline {
  const lessons = listLessons(content).map(createLessonOutline);
  const getChapterLessons = (id: string): LessonOutline[] =>
    lessons.filter(({ chapterId }) => chapterId === id);
  const chapters = listCourseChapters(content.blueprint).map((chapter) => ({
    ...chapter,
    lessons: getChapterLessons(chapter.id),
  }));
  const practicalExamLessons = getChapterLessons(PRACTICAL_EXAM_ID);
  return {
    chapters,
    practicalExamLessons,
    laws: createLawOutlines(fullContent.legalSummaries),
    fullCounts: {
      questions: fullContent.questions.length,
      lessons: getCourseLessons({ chapters }).length,
      practicalExamLessons: practicalExamLessons.length,
      glossaryTerms: fullContent.glossary.length,
      keyFigures: fullContent.keyFigures.length,
      examinerQuestions: fullContent.examinerQuestions.length,
      exampleConcepts: fullContent.exampleConcepts.length,
      legalSummaries: fullContent.legalSummaries.length,
    },
  };
}

function listWithdrawnIds(
  { manifests, settings }: Content,
  { tier, questions }: TierContent,
): string[] {
  const publishedIds = manifests
    .filter(({ version }) => version < settings.version)
    .flatMap((manifest) =>
      tier === 'FREE' ? manifest.freeQuestionIds : Object.keys(manifest.questions),
    );
  return difference(
    uniq(publishedIds),
    questions.map(({ id }) => id),
  );
}

export function createPacks(content: Content): Packs {
  const { version, legalReferenceDate } = content.settings;
  const fullContent = createTierContent(content, 'FULL');
  const vocabulary = createVocabulary(listStrings(fullContent).join(' '));
  const commonFields = {
    version,
    legalReferenceDate,
    starterQuestionIds: content.blueprint.starterQuestions,
    ...createOutline(content, fullContent),
  };

  function createPack(tierContent: TierContent): Pack {
    const pack = { ...commonFields, ...tierContent };
    const hyphenatedWords = listHyphenatedWords(listStrings(pack).join(' '), vocabulary);
    return {
      ...pack,
      hyphenatedWords,
      withdrawnQuestionIds: listWithdrawnIds(content, tierContent),
    };
  }

  return { free: createPack(createTierContent(content, 'FREE')), full: createPack(fullContent) };
}
