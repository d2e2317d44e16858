import type { ReactNode } from 'react';

import { LessonList } from '../../components/course/LessonList';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findLesson } from '../../domain/content/catalog';
import { countLockedLessons } from '../../domain/course/lessonProgress';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function PracticalExamLessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const lessons = catalog.practicalExamLessons;
  const nextLesson = lessons.find(({ id }) => !finishedLessons[id] && findLesson(catalog, id));
  const missingCount = countLockedLessons(catalog, lessons);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('practicalExam.lessons.title')}
          subtitle={t('practicalExam.lessons.description')}
        />
      }
    >
      <ScrollArea>
        <LessonList lessons={lessons} nextLessonId={nextLesson?.id} />
        <MissingContentNotice
          title={missingCount > 0 ? t('course.moreLessons', { count: missingCount }) : undefined}
        />
        <Notice message={t('practicalExam.lessons.sources')} />
      </ScrollArea>
    </Screen>
  );
}
