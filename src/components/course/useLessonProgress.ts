import { updateReadingPositions } from '../../domain/course/lessonProgress';
import { useServices, useStores } from '../../hooks/useStores';
import { toStudyDate } from '../../utils/localDate';

interface LessonProgress {
  savePageIndex(pageIndex: number): void;
  /** Keeps the date of an earlier finish. The lesson then opens at its first page again. */
  finishLesson(): void;
}

export function useLessonProgress(lessonId: string): LessonProgress {
  const { clock } = useServices();
  const { progress } = useStores();

  function savePageIndex(pageIndex: number): void {
    const { readingPositions } = progress.getState();
    const position = { id: lessonId, pageIndex };
    progress.saveValue('readingPositions', updateReadingPositions(readingPositions, position));
    progress.recordStudyDay(clock.getDate());
  }

  return {
    savePageIndex,
    finishLesson() {
      const { finishedLessons } = progress.getState();
      const finishDate = finishedLessons[lessonId] ?? toStudyDate(clock.getDate());
      progress.saveValue('finishedLessons', { ...finishedLessons, [lessonId]: finishDate });
      savePageIndex(0);
    },
  };
}
