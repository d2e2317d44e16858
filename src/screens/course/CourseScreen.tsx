import { useMemo, type ReactNode } from 'react';

import { LockedScreen } from '../../components/content/LockedContent';
import { CoursePartCard } from '../../components/course/CoursePartCard';
import { CourseTiles } from '../../components/course/CourseTiles';
import { LockedLessonsNotice } from '../../components/course/LockedLessonsNotice';
import { NextLessonCard } from '../../components/course/NextLessonCard';
import { SearchButton } from '../../components/search/SearchButton';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { getCourseLessons } from '../../domain/content/catalog';
import { getCourseParts } from '../../domain/course/courseParts';
import { countFinishedLessons, findNextLesson } from '../../domain/course/lessonProgress';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const readingPositions = useProgress((progress) => progress.readingPositions);
  const parts = useMemo(() => getCourseParts(catalog.chapters), [catalog]);
  const lessons = getCourseLessons(catalog);

  const header = (
    <Row>
      <Column isFlexible>
        <TabHeader title={t('course.title')} />
      </Column>
      <SearchButton />
    </Row>
  );
  // Pack 1 has no course.
  if (lessons.length === 0) return <LockedScreen header={header} title={t('course.missing')} />;

  const finishedCount = countFinishedLessons(lessons, finishedLessons);
  const nextLesson = findNextLesson(catalog, finishedLessons, readingPositions);
  return (
    <Screen header={header}>
      <ScrollArea>
        <CourseTiles />
        {nextLesson ? (
          <NextLessonCard lesson={nextLesson} />
        ) : (
          <LockedLessonsNotice lessons={lessons} />
        )}
        {finishedCount === lessons.length && (
          <Notice tone="success" {...t('course.complete', { returnObjects: true })} />
        )}
        <Section title={t('course.progress', { finishedCount, totalCount: lessons.length })}>
          {parts.map((part) => (
            <CoursePartCard key={part.id} part={part} nextLesson={nextLesson} />
          ))}
        </Section>
        {nextLesson && <LockedLessonsNotice lessons={lessons} />}
      </ScrollArea>
    </Screen>
  );
}
