import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getTopicQuestions } from '../../domain/content/catalog';
import { selectNearbyChapters, type CoursePart } from '../../domain/course/courseParts';
import {
  countFinishedLessons,
  countLockedLessons,
  getPathStatus,
} from '../../domain/course/lessonProgress';
import { findWeakTopics } from '../../domain/progress/statistics';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { Chapter, LessonOutline } from '../../schemas/course';
import { FieldTile } from '../content/FieldTile';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { getChapterColor } from './ChapterBadge';
import { ChapterRow } from './ChapterRow';
import { LessonPath } from './LessonList';

interface CoursePartCardProps {
  part: CoursePart;
  nextLesson: LessonOutline | undefined;
}

/**
 * Expands to a field's topics or a chapter's lessons. The part with `nextLesson` starts expanded,
 * but with only the topics around that lesson.
 */
export function CoursePartCard({ part, nextLesson }: CoursePartCardProps): ReactNode {
  const { id, field, chapters, lessons } = part;
  const { t } = useTranslation();
  const colors = useColors();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const weakChapters = useMemo(
    () =>
      chapters.filter(
        (chapter) =>
          findWeakTopics(getTopicQuestions(catalog, chapter.id), questionStates).length > 0,
      ),
    [catalog, chapters, questionStates],
  );
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);

  const status = getPathStatus(catalog, lessons, finishedLessons, nextLesson?.id);

  function getVisibleChapters(): Chapter[] {
    if (isExpandedByUser !== null) return isExpandedByUser ? chapters : [];
    return nextLesson && status === 'current'
      ? selectNearbyChapters(chapters, nextLesson.chapterId)
      : [];
  }

  const visibleChapters = getVisibleChapters();
  const isExpanded = visibleChapters.length > 0;
  const color = getChapterColor(part);
  const finishedCount = countFinishedLessons(lessons, finishedLessons);
  const lockedCount = countLockedLessons(catalog, lessons);
  const title = field ? t(`fields.${field}.title`) : (chapters[0]?.title ?? '');
  const subtitle = t('course.finishedOf', { finishedCount, count: lessons.length });
  const lockLabel = lockedCount > 0 ? t('common.locked', { count: lockedCount }) : undefined;
  const warning =
    weakChapters.some((chapter) => !visibleChapters.includes(chapter)) &&
    t('course.weakTopics', { count: weakChapters.length });

  return (
    <Card style={[styles.card, status === 'current' && { borderColor: colors[color] }]}>
      <ListRow
        title={title}
        subtitle={subtitle}
        lockLabel={lockLabel}
        label={[title, subtitle, lockLabel, warning].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        leading={
          field ? (
            <FieldTile field={field} />
          ) : (
            <IconTile icon={id === 'primer' ? 'compass-outline' : 'ribbon-outline'} />
          )
        }
        trailing={
          status === 'finished' && !isExpanded ? (
            <Icon name="checkmark-circle" color="success" size={22} />
          ) : (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textHint" size={18} />
          )
        }
        onPress={() => setIsExpandedByUser(!isExpanded)}
      >
        {warning && (
          <Text variant="small" color="warning">
            {warning}
          </Text>
        )}
        {finishedCount > 0 && status !== 'finished' && (
          <View style={styles.bar}>
            <ProgressBar fraction={finishedCount / lessons.length} color={color} />
          </View>
        )}
      </ListRow>
      {isExpanded && !field && <LessonPath lessons={lessons} nextLessonId={nextLesson?.id} />}
      {field &&
        visibleChapters.map((chapter, index) => (
          <ChapterRow
            key={chapter.id}
            chapter={chapter}
            nextLesson={nextLesson}
            isWeak={weakChapters.includes(chapter)}
            isLast={index === visibleChapters.length - 1}
          />
        ))}
      {isExpanded && visibleChapters.length < chapters.length && (
        <>
          <Divider />
          <Button
            variant="plain"
            label={t('course.showAllTopics', { count: chapters.length })}
            onPress={() => setIsExpandedByUser(true)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  bar: { paddingTop: SPACING.xs },
});
