import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import { getTopicQuestions } from '../../domain/content/catalog';
import { countFinishedLessons, getPathStatus } from '../../domain/course/lessonProgress';
import { calculateAnswerStatistics } from '../../domain/progress/statistics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Chapter, LessonOutline } from '../../schemas/course';
import { getChapterColor } from './ChapterBadge';
import { PathRow } from './PathRow';

interface ChapterRowProps {
  chapter: Chapter;
  nextLesson: LessonOutline | undefined;
  isWeak: boolean;
  isLast: boolean;
}

/** A topic on the course's path. */
export function ChapterRow({ chapter, nextLesson, isWeak, isLast }: ChapterRowProps): ReactNode {
  const { id, title, lessons } = chapter;
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const status = getPathStatus(catalog, lessons, finishedLessons, nextLesson?.id);
  const { correctRatio } = calculateAnswerStatistics(
    getTopicQuestions(catalog, id),
    questionStates,
  );
  const ratio = formatPercent(correctRatio);

  function getSubtitle(): string {
    if (status === 'current') return t('course.continueWith', { title: nextLesson?.title });
    const finishedCount = countFinishedLessons(lessons, finishedLessons);
    const lessonCount =
      status === 'open' && finishedCount > 0
        ? t('course.finishedOf', { finishedCount, count: lessons.length })
        : t('course.lessons', { count: lessons.length });
    if (isWeak) return lessonCount;
    const detail =
      correctRatio === null || status === 'locked'
        ? t('course.minutes', { minutes: sumBy(lessons, (lesson) => lesson.readingMinutes) })
        : t('common.correctRatio', { ratio });
    return `${lessonCount} · ${detail}`;
  }

  return (
    <PathRow
      title={title}
      subtitle={getSubtitle()}
      warning={isWeak ? t('course.weakRatio', { ratio }) : undefined}
      status={status}
      color={getChapterColor(chapter)}
      isLast={isLast}
      onPress={() => navigation.navigate('Topic', { topicId: id })}
    />
  );
}
