import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findChapter, findLesson } from '../../domain/content/catalog';
import { getPathStatus, getStoredPageIndex } from '../../domain/course/lessonProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { LessonOutline } from '../../schemas/course';
import { Card } from '../ui/Card';
import { getChapterColor } from './ChapterBadge';
import { PathRow } from './PathRow';

interface LessonPathProps {
  lessons: LessonOutline[];
  /** The lesson to mark as the one to read next. */
  nextLessonId?: string;
}

export function LessonPath({ lessons, nextLessonId }: LessonPathProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const readingPositions = useProgress((progress) => progress.readingPositions);

  function getSubtitle({ id, readingMinutes }: LessonOutline): string {
    const pageIndex = getStoredPageIndex(readingPositions, id);
    const totalCount = findLesson(catalog, id)?.pages.length ?? 0;
    return pageIndex > 0 && pageIndex < totalCount
      ? t('course.storedPage', { number: pageIndex + 1, totalCount })
      : t('course.minutes', { minutes: readingMinutes });
  }

  return (
    <View>
      {lessons.map((lesson, index) => (
        <PathRow
          key={lesson.id}
          title={lesson.title}
          subtitle={getSubtitle(lesson)}
          status={getPathStatus(catalog, [lesson], finishedLessons, nextLessonId)}
          color={getChapterColor(findChapter(catalog, lesson.chapterId))}
          isLast={index === lessons.length - 1}
          onPress={() => navigation.push('Lesson', { lessonId: lesson.id })}
        />
      ))}
    </View>
  );
}

/** A card that lists lessons with their progress. Each row opens its lesson. */
export function LessonList(props: LessonPathProps): ReactNode {
  if (props.lessons.length === 0) return null;
  return (
    <Card style={styles.card}>
      <LessonPath {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
