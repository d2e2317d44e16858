import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '../../constants/theme';
import { getStoredPageIndex } from '../../domain/course/lessonProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProgress } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { Lesson } from '../../schemas/course';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { useIsRowStacked } from '../ui/RowContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useLessonChapter } from './ChapterBadge';

/** The main action of the course tab. */
export function NextLessonCard({ lesson }: { lesson: Lesson }): ReactNode {
  const { id, title, readingMinutes } = lesson;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isStacked = useIsRowStacked();
  const chapter = useLessonChapter(id);
  const isBegun = useProgress(
    ({ readingPositions }) => getStoredPageIndex(readingPositions, id) > 0,
  );
  const caption = t(isBegun ? 'course.continueReading' : 'course.nextLesson');
  return (
    <Touchable
      label={`${caption}: ${title}`}
      onPress={() => navigation.push('Lesson', { lessonId: id })}
      style={styles.card}
    >
      <Column isFlexible>
        <Text variant="label" color="onPrimary">
          {caption}
        </Text>
        <Text variant="stem" color="onPrimary">
          {title}
        </Text>
        <Text variant="small" color="onPrimary">
          {`${chapter?.title} · ${t('course.minutes', { minutes: readingMinutes })}`}
        </Text>
      </Column>
      {!isStacked && <Icon name="play-circle" color="onPrimary" size={44} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
