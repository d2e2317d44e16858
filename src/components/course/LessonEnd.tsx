import type { ReactNode } from 'react';

import { getLessonCards } from '../../domain/cards/cards';
import { findFollowingLesson, getExamPartLessons } from '../../domain/course/lessonProgress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation, useCloseScreen } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Lesson } from '../../schemas/course';
import { useCardDrill } from '../cards/useCardLauncher';
import { Button, ButtonRow } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressHeader } from '../ui/ProgressHeader';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { LockedLessonsNotice } from './LockedLessonsNotice';
import { useClosingQuestions } from './useClosingQuestions';

/** Follows a lesson's last page: its questions, its cards and the next lesson. */
export function LessonEnd({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const startDrill = useCardDrill();
  const catalog = useCatalog();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const { questionCount, answeredCount, correctCount, startQuestions } = useClosingQuestions(
    lesson.id,
  );
  const cards = getLessonCards(catalog, lesson.id);
  const nextLesson = findFollowingLesson(catalog, finishedLessons, lesson.id);
  const hasOpenQuestions = questionCount > 0 && answeredCount === 0;
  useAnnouncement(t('lesson.end.title'));

  const footer = hasOpenQuestions ? (
    <ButtonRow>
      <Button variant="secondary" label={t('lesson.end.later')} onPress={closeScreen} />
      <Button
        label={t('lesson.end.startQuestions', { count: questionCount })}
        onPress={startQuestions}
      />
    </ButtonRow>
  ) : (
    <Button label={t('course.done')} onPress={closeScreen} />
  );
  return (
    <Screen header={<ProgressHeader title={lesson.title} fraction={1} />} footer={footer}>
      <ScrollArea>
        <EmptyState
          icon="checkmark-done"
          color="success"
          title={t('lesson.end.title')}
          message={t(hasOpenQuestions ? 'lesson.end.questionPrompt' : 'lesson.end.message')}
        />
        {(answeredCount > 0 || cards.length > 0 || nextLesson) && (
          <ListCard>
            {answeredCount > 0 && (
              <ListRow
                title={t('lesson.end.result', { correctCount, answeredCount })}
                subtitle={t('lesson.end.repeatQuestions')}
                leading={
                  <IconTile
                    icon="albums-outline"
                    color={correctCount === answeredCount ? 'success' : 'warning'}
                  />
                }
                onPress={startQuestions}
              />
            )}
            {cards.length > 0 && (
              <ListRow
                title={t('cards.count', { count: cards.length })}
                subtitle={t('lesson.end.cards')}
                leading={<IconTile icon="copy-outline" />}
                onPress={() => startDrill(cards)}
              />
            )}
            {nextLesson && (
              <ListRow
                title={t('course.nextLesson')}
                subtitle={nextLesson.title}
                leading={<IconTile icon="book-outline" />}
                onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
              />
            )}
          </ListCard>
        )}
        {!nextLesson && <LockedLessonsNotice lessons={getExamPartLessons(catalog, lesson.id)} />}
      </ScrollArea>
    </Screen>
  );
}
