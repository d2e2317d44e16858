import { useState, type ReactNode } from 'react';

import { getStoredPageIndex } from '../../domain/course/lessonProgress';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { StackParams } from '../../navigation/types';
import type { Lesson } from '../../schemas/course';
import { Button, ButtonRow } from '../ui/Button';
import { ProgressHeader } from '../ui/ProgressHeader';
import { Screen } from '../ui/Screen';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { LessonEnd } from './LessonEnd';
import { LessonPageView } from './LessonPageView';
import { useLessonProgress } from './useLessonProgress';

interface LessonReaderProps extends Omit<StackParams['Lesson'], 'lessonId'> {
  lesson: Lesson;
}

export function LessonReader(props: LessonReaderProps): ReactNode {
  const { lesson, pageIndex: initialPageIndex, isLookup, isAdvancedOpen } = props;
  const { id, title, pages, advanced } = lesson;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { progress } = useStores();
  const { savePageIndex, finishLesson } = useLessonProgress(id);
  const [hasEnded, setHasEnded] = useState(false);
  const [requestedIndex, setRequestedIndex] = useState(
    () =>
      initialPageIndex ??
      (isLookup ? 0 : getStoredPageIndex(progress.getState().readingPositions, id)),
  );
  // A pack update can shorten the lesson.
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const isLastPage = pageIndex === pages.length - 1;
  const page = pages[pageIndex];

  function showPage(index: number): void {
    setRequestedIndex(index);
    if (!isLookup) savePageIndex(index);
  }

  function endReading(): void {
    const hasSkippedPages = isLookup && Boolean(initialPageIndex);
    if (!hasSkippedPages) finishLesson();
    if (isLookup) closeScreen();
    else setHasEnded(true);
  }

  if (hasEnded) return <LessonEnd lesson={lesson} />;

  const position = { number: pageIndex + 1, totalCount: pages.length };
  const pageCounter = (
    <Text
      variant="smallStrong"
      color="textHint"
      isTabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {t('lesson.position', position)}
    </Text>
  );
  const footer = (
    <ButtonRow>
      {pageIndex > 0 && (
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => showPage(pageIndex - 1)}
        />
      )}
      {isLastPage ? (
        <Button label={t(isLookup ? 'course.done' : 'lesson.finish')} onPress={endReading} />
      ) : (
        <Button label={t('common.next')} onPress={() => showPage(pageIndex + 1)} />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      header={
        <ProgressHeader
          title={title}
          fraction={position.number / pages.length}
          accessory={pageCounter}
        />
      }
      footer={footer}
    >
      {page && (
        <LessonPageView
          key={pageIndex}
          lessonId={id}
          page={page}
          advanced={isLastPage ? advanced : null}
          isAdvancedInitiallyOpen={isAdvancedOpen}
        />
      )}
    </Screen>
  );
}
